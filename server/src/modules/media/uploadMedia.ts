import { mkdir } from "node:fs/promises";

import { MAX_MEDIA_PER_OFFICE } from "@meumocho/contracts";

import { lockOwnOffice, lockUser } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import { createNotFoundError, ProblemError } from "../../http/problem";
import type { ConvertedFile } from "./convertedFile";
import { convertFile } from "./convertFile";
import { buildFileKey } from "./fileKeys";
import { listMediaRows, type MediaRow } from "./mediaRows";
import {
  claimPendingUpload,
  cleanUpUpload,
  getTemporaryDirectory,
  insertPendingUpload,
} from "./pendingUploads";
import { callStorage } from "./storageCall";

interface Upload {
  ownerId: string;
  officeId: string;
  idempotencyKey: string | undefined;
  /** Writes the request's file into `directory`, and returns its path. */
  receiveFile(directory: string): Promise<string>;
}

function findPreviousAttempt(rows: MediaRow[], upload: Upload): MediaRow | undefined {
  return rows.find((row) => row.idempotencyKey === upload.idempotencyKey);
}

function assertMediaCapacity(rows: MediaRow[]): void {
  if (rows.length < MAX_MEDIA_PER_OFFICE) return;
  throw new ProblemError(
    "media_limit_reached",
    `An office holds at most ${MAX_MEDIA_PER_OFFICE} media items`,
  );
}

async function storeFiles(
  { mediaStorage }: Dependencies,
  upload: Upload,
  fileId: string,
): Promise<ConvertedFile["attributes"]> {
  const directory = getTemporaryDirectory(fileId);
  await mkdir(directory, { mode: 0o700 });
  const { attributes, outputs } = await convertFile(await upload.receiveFile(directory));
  for (const { variant, path } of outputs) {
    await mediaStorage.putFile(buildFileKey(fileId, variant), path);
  }
  return attributes;
}

function insertMedia(
  { db }: Dependencies,
  upload: Upload,
  fileId: string,
  attributes: ConvertedFile["attributes"],
): Promise<MediaRow> {
  const { ownerId, officeId, idempotencyKey } = upload;
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, ownerId);
    await lockOwnOffice(transaction, ownerId, officeId);
    const rows = await listMediaRows(transaction, officeId);
    const previousAttempt = findPreviousAttempt(rows, upload);
    if (previousAttempt) return previousAttempt;
    assertMediaCapacity(rows);

    if (!(await claimPendingUpload(transaction, fileId))) {
      throw new ProblemError("service_unavailable", "The upload timed out");
    }
    return transaction
      .insertInto("media")
      .values({ ...attributes, officeId, fileId, idempotencyKey, position: rows.length })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export async function uploadMedia(dependencies: Dependencies, upload: Upload): Promise<MediaRow> {
  const { db, logger } = dependencies;
  // These checks come before the body is read. `insertMedia` repeats them under the office's lock.
  await db
    .selectFrom("offices")
    .select("id")
    .where("id", "=", upload.officeId)
    .where("ownerId", "=", upload.ownerId)
    .executeTakeFirstOrThrow(() => createNotFoundError("office", upload.officeId));
  const rows = await listMediaRows(db, upload.officeId);
  const previousAttempt = findPreviousAttempt(rows, upload);
  if (previousAttempt) return previousAttempt;
  assertMediaCapacity(rows);

  const fileId = await insertPendingUpload(dependencies);
  try {
    const attributes = await callStorage(logger, () => storeFiles(dependencies, upload, fileId));
    return await insertMedia(dependencies, upload, fileId, attributes);
  } finally {
    // A failure here must not replace the upload's result. The polling job repeats the clean-up.
    await cleanUpUpload(dependencies, fileId).catch((error) =>
      logger.warn({ error, fileId }, "upload clean-up failed"),
    );
  }
}
