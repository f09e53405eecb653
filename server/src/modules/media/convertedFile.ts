import { createValidationError, ProblemError } from "../../http/problem";
import type { FileVariant } from "./fileKeys";
import type { MediaRow } from "./mediaRows";
import { isSystemError } from "./systemError";

/** An upload in the form in which it is served. */
export interface ConvertedFile {
  attributes: Pick<MediaRow, "kind" | "width" | "height" | "thumbhash" | "durationSec">;
  outputs: { variant: FileVariant; path: string }[];
}

export function createUnsupportedFileError(): ProblemError {
  return createValidationError([{ field: "file", code: "file_unsupported" }]);
}

/** Decoders throw plain errors for a damaged or unknown file. */
export function rethrowDecodingError(error: unknown): never {
  if (error instanceof ProblemError || isSystemError(error)) throw error;
  throw createUnsupportedFileError();
}

export function createFileLimitError(
  code: "file_too_large" | "photo_too_large" | "video_too_long",
  limit: number,
  unit: string,
): ProblemError {
  return new ProblemError(code, `The file exceeds the limit of ${limit} ${unit}`, {
    errors: [{ field: "file", code: "too_large", limit }],
  });
}
