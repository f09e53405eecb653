import { writeFile } from "node:fs/promises";

import sharp, { type OutputInfo, type Sharp } from "sharp";
import { rgbaToThumbHash } from "thumbhash";

import { rethrowDecodingError, type ConvertedFile } from "./convertedFile";
import { assertPhotoLimits } from "./photoLimits";

const MAX_DISPLAY_SIDE = 1600;
const MAX_THUMBHASH_SIDE = 100;

/** Keeps the 20 thumbnails of a search page under 550 kB. */
const MAX_THUMBNAIL_BYTES = 27_000;

/** Tried in order until the result fits `MAX_THUMBNAIL_BYTES`. */
const THUMBNAIL_ENCODINGS = [
  { width: 800, height: 600, quality: 70 },
  { width: 720, height: 540, quality: 55 },
  { width: 640, height: 480, quality: 45 },
  { width: 520, height: 390, quality: 40 },
  { width: 400, height: 300, quality: 35 },
  { width: 240, height: 180, quality: 30 },
];

// Each file is read once, so libvips's cache would only hold memory and file descriptors.
sharp.cache(false);

interface Bitmap {
  data: Buffer;
  info: OutputInfo;
}

/** Unlike `Sharp.clone`, this does not copy the pixels. */
function openBitmap({ data, info: { width, height, channels } }: Bitmap): Sharp {
  return sharp(data, { raw: { width, height, channels } });
}

/** Decodes to upright sRGB pixels at display size. Raw pixels carry no metadata. */
async function decodePhoto(sourcePath: string): Promise<Bitmap> {
  await assertPhotoLimits(sourcePath);
  // Some phone cameras write JPEGs that decode with warnings, which sharp refuses by default.
  return sharp(sourcePath, { autoOrient: true, failOn: "error" })
    .resize(MAX_DISPLAY_SIDE, MAX_DISPLAY_SIDE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .raw()
    .toBuffer({ resolveWithObject: true });
}

/** Crops to 4:3, the aspect ratio of the cards and of the gallery. */
async function encodeThumbnail(photo: Bitmap): Promise<Buffer> {
  let thumbnail: Buffer = Buffer.alloc(0);
  for (const { width, height, quality } of THUMBNAIL_ENCODINGS) {
    thumbnail = await openBitmap(photo)
      .resize(width, height, { withoutEnlargement: true })
      .webp({ quality })
      .toBuffer();
    if (thumbnail.length <= MAX_THUMBNAIL_BYTES) break;
  }
  return thumbnail;
}

async function encodeThumbhash(photo: Bitmap): Promise<string> {
  const { data, info } = await openBitmap(photo)
    .resize(MAX_THUMBHASH_SIDE, MAX_THUMBHASH_SIDE, { fit: "inside", withoutEnlargement: true })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString("base64");
}

/** Writes the outputs beside `sourcePath`. */
export async function convertPhoto(sourcePath: string): Promise<ConvertedFile> {
  const photo = await decodePhoto(sourcePath).catch(rethrowDecodingError);
  const { width, height } = photo.info;
  const thumbhash = await encodeThumbhash(photo);

  const photoPath = `${sourcePath}.jpg`;
  const thumbnailPath = `${sourcePath}.webp`;
  await writeFile(photoPath, await openBitmap(photo).jpeg({ progressive: true }).toBuffer());
  await writeFile(thumbnailPath, await encodeThumbnail(photo));
  return {
    attributes: { kind: "photo", width, height, thumbhash, durationSec: null },
    outputs: [
      { variant: "photo", path: photoPath },
      { variant: "thumbnail", path: thumbnailPath },
    ],
  };
}
