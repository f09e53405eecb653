import type { QueueJob } from "../../jobs/types";
import { listFileKeys } from "./fileKeys";

export const deleteUnusedFilesJob: QueueJob<{ fileId: string }> = {
  name: "delete-unused-files",
  async process({ db, mediaStorage }, { fileId }) {
    // A duplicated office shares its files with the original.
    const reference = await db
      .selectFrom("media")
      .select("id")
      .where("fileId", "=", fileId)
      .limit(1)
      .executeTakeFirst();
    if (reference) return;
    await Promise.all(listFileKeys(fileId).map((key) => mediaStorage.deleteFile(key)));
  },
};
