import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { mkdir } from "node:fs/promises";

import { MAX_MEDIA_PER_OFFICE } from "@meumocho/contracts";

import type { Database } from "../../db/database";
import { lockOwnOffice, lockUser } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import { findPreviousResult, identifyRequest, type RequestIdentity } from "../../http/idempotency";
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

function findPreviousMedia(
  db: Database,
  officeId: string,
  requestIdentity: RequestIdentity,
): Promise<MediaRow | undefined> {
  const officeMedia = db.selectFrom("media").selectAll().where("officeId", "=", officeId);
  return findPreviousResult(officeMedia, requestIdentity);
}

function assertMediaCapacity(rows: MediaRow[]): void {
  if (rows.length < MAX_MEDIA_PER_OFFICE) return;
  throw new ProblemError(
    "media_limit_reached",
    `An office holds at most ${MAX_MEDIA_PER_OFFICE} media items`,
  );
}

async function receiveUpload(
  upload: Upload,
  fileId: string,
): Promise<{ inputPath: string; requestIdentity: RequestIdentity }> {
  const directory = getTemporaryDirectory(fileId);
  await mkdir(directory, { mode: 0o700 });
  const inputPath = await upload.receiveFile(directory);
  const fileHash = createHash("sha256");
  for await (const chunk of createReadStream(inputPath)) fileHash.update(chunk);
  const requestIdentity = identifyRequest(upload.idempotencyKey, [fileHash.digest("hex")]);
  return { inputPath, requestIdentity };
}

async function storeFiles(
  { mediaStorage }: Dependencies,
  inputPath: string,
  fileId: string,
): Promise<ConvertedFile["attributes"]> {
  const { attributes, outputs } = await convertFile(inputPath);
  for (const { variant, path } of outputs) {
    await mediaStorage.putFile(buildFileKey(fileId, variant), path);
  }
  return attributes;
}

function insertMedia(
  { db }: Dependencies,
  { ownerId, officeId }: Upload,
  values: ConvertedFile["attributes"] & RequestIdentity & { fileId: string },
): Promise<MediaRow> {
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, ownerId);
    await lockOwnOffice(transaction, ownerId, officeId);
    const previousMedia = await findPreviousMedia(transaction, officeId, values);
    if (previousMedia) return previousMedia;
    const rows = await listMediaRows(transaction, officeId);
    assertMediaCapacity(rows);

    if (!(await claimPendingUpload(transaction, values.fileId))) {
      throw new ProblemError("service_unavailable", "The upload timed out");
    }
    return transaction
      .insertInto("media")
      .values({ ...values, officeId, position: rows.length })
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
  // A retry does not count the item that its first attempt created.
  assertMediaCapacity(rows.filter((row) => row.idempotencyKey !== upload.idempotencyKey));

  const fileId = await insertPendingUpload(dependencies);
  try {
    const { inputPath, requestIdentity } = await callStorage(logger, () =>
      receiveUpload(upload, fileId),
    );
    const previousMedia = await findPreviousMedia(db, upload.officeId, requestIdentity);
    if (previousMedia) return previousMedia;

    const attributes = await callStorage(logger, () => storeFiles(dependencies, inputPath, fileId));
    return await insertMedia(dependencies, upload, { ...attributes, ...requestIdentity, fileId });
  } finally {
    // A failure here must not replace the upload's result. The polling job repeats the clean-up.
    await cleanUpUpload(dependencies, fileId).catch((error) =>
      logger.warn({ error, fileId }, "upload clean-up failed"),
    );
  }
}
