import { MIN_PHOTOS_TO_PUBLISH } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import { lockOwnOffice } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import { createNotFoundError, createValidationError, ProblemError } from "../../http/problem";
import { enqueueJob, type JobQueue } from "../../jobs/jobQueue";
import { deleteUnusedFilesJob } from "./fileDeletion";
import { listMediaRows, updatePositions, type MediaRow } from "./mediaRows";

export function reorderMedia(
  { db }: Dependencies,
  ownerId: string,
  officeId: string,
  mediaIds: string[],
): Promise<MediaRow[]> {
  return db.transaction().execute(async (transaction) => {
    await lockOwnOffice(transaction, ownerId, officeId);
    const rows = await listMediaRows(transaction, officeId);
    const isPermutation =
      mediaIds.length === rows.length && rows.every((row) => mediaIds.includes(row.id));
    if (!isPermutation) throw createValidationError([{ field: "mediaIds", code: "invalid" }]);

    await updatePositions(transaction, mediaIds);
    return listMediaRows(transaction, officeId);
  });
}

export function deleteMedia(
  { db, jobQueue }: Dependencies,
  ownerId: string,
  officeId: string,
  mediaId: string,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const office = await lockOwnOffice(transaction, ownerId, officeId);
    const { fileId } = await transaction
      .deleteFrom("media")
      .where("id", "=", mediaId)
      .where("officeId", "=", officeId)
      .returning("fileId")
      .executeTakeFirstOrThrow(() => createNotFoundError("media item", mediaId));

    const remainingRows = await listMediaRows(transaction, officeId);
    const photoCount = remainingRows.filter((row) => row.kind === "photo").length;
    if (office.status === "published" && photoCount < MIN_PHOTOS_TO_PUBLISH) {
      throw new ProblemError(
        "publish_blocked",
        `A published office needs at least ${MIN_PHOTOS_TO_PUBLISH} photos`,
        { errors: [{ field: "media", code: "photos_required" }] },
      );
    }
    const remainingIds = remainingRows.map((row) => row.id);
    await updatePositions(transaction, remainingIds);
    await enqueueJob(jobQueue, transaction, deleteUnusedFilesJob, { fileId });
  });
}

/** The caller holds the office's lock. */
export async function deleteOfficeMedia(
  jobQueue: JobQueue,
  transaction: Transaction,
  officeId: string,
): Promise<void> {
  const rows = await transaction
    .deleteFrom("media")
    .where("officeId", "=", officeId)
    .returning("fileId")
    .execute();
  for (const { fileId } of rows) {
    await enqueueJob(jobQueue, transaction, deleteUnusedFilesJob, { fileId });
  }
}

/** The copies refer to the same files. The caller holds the source office's lock. */
export async function copyOfficeMedia(
  transaction: Transaction,
  sourceOfficeId: string,
  targetOfficeId: string,
): Promise<void> {
  const rows = await listMediaRows(transaction, sourceOfficeId);
  if (rows.length === 0) return;
  await transaction
    .insertInto("media")
    .values(
      rows.map(({ id, idempotencyKey, requestHash, ...row }) => ({
        ...row,
        officeId: targetOfficeId,
      })),
    )
    .execute();
}
