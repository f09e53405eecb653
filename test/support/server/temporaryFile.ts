import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { onTestFinished } from "vitest";

/** Returns the path of a file whose directory is deleted after the test. */
export async function writeTemporaryFile(content) {
  const directory = await mkdtemp(path.join(tmpdir(), "meumocho-test-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, "source");
  await writeFile(filePath, content);
  return filePath;
}
