import type { Request, Response } from "express";

import type { ByteRange } from "../../adapters/mediaStorage";
import type { Database } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { createNotFoundError, ProblemError } from "../../http/problem";
import { sendStream } from "../../http/sendStream";
import { getContentType, parseFileKey, type FileVariant } from "./fileKeys";
import { callStorage } from "./storageCall";

/** Returns undefined for the whole file, which RFC 9110 allows for malformed or multiple ranges. */
function parseByteRange(request: Request, response: Response, size: number): ByteRange | undefined {
  const ranges = request.range(size, { combine: true });
  if (ranges === -1) {
    response.set("content-range", `bytes */${size}`);
    throw new ProblemError(
      "range_not_satisfiable",
      `The range is outside the file's ${size} bytes`,
    );
  }
  return Array.isArray(ranges) && ranges.type === "bytes" && ranges.length === 1
    ? ranges[0]
    : undefined;
}

/**
 * True if an office that is not suspended has the file. Storage cannot tell that a key is missing:
 * without `s3:ListBucket`, S3 answers 403.
 */
async function isFileServed(db: Database, fileId: string, variant: FileVariant): Promise<boolean> {
  const row = await db
    .selectFrom("media")
    .innerJoin("offices", "offices.id", "media.officeId")
    .select("media.id")
    .where("offices.suspendedAt", "is", null)
    .where("fileId", "=", fileId)
    .where((builder) =>
      variant === "thumbnail"
        ? builder("thumbhash", "is not", null)
        : builder("kind", "=", variant),
    )
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

export async function serveFile(
  { db, logger, mediaStorage }: Dependencies,
  key: string,
  request: Request,
  response: Response,
): Promise<void> {
  const file = parseFileKey(key);
  if (!file || !(await isFileServed(db, file.fileId, file.variant))) {
    throw createNotFoundError("file", key);
  }
  const size = await callStorage(logger, () => mediaStorage.getFileSize(key));
  if (size === null) throw createNotFoundError("file", key);

  const range = parseByteRange(request, response, size);
  // Opened before the headers are set, so that no error response is marked as cacheable.
  const content = await callStorage(logger, () => mediaStorage.openFile(key, range));
  response.set({
    "accept-ranges": "bytes",
    "cache-control": "public, max-age=31536000, immutable",
    "content-length": range ? range.end - range.start + 1 : size,
    "content-type": getContentType(file.variant),
    "cross-origin-resource-policy": "cross-origin",
  });
  if (range) response.status(206).set("content-range", `bytes ${range.start}-${range.end}/${size}`);

  if (request.method === "HEAD") {
    content.destroy();
    response.end();
    return;
  }
  await sendStream(response, content);
}
