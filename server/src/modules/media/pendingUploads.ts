import { mkdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { enqueueJob } from "../../jobs/jobQueue";
import type { PollingJob } from "../../jobs/types";
import { addMilliseconds, DAY_MS } from "../../time/durations";
import { deleteUnusedFilesJob } from "./fileDeletion";
import { callStorage } from "./storageCall";

// An upload is recorded before its first byte is written, so that the files of a failed or killed
// upload can be found without listing the storage.

export interface PendingUpload {
  fileId: string;
  directory: string;
}

/** Returns the new file id. */
export async function insertPendingUpload({ clock, db }: Dependencies): Promise<string> {
  const { fileId } = await db
    .insertInto("pendingUploads")
    .values({ createdAt: clock.now() })
    .returning("fileId")
    .executeTakeFirstOrThrow();
  return fileId;
}

/** Returns true to exactly one transaction, which decides whether the files are kept. */
export async function claimPendingUpload(
  transaction: Transaction,
  fileId: string,
): Promise<boolean> {
  const { numDeletedRows } = await transaction
    .deleteFrom("pendingUploads")
    .where("fileId", "=", fileId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export function getTemporaryDirectory(fileId: string): string {
  return path.join(tmpdir(), `meumocho-upload-${fileId}`);
}

/** Deletes an upload's temporary files, and its stored files unless a media record claimed them. */
async function cleanUpUpload({ db, jobQueue }: Dependencies, fileId: string): Promise<void> {
  await rm(getTemporaryDirectory(fileId), { recursive: true, force: true });
  await db.transaction().execute(async (transaction) => {
    if (await claimPendingUpload(transaction, fileId)) {
      await enqueueJob(jobQueue, transaction, deleteUnusedFilesJob, { fileId });
    }
  });
}

/** Runs `task` with a new file id and an empty temporary directory, and then cleans up. */
export async function runPendingUpload<Result>(
  dependencies: Dependencies,
  task: (pendingUpload: PendingUpload) => Promise<Result>,
): Promise<Result> {
  const { logger } = dependencies;
  const fileId = await insertPendingUpload(dependencies);
  const directory = getTemporaryDirectory(fileId);
  try {
    await callStorage(logger, () => mkdir(directory, { mode: 0o700 }));
    return await task({ fileId, directory });
  } finally {
    // A failure here must not replace the result of `task`. The polling job repeats the clean-up.
    await cleanUpUpload(dependencies, fileId).catch((error) =>
      logger.warn({ error, fileId }, "upload clean-up failed"),
    );
  }
}

/** A request times out within an hour, so an upload that is pending for a day is not in flight. */
export const cleanUpAbandonedUploadsJob: PollingJob = {
  name: "clean-up-abandoned-uploads",
  findDueIds: ({ clock, db }) =>
    db
      .selectFrom("pendingUploads")
      .select("fileId as id")
      .where("createdAt", "<=", addMilliseconds(clock.now(), -DAY_MS))
      .execute(),
  process: cleanUpUpload,
};
