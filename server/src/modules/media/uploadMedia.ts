import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";

import { MAX_MEDIA_PER_OFFICE } from "@meumocho/contracts";

import type { Database } from "../../db/database";
import { lockOwnOffice, lockUser } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import { findPreviousResult, identifyRequest, type RequestIdentity } from "../../http/idempotency";
import { ProblemError } from "../../http/problem";
import { getOwnOffice } from "../officeAccess/officeLookups";
import type { ConvertedFile } from "./convertedFile";
import { convertFile } from "./convertFile";
import { buildFileKey } from "./fileKeys";
import { listMediaRows, type MediaRow } from "./mediaRows";
import { claimPendingUpload, runPendingUpload } from "./pendingUploads";
import { callStorage } from "./storageCall";
import { assertStorageQuota } from "./storageQuota";

interface Upload {
  ownerId: string;
  officeId: string;
  idempotencyKey: string | undefined;
  /** Writes the request's file into `directory`, and returns its path. */
  receiveFile(directory: string): Promise<string>;
}

type StoredAttributes = ConvertedFile["attributes"] & Pick<MediaRow, "fileId" | "sizeBytes">;

function findPreviousMedia(
  db: Database,
  officeId: string,
  requestIdentity: RequestIdentity,
): Promise<MediaRow | undefined> {
  const officeMedia = db.selectFrom("media").selectAll().where("officeId", "=", officeId);
  return findPreviousResult(officeMedia, requestIdentity);
}

async function assertCapacity(
  db: Database,
  ownerId: string,
  officeRows: MediaRow[],
): Promise<void> {
  if (officeRows.length >= MAX_MEDIA_PER_OFFICE) {
    throw new ProblemError(
      "media_limit_reached",
      `An office holds at most ${MAX_MEDIA_PER_OFFICE} media items`,
    );
  }
  await assertStorageQuota(db, ownerId);
}

async function receiveUpload(
  upload: Upload,
  directory: string,
): Promise<{ inputPath: string; requestIdentity: RequestIdentity }> {
  const inputPath = await upload.receiveFile(directory);
  const fileHash = createHash("sha256");
  for await (const chunk of createReadStream(inputPath)) fileHash.update(chunk);
  const requestIdentity = identifyRequest(upload.idempotencyKey, [fileHash.digest("hex")]);
  return { inputPath, requestIdentity };
}

async function storeFiles(
  { mediaStorage }: Dependencies,
  { ownerId }: Upload,
  inputPath: string,
  fileId: string,
): Promise<StoredAttributes> {
  const { attributes, outputs } = await convertFile(inputPath, ownerId);
  let sizeBytes = 0;
  for (const { variant, path } of outputs) {
    await mediaStorage.putFile(buildFileKey(fileId, variant), path);
    sizeBytes += (await stat(path)).size;
  }
  return { ...attributes, fileId, sizeBytes };
}

function insertMedia(
  { db }: Dependencies,
  { ownerId, officeId }: Upload,
  values: StoredAttributes & RequestIdentity,
): Promise<MediaRow> {
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, ownerId);
    await lockOwnOffice(transaction, ownerId, officeId);
    const previousMedia = await findPreviousMedia(transaction, officeId, values);
    if (previousMedia) return previousMedia;
    const rows = await listMediaRows(transaction, officeId);
    await assertCapacity(transaction, ownerId, rows);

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
  await getOwnOffice(db, upload.ownerId, upload.officeId);
  const rows = await listMediaRows(db, upload.officeId);
  // A retry needs no capacity, because its first attempt created the item.
  const isRetry = rows.some((row) => row.idempotencyKey === upload.idempotencyKey);
  if (!isRetry) await assertCapacity(db, upload.ownerId, rows);

  return runPendingUpload(dependencies, async ({ fileId, directory }) => {
    const { inputPath, requestIdentity } = await callStorage(logger, () =>
      receiveUpload(upload, directory),
    );
    const previousMedia = await findPreviousMedia(db, upload.officeId, requestIdentity);
    if (previousMedia) return previousMedia;

    const attributes = await callStorage(logger, () =>
      storeFiles(dependencies, upload, inputPath, fileId),
    );
    return insertMedia(dependencies, upload, { ...attributes, ...requestIdentity });
  });
}
