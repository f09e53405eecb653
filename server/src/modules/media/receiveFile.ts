import { promisify } from "node:util";

import { MAX_VIDEO_BYTES, MEGABYTE } from "@meumocho/contracts";
import type { Request, Response } from "express";
import multer from "multer";

import { createValidationError, ProblemError } from "../../http/problem";
import { createFileLimitError } from "./convertedFile";
import { isSystemError } from "./systemError";

const MULTIPART_LIMITS = { fileSize: MAX_VIDEO_BYTES, files: 1, fields: 10, fieldSize: 1024 };

/** The largest file, plus a margin for the multipart framing. */
const MAX_BODY_BYTES = MAX_VIDEO_BYTES + 64 * 1024;

function createFileSizeError(): ProblemError {
  return createFileLimitError("file_too_large", MAX_VIDEO_BYTES / MEGABYTE, "MB");
}

function createMalformedBodyError(): ProblemError {
  return new ProblemError("malformed_request", "The multipart body is malformed or incomplete");
}

function rethrowMultipartError(error: unknown): never {
  if (isSystemError(error)) throw error;
  if (!(error instanceof multer.MulterError)) throw createMalformedBodyError();
  if (error.code === "LIMIT_FILE_SIZE") throw createFileSizeError();
  throw createValidationError([{ field: "file", code: "invalid" }]);
}

/** Streams the multipart field `file` into `directory`, and returns the path of the file. */
export async function receiveFile(
  request: Request,
  response: Response,
  directory: string,
): Promise<string> {
  // multer reads the whole body before it reports an exceeded limit.
  if (Number(request.headers["content-length"]) > MAX_BODY_BYTES) throw createFileSizeError();
  // multer would wait forever for a request that was closed before it started to listen.
  if (request.readableAborted) throw createMalformedBodyError();

  const parseBody = multer({ dest: directory, limits: MULTIPART_LIMITS }).single("file");
  await promisify(parseBody)(request, response).catch(rethrowMultipartError);
  if (!request.file) throw createValidationError([{ field: "file", code: "required" }]);
  return request.file.path;
}
