import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";

import pLimit from "p-limit";

import type { ConvertedFile } from "./convertedFile";
import { convertPhoto } from "./convertPhoto";
import { convertVideo } from "./convertVideo";

/** The first bytes of JPEG, PNG and WebP, in hexadecimal. No other format reaches sharp. */
const PHOTO_SIGNATURES = [/^ffd8ff/, /^89504e470d0a1a0a/, /^52494646.{8}57454250/];

// One conversion of each kind at a time bounds the process's memory. Other uploads wait on disk.
const photoQueue = pLimit(1);
const videoQueue = pLimit(1);

/** Chooses the format by content. The file's name and declared media type are ignored. */
export async function convertFile(sourcePath: string): Promise<ConvertedFile> {
  const header = await buffer(createReadStream(sourcePath, { end: 11 }));
  const isPhoto = PHOTO_SIGNATURES.some((signature) => signature.test(header.toString("hex")));
  return isPhoto ? photoQueue(convertPhoto, sourcePath) : videoQueue(convertVideo, sourcePath);
}
