import { BufferSource, Input, MP4 } from "mediabunny";
import { describe, expect, it } from "vitest";

import { uploadPhotos } from "../../support/factories/offices";
import { setUpTestServer } from "../../support/server/testServer";
import { createUploadTarget, downloadFile, readFixture, uploadToNewOffice } from "./mediaFiles";

const server = setUpTestServer();

/** Overwrites the duration in every header of a one-track MP4, and leaves its samples unchanged. */
function setHeaderDuration(video, seconds) {
  const movieTimescale = video.readUInt32BE(video.indexOf("mvhd") + 16);
  const trackTimescale = video.readUInt32BE(video.indexOf("mdhd") + 16);
  video.writeUInt32BE(seconds * movieTimescale, video.indexOf("mvhd") + 20);
  video.writeUInt32BE(seconds * movieTimescale, video.indexOf("tkhd") + 24);
  video.writeUInt32BE(seconds * movieTimescale, video.indexOf("elst") + 12);
  video.writeUInt32BE(seconds * trackTimescale, video.indexOf("mdhd") + 20);
  return video;
}

function setCodec(video, fourCharacterCode) {
  video.write(fourCharacterCode, video.lastIndexOf("avc1"));
  return video;
}

describe("an accepted video", () => {
  it.each([
    ["h264-3s-gps.mp4", { durationSec: 3, width: 64, height: 48 }],
    ["hevc-5s-rotated-gps.mov", { durationSec: 5, width: 48, height: 64 }],
    ["h264-60s.mp4", { durationSec: 60, width: 64, height: 48 }],
  ])("%s has %j", async (name, expectedFields) => {
    const media = await uploadToNewOffice(server, readFixture(name));

    expect(media).toMatchObject({ kind: "video", thumbnailUrl: null, ...expectedFields });
  });

  it("lasts 60 s by its samples when its headers claim 1 s", async () => {
    const media = await uploadToNewOffice(
      server,
      setHeaderDuration(readFixture("h264-60s.mp4"), 1),
    );

    expect(media.durationSec).toBe(60);
  });

  it.each([
    ["h264-3s-gps.mp4", "loci"],
    ["h264-3s-gps.mp4", "Avenida Paulista 1578"],
    ["hevc-5s-rotated-gps.mov", "-23.5614-046.6559"],
  ])("%s is served without the metadata %j", async (name, metadata) => {
    const original = readFixture(name);

    const served = await downloadFile((await uploadToNewOffice(server, original)).url);

    expect([original.includes(metadata), served.includes(metadata)]).toEqual([true, false]);
  });

  it.each([
    ["h264-3s-gps.mp4", ["avc", "aac"]],
    ["hevc-5s-rotated-gps.mov", ["hevc"]],
  ])("%s is served as an MP4 with the tracks %j", async (name, expectedCodecs) => {
    const media = await uploadToNewOffice(server, readFixture(name));

    const source = new BufferSource(await downloadFile(media.url));
    const tracks = await new Input({ formats: [MP4], source }).getTracks();
    expect(await Promise.all(tracks.map((track) => track.getCodec()))).toEqual(expectedCodecs);
  });

  it("is served with its index before its samples", async () => {
    const media = await uploadToNewOffice(server, readFixture("h264-3s-gps.mp4"));

    const served = await downloadFile(media.url);
    expect(served.toString("latin1").match(/moov|mdat/g)).toEqual(["moov", "mdat"]);
  });

  it("does not count as one of the 3 required photos", async () => {
    const { owner, office, uploadFile } = await createUploadTarget(server);
    await uploadPhotos(owner, office.id, 2);

    await uploadFile(readFixture("h264-3s-gps.mp4"));

    const response = await owner.get(`/offices/${office.id}`);
    expect(response.body.unmetPublishChecks).toContain("photos_required");
  });

  it("is not the cover when it comes before the first photo", async () => {
    const { owner, office, uploadFile } = await createUploadTarget(server);
    await uploadFile(readFixture("h264-3s-gps.mp4"));

    const [photo] = await uploadPhotos(owner, office.id, 1);

    expect((await owner.get("/me/offices")).body.items[0].coverUrl).toBe(photo.thumbnailUrl);
  });
});

describe("a refused video", () => {
  it.each([61, 10])("gets 413 if it lasts 61 s and its headers claim %i s", async (seconds) => {
    const video = setHeaderDuration(readFixture("h264-61s.mp4"), seconds);

    const problem = await uploadToNewOffice(server, video);

    expect(problem).toMatchObject({
      status: 413,
      code: "video_too_long",
      detail: "The file exceeds the limit of 60 seconds",
    });
  });

  it("gets 413 at one byte over 100 MB", async () => {
    const video = Buffer.concat([readFixture("h264-60s.mp4")], 104_857_601);

    const problem = await uploadToNewOffice(server, video);

    expect(problem).toMatchObject({
      status: 413,
      code: "file_too_large",
      detail: "The file exceeds the limit of 100 MB",
    });
  });

  it.each([
    ["no video track", readFixture("audio-only.mp4")],
    ["an unknown codec", setCodec(readFixture("h264-60s.mp4"), "xxxx")],
    ["no index", readFixture("h264-60s.mp4").subarray(0, 2000)],
  ])("gets 422 if it has %s", async (_description, video) => {
    const problem = await uploadToNewOffice(server, video);

    expect(problem).toMatchObject({
      status: 422,
      errors: [{ field: "file", code: "file_unsupported" }],
    });
  });
});
