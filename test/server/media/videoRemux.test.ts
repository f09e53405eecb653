import { readFile } from "node:fs/promises";

import { remuxVideo } from "@meumocho/server/modules/media/video/remuxVideo";
import { BufferSource, Input, MP4 } from "mediabunny";
import { describe, expect, it } from "vitest";

import { writeTemporaryFile } from "../../support/server/temporaryFile";
import { readFixture } from "./mediaFiles";

/** Calls `remuxVideo` in this process, and returns its result with the output's `content`. */
async function remuxContent(video) {
  const sourcePath = await writeTemporaryFile(video);
  const outputPath = `${sourcePath}.mp4`;
  const attributes = await remuxVideo({ sourcePath, outputPath, maxDurationSec: 60 });
  return { ...attributes, content: await readFile(outputPath) };
}

function listTracks({ content }) {
  return new Input({ formats: [MP4], source: new BufferSource(content) }).getTracks();
}

async function listCodecs(output) {
  return Promise.all((await listTracks(output)).map((track) => track.getCodec()));
}

/** Counts the stored frames, including any that an edit list hides. */
function countFrames({ content }) {
  return content.readUInt32BE(content.indexOf("stsz") + 12);
}

/** Rewrites the only edit of the last track. */
function setEdit(video, { startSec = 0, durationSec, rate = 1 }) {
  const movieTimescale = video.readUInt32BE(video.indexOf("mvhd") + 16);
  const trackTimescale = video.readUInt32BE(video.lastIndexOf("mdhd") + 16);
  const offset = video.lastIndexOf("elst") + 12;
  video.writeUInt32BE(durationSec * movieTimescale, offset);
  video.writeUInt32BE(video.readUInt32BE(offset + 4) + startSec * trackTimescale, offset + 4);
  video.writeUInt32BE(rate * 0x10000, offset + 8);
  return video;
}

function createTrimmedVideo(edit) {
  return setEdit(readFixture("h264-5s-of-20s.mov"), edit);
}

/** Adds a second edit to a one-track video whose `moov` box is at the end. */
function repeatEdit(video) {
  const offset = video.indexOf("elst") + 12;
  for (const type of ["moov", "trak", "edts", "elst"]) {
    const sizeOffset = video.lastIndexOf(type) - 4;
    video.writeUInt32BE(video.readUInt32BE(sizeOffset) + 12, sizeOffset);
  }
  video.writeUInt32BE(2, offset - 4);
  return Buffer.concat([video.subarray(0, offset + 12), video.subarray(offset)]);
}

function renameBox(video, type, newType) {
  video.write(newType, video.lastIndexOf(type));
  return video;
}

/** Overwrites the duration in the headers of a one-track MP4, and removes its edit list. */
function setHeaderDuration(video, seconds) {
  const movieTimescale = video.readUInt32BE(video.indexOf("mvhd") + 16);
  const trackTimescale = video.readUInt32BE(video.indexOf("mdhd") + 16);
  video.writeUInt32BE(seconds * movieTimescale, video.indexOf("mvhd") + 20);
  video.writeUInt32BE(seconds * movieTimescale, video.indexOf("tkhd") + 24);
  video.writeUInt32BE(seconds * trackTimescale, video.indexOf("mdhd") + 20);
  return renameBox(video, "edts", "free");
}

