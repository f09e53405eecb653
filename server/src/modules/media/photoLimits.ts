import { readFile, stat } from "node:fs/promises";

import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS, MEGABYTE } from "@meumocho/contracts";
import sharp, { type Metadata } from "sharp";

import { createFileLimitError, createUnsupportedFileError } from "./convertedFile";

/** libvips buffers hundreds of whole rows, so memory grows with width. Panoramas are 16,000 wide. */
const MAX_SIDE_PIXELS = 30_000;
/** JPEG and WebP are shrunk as they are decoded. PNG is not, so its rows have a lower limit. */
const MAX_PNG_ROW_BYTES = 65_536;
/** A progressive JPEG or an interlaced PNG is decoded whole, at up to 8 bytes a pixel. */
const MAX_PROGRESSIVE_PIXELS = 25_000_000;
/** Encoders write about 10 scans. Each is a pass over all pixels, even if it takes 100 bytes. */
const MAX_JPEG_SCAN_COUNT = 100;
const START_OF_SCAN_MARKER = "\xff\xda";

function getMaxPngWidth({ channels, depth }: Metadata): number {
  const pixelBytes = channels * (depth === "ushort" ? 2 : 1);
  return Math.floor(MAX_PNG_ROW_BYTES / pixelBytes);
}

/** Refuses a photo whose decoding would take too much memory or time, without decoding it. */
export async function assertPhotoLimits(sourcePath: string): Promise<void> {
  if ((await stat(sourcePath)).size > MAX_PHOTO_BYTES) {
    throw createFileLimitError("photo_too_large", MAX_PHOTO_BYTES / MEGABYTE, "MB");
  }

  const metadata = await sharp(sourcePath, { limitInputPixels: false }).metadata();
  const { width, height, format, isProgressive } = metadata;
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    throw createFileLimitError("photo_too_large", MAX_SIDE_PIXELS, "pixels per side");
  }
  if (format === "png" && width > getMaxPngWidth(metadata)) {
    throw createFileLimitError("photo_too_large", getMaxPngWidth(metadata), "pixels per row");
  }
  const maxPixels = isProgressive ? MAX_PROGRESSIVE_PIXELS : MAX_PHOTO_PIXELS;
  if (width * height > maxPixels) {
    throw createFileLimitError("photo_too_large", maxPixels / 1_000_000, "megapixels");
  }

  if (format === "jpeg" && isProgressive) {
    const content = await readFile(sourcePath, "latin1");
    const scanCount = content.split(START_OF_SCAN_MARKER, MAX_JPEG_SCAN_COUNT + 2).length - 1;
    if (scanCount > MAX_JPEG_SCAN_COUNT) throw createUnsupportedFileError();
  }
}
