import type { Readable } from "node:stream";

/** Byte offsets, both included. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Immutable files by key. A key is a file name without a directory. */
export interface MediaStorage {
  /** A failed call can leave a partial file under `key`, which the caller must delete. */
  putFile(key: string, sourcePath: string): Promise<void>;
  /** Returns null if no file has this key. */
  getFileSize(key: string): Promise<number | null>;
  openFile(key: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds if no file has this key. */
  deleteFile(key: string): Promise<void>;
}
