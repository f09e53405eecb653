import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { convertFile } from "@meumocho/server/modules/media/convertFile";
import { expect, it, onTestFinished } from "vitest";

import { TINY_PHOTO } from "../../support/factories/offices";
import { readFixture } from "./mediaFiles";

async function writeSourceFile(content) {
  const directory = await mkdtemp(path.join(tmpdir(), "meumocho-queue-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const sourcePath = path.join(directory, "source");
  await writeFile(sourcePath, content);
  return sourcePath;
}

it("converts a second owner's photo ahead of the first owner's backlog of 10", async () => {
  const sourcePath = await writeSourceFile(TINY_PHOTO);
  const finishedOwnerIds = [];

  await Promise.all(
    [...Array(10).fill("first"), "second"].map(async (ownerId) => {
      await convertFile(sourcePath, ownerId);
      finishedOwnerIds.push(ownerId);
    }),
  );

  expect(finishedOwnerIds.slice(0, 5)).toContain("second");
});

it("pauses a backlog of 10 photos while it converts another owner's video", async () => {
  const photoPath = await writeSourceFile(TINY_PHOTO);
  const videoPath = await writeSourceFile(readFixture("h264-60s.mp4"));
  const uploads = [[videoPath, "first"], ...Array(10).fill([photoPath, "second"])];
  const finishedKinds = [];

  await Promise.all(
    uploads.map(async ([sourcePath, ownerId]) => {
      const { attributes } = await convertFile(sourcePath, ownerId);
      finishedKinds.push(attributes.kind);
    }),
  );

  expect(finishedKinds.at(-1)).toBe("photo");
});
