import { createHash } from "node:crypto";

import sharp from "sharp";
import { thumbHashToAverageRGBA } from "thumbhash";
import { describe, expect, it } from "vitest";

import { TINY_PHOTO } from "../../support/factories/offices";
import { repeatLastScan, setPngSize } from "../../support/oversizedMedia";
import { setUpTestServer } from "../../support/server/testServer";
import { createImage, downloadFile, uploadToNewOffice } from "./mediaFiles";

const server = setUpTestServer();

/** Deterministic noise, which no codec can compress. */
function createNoiseImage(width, height) {
  const pixels = createHash("shake256", { outputLength: width * height * 3 }).digest();
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

async function uploadImage(image) {
  return uploadToNewOffice(server, await image.toBuffer());
}

async function downloadMetadata(url) {
  return sharp(await downloadFile(url)).metadata();
}

describe("an accepted photo", () => {
  it.each([
    ["JPEG", createImage(400, 300).jpeg()],
    ["progressive JPEG", createImage(400, 300).jpeg({ progressive: true })],
    ["PNG", createImage(400, 300).png()],
    ["WebP", createImage(400, 300).webp()],
    ["greyscale JPEG", createImage(400, 300).toColourspace("b-w").jpeg()],
    ["CMYK JPEG", createImage(400, 300).toColourspace("cmyk").jpeg()],
    ["16-bit PNG", createImage(400, 300).toColourspace("rgb16").png()],
  ])("can be a %s", async (_format, image) => {
    const media = await uploadImage(image);

    expect(media).toMatchObject({ kind: "photo", width: 400, height: 300, durationSec: null });
  });

  it("can be a panorama 25,000 pixels wide", async () => {
    const media = await uploadImage(createImage(25_000, 125).jpeg());

    expect(media).toMatchObject({ width: 1600, height: 8 });
  });

  it("is served at 300×400 when stored at 400×300 with EXIF orientation 6", async () => {
    const media = await uploadImage(createImage(400, 300).withMetadata({ orientation: 6 }).jpeg());

    expect(await downloadMetadata(media.url)).toMatchObject({ width: 300, height: 400 });
  });

  it.each(["url", "thumbnailUrl"])("has no GPS metadata at its %s", async (urlField) => {
    const exif = { IFD3: { GPSLatitudeRef: "S", GPSLatitude: "23/1 33/1 41/1" } };

    const media = await uploadImage(createImage(400, 300).withExif(exif).jpeg());

    expect(await downloadMetadata(media[urlField])).not.toHaveProperty("exif");
  });

  it.each([
    ["url", { width: 1600, height: 1200 }],
    ["thumbnailUrl", { width: 800, height: 600 }],
  ])("of 2000×1500 is served at its %s as %j", async (urlField, expectedSize) => {
    const media = await uploadImage(createImage(2000, 1500).jpeg());

    expect(await downloadMetadata(media[urlField])).toMatchObject(expectedSize);
  });

  it("has a thumbnail of at most 27,000 bytes even if it is noise", async () => {
    const media = await uploadImage(createNoiseImage(800, 600).png());

    expect((await downloadFile(media.thumbnailUrl)).length).toBeLessThanOrEqual(27_000);
  });

  it.each([
    ["red", "red", [1, 0, 0]],
    ["white", "transparent", [1, 1, 1]],
  ])("has a %s thumbhash if it is %s", async (_colour, background, expectedChannels) => {
    const media = await uploadImage(createImage(40, 30, background).png());

    const { r, g, b } = thumbHashToAverageRGBA(Buffer.from(media.thumbhash, "base64"));
    expect([r, g, b].map(Math.round)).toEqual(expectedChannels);
  });
});

describe("a refused photo", () => {
  it.each([
    ["an SVG", () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ["a GIF", () => createImage(40, 30).gif().toBuffer()],
    ["a HEIF image", () => createImage(40, 30).heif({ compression: "av1" }).toBuffer()],
    [
      "a JPEG of over 100 scans",
      async () =>
        repeatLastScan(await createImage(40, 30).jpeg({ progressive: true }).toBuffer(), 100),
    ],
    ["an empty file", () => Buffer.alloc(0)],
    [
      "a truncated JPEG",
      async () => (await createNoiseImage(400, 300).jpeg().toBuffer()).subarray(0, 20_000),
    ],
  ])("gets 422 if it is %s named file.jpg", async (_description, createContent) => {
    const problem = await uploadToNewOffice(server, await createContent());

    expect(problem).toMatchObject({
      status: 422,
      errors: [{ field: "file", code: "file_unsupported" }],
    });
  });

  it("gets 413 at one byte over 20 MB", async () => {
    const problem = await uploadToNewOffice(server, Buffer.concat([TINY_PHOTO], 20_971_521));

    expect(problem).toMatchObject({
      status: 413,
      code: "photo_too_large",
      detail: "The file exceeds the limit of 20 MB",
    });
  });

  it.each([
    [10_000, 5_001, false, "50 megapixels"],
    [5_000, 5_001, true, "25 megapixels"],
    [16_385, 5, false, "16384 pixels per row"],
    [30_001, 5, false, "30000 pixels per side"],
    [9_000_000, 5, false, "30000 pixels per side"],
    [5, 9_000_000, false, "30000 pixels per side"],
  ])("gets 413 at %i×%i pixels if progressive is %s", async (width, height, progressive, limit) => {
    const png = await createImage(40, 30).png({ progressive }).toBuffer();

    const problem = await uploadToNewOffice(server, setPngSize(png, width, height));

    expect(problem).toMatchObject({
      status: 413,
      code: "photo_too_large",
      detail: `The file exceeds the limit of ${limit}`,
    });
  });
});