describe("remuxVideo", () => {
  it.each([
    ["h264-3s-gps.mp4", { durationSec: 3, width: 64, height: 48 }],
    ["hevc-5s-rotated-gps.mov", { durationSec: 5, width: 48, height: 64 }],
    ["h264-60s.mp4", { durationSec: 60, width: 64, height: 48 }],
    ["h264-short-colr.mp4", { durationSec: 2, width: 160, height: 90 }],
  ])("reads %s as %j", async (name, expected) => {
    expect(await remuxContent(readFixture(name))).toMatchObject(expected);
  });

  it.each([
    ["h264-3s-gps.mp4", "loci"],
    ["h264-3s-gps.mp4", "Avenida Paulista 1578"],
    ["hevc-5s-rotated-gps.mov", "-23.5614-046.6559"],
  ])("removes from %s the metadata %j", async (name, metadata) => {
    const original = readFixture(name);

    const { content } = await remuxContent(original);

    expect([original.includes(metadata), content.includes(metadata)]).toEqual([true, false]);
  });

  it.each([
    ["h264-3s-gps.mp4", ["avc", "aac"]],
    ["hevc-5s-rotated-gps.mov", ["hevc"]],
  ])("writes %s as an MP4 with the tracks %j", async (name, expectedCodecs) => {
    const output = await remuxContent(readFixture(name));

    expect(await listCodecs(output)).toEqual(expectedCodecs);
  });

  it("omits a disabled audio track", async () => {
    const video = readFixture("h264-3s-gps.mp4");
    video.writeUInt32BE(0, video.lastIndexOf("tkhd") + 4);

    expect(await listCodecs(await remuxContent(video))).toEqual(["avc"]);
  });

  it("writes the index before the samples", async () => {
    const { content } = await remuxContent(readFixture("h264-3s-gps.mp4"));

    expect(content.toString("latin1").match(/moov|mdat/g)).toEqual(["moov", "mdat"]);
  });

  it("measures 60 s of samples when the headers claim 1 s", async () => {
    const output = await remuxContent(setHeaderDuration(readFixture("h264-60s.mp4"), 1));

    expect(output.durationSec).toBe(60);
  });

  it.each([
    ["video_too_long", "61 s of samples", readFixture("h264-61s.mp4")],
    [
      "video_too_long",
      "61 s and headers of 10 s",
      setHeaderDuration(readFixture("h264-61s.mp4"), 10),
    ],
    ["file_unsupported", "no video track", readFixture("audio-only.mp4")],
    ["file_unsupported", "no index", readFixture("h264-60s.mp4").subarray(0, 2000)],
    ["video_trim_unsupported", "no key frame", readFixture("h264-no-key-frame.mp4")],
    ["video_codec_unsupported", "MPEG-4 Part 2 video", readFixture("mpeg4-part2.mp4")],
    [
      "audio_codec_unsupported",
      "AMR audio",
      renameBox(renameBox(readFixture("h264-3s-gps.mp4"), "mp4a", "samr"), "esds", "damr"),
    ],
  ])("refuses with %s a file with %s", async (code, _description, video) => {
    await expect(remuxContent(video)).rejects.toMatchObject({ code });
  });
});

describe("remuxVideo with an edit list, at 5 frames a second and a key frame every 2 s", () => {
  it.each([
    [25, { durationSec: 5 }],
    [25, { startSec: 10, durationSec: 5 }],
    [20, { startSec: 9, durationSec: 5 }],
  ])("stores %i of 100 frames for the edit %j", async (expectedFrameCount, edit) => {
    const output = await remuxContent(createTrimmedVideo(edit));

    expect(countFrames(output)).toBe(expectedFrameCount);
  });

  it("applies the 60 s limit to the edit, not to the 61 s of samples", async () => {
    const output = await remuxContent(setEdit(readFixture("h264-61s.mp4"), { durationSec: 30.5 }));

    expect(output.durationSec).toBe(31);
  });

  it.each([
    ["an edit between two key frames", createTrimmedVideo({ startSec: 2.5, durationSec: 1 })],
    ["an edit at half speed", createTrimmedVideo({ durationSec: 5, rate: 0.5 })],
    ["two edits", repeatEdit(setEdit(readFixture("h264-60s.mp4"), { durationSec: 5 }))],
    ["an edit of the audio alone", setEdit(readFixture("h264-3s-gps.mp4"), { durationSec: 1 })],
  ])("refuses %s", async (_description, video) => {
    await expect(remuxContent(video)).rejects.toMatchObject({ code: "video_trim_unsupported" });
  });
});
