import { copyFile, mkdir, open, rm, stat } from "node:fs/promises";
import path from "node:path";

import type { MediaStorage } from "./mediaStorage";

export function createDiskMediaStorage(directory: string): MediaStorage {
  // Subdirectories by key prefix keep each directory small with millions of files.
  const getFilePath = (key: string): string => path.join(directory, key.slice(0, 2), key);

  return {
    async putFile(key, sourcePath) {
      await mkdir(path.dirname(getFilePath(key)), { recursive: true });
      await copyFile(sourcePath, getFilePath(key));
      // Flushes to disk, so that the file is as durable as the row that is committed next.
      const file = await open(getFilePath(key), "r+");
      await file.sync().finally(() => file.close());
    },
    async getFileSize(key) {
      try {
        return (await stat(getFilePath(key))).size;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
        throw error;
      }
    },
    async openFile(key, range) {
      const file = await open(getFilePath(key));
      return file.createReadStream(range);
    },
    deleteFile: (key) => rm(getFilePath(key), { force: true }),
  };
}
