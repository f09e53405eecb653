import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";

import pLimit from "p-limit";

import { createKeyedLimiter } from "../rateLimits/keyedLimiter";
import { createUnsupportedFileError, type ConvertedFile } from "./convertedFile";
import { convertPhoto } from "./convertPhoto";
import { convertVideo } from "./convertVideo";

/** The first bytes of JPEG, PNG and WebP, in hexadecimal. No other format reaches sharp. */
const PHOTO_SIGNATURES = [/^ffd8ff/, /^89504e470d0a1a0a/, /^52494646.{8}57454250/];
/** The types of the first box of an MP4 or MOV. No other format starts a remux process. */
const VIDEO_BOX_TYPES = ["ftyp", "moov", "mdat", "free", "skip", "wide"];

// One conversion at a time, because a photo or a video can take 300 MB. Other uploads wait on disk.
const conversionQueue = pLimit(1);
// An owner has one file in that queue at most, so owners are served round-robin.
const limitPerOwner = createKeyedLimiter(1);

/** Chooses the format by content. The file's name and declared media type are ignored. */
export async function convertFile(sourcePath: string, ownerId: string): Promise<ConvertedFile> {
  const header = await buffer(createReadStream(sourcePath, { end: 11 }));
  const isPhoto = PHOTO_SIGNATURES.some((signature) => signature.test(header.toString("hex")));
  const isVideo = VIDEO_BOX_TYPES.includes(header.toString("latin1", 4, 8));
  if (!isPhoto && !isVideo) throw createUnsupportedFileError();
  return limitPerOwner(ownerId, () =>
    conversionQueue(isPhoto ? convertPhoto : convertVideo, sourcePath),
  );
}
