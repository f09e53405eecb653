import { describe, expect, it, vi } from "vitest";

import { TINY_PHOTO } from "../../support/factories/offices";
import { setUpTestServer } from "../../support/server/testServer";
import { createUploadTarget, downloadFile, readFixture, uploadToNewOffice } from "./mediaFiles";

const server = setUpTestServer();

const VIDEO = readFixture("h264-3s-gps.mp4");

describe("GET /media/:key", () => {
  it.each([
    ["image/jpeg", "url", TINY_PHOTO],
    ["image/webp", "thumbnailUrl", TINY_PHOTO],
    ["video/mp4", "url", VIDEO],
  ])("serves immutable %s without an access token", async (contentType, urlField, content) => {
    const media = await uploadToNewOffice(server, content);

    const response = await fetch(media[urlField], { method: "HEAD" });

    expect(Object.fromEntries(response.headers)).toMatchObject({
      "accept-ranges": "bytes",
      "cache-control": "public, max-age=31536000, immutable",
      "content-type": contentType,
      "cross-origin-resource-policy": "cross-origin",
    });
  });

  it("is addressed by the host that the client used", async () => {
    const { uploadFile } = await createUploadTarget(server);

    const { body: media } = await uploadFile(TINY_PHOTO, { host: "api.example.com:3000" });

    expect(media.url).toBe(`http://api.example.com:3000/media/${media.fileId}.jpg`);
  });

  it.each([
    ["bytes=0-1", 0, 2],
    ["bytes=100-", 100, undefined],
    ["bytes=-50", -50, undefined],
    ["bytes=100-99999999", 100, undefined],
  ])("answers %s with those bytes", async (range, start, end) => {
    const { url } = await uploadToNewOffice(server, TINY_PHOTO);

    const response = await fetch(url, { headers: { range } });

    const expectedBytes = (await downloadFile(url)).subarray(start, end);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(expectedBytes);
  });

  it.each([
    ["bytes=0-1", 206, "bytes 0-1"],
    ["bytes=99999999-", 416, "bytes *"],
  ])("answers %s with %i and the file's size", async (range, status, contentRange) => {
    const { url } = await uploadToNewOffice(server, TINY_PHOTO);
    const size = (await downloadFile(url)).length;

    const response = await fetch(url, { headers: { range } });

    expect(response.status).toBe(status);
    expect(response.headers.get("content-range")).toBe(`${contentRange}/${size}`);
  });

  it.each(["00000000-0000-4000-8000-000000000000.jpg", "..%2Fphoto.jpg", "%00.jpg"])(
    "returns 404 for the key %s",
    async (key) => {
      const response = await fetch(`${server.url}/media/${key}`);

      expect(response.status).toBe(404);
    },
  );

  it.each([
    ["an unknown file id", () => "00000000-0000-4000-8000-000000000000.jpg"],
    ["a photo's file id with the video suffix", ({ fileId }) => `${fileId}.mp4`],
  ])("returns 404 for %s when storage refuses missing keys", async (_description, buildKey) => {
    const photo = await uploadToNewOffice(server, TINY_PHOTO);
    vi.spyOn(server.dependencies.mediaStorage, "getFileSize").mockRejectedValue(new Error("403"));

    const response = await fetch(`${server.url}/media/${buildKey(photo)}`);

    expect(response.status).toBe(404);
  });

  it("returns a 503 that is not cacheable while storage is down", async () => {
    const { url } = await uploadToNewOffice(server, TINY_PHOTO);
    vi.spyOn(server.dependencies.mediaStorage, "openFile").mockRejectedValue(new Error("EIO"));

    const response = await fetch(url);

    expect([response.status, response.headers.get("cache-control")]).toEqual([503, "no-store"]);
  });
});
