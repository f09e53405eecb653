import { convertFile } from "@meumocho/server/modules/media/convertFile";
import { expect, it } from "vitest";

import { TINY_PHOTO } from "../../support/factories/offices";
import { writeTemporaryFile } from "../../support/server/temporaryFile";
import { readFixture } from "./mediaFiles";

it("converts a second owner's photo ahead of the first owner's backlog of 10", async () => {
  const sourcePath = await writeTemporaryFile(TINY_PHOTO);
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
  const photoPath = await writeTemporaryFile(TINY_PHOTO);
  const videoPath = await writeTemporaryFile(readFixture("h264-60s.mp4"));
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
