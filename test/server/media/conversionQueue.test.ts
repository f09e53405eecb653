import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { convertFile } from "@meumocho/server/modules/media/convertFile";
import { expect, it, onTestFinished } from "vitest";

import { TINY_PHOTO } from "../../support/factories/offices";

it("converts a second owner's photo ahead of the first owner's backlog of 10", async () => {
  const directory = await mkdtemp(path.join(tmpdir(), "meumocho-queue-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const sourcePath = path.join(directory, "source");
  await writeFile(sourcePath, TINY_PHOTO);
  const finishedOwnerIds = [];

  await Promise.all(
    [...Array(10).fill("first"), "second"].map(async (ownerId) => {
      await convertFile(sourcePath, ownerId);
      finishedOwnerIds.push(ownerId);
    }),
  );

  expect(finishedOwnerIds.slice(0, 5)).toContain("second");
});
