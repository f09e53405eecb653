// Exports the production Hermes bundles, and checks their sources and their size.
import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { MOBILE_DIRECTORY, runExpo } from "./runExpo";

const MEGABYTE = 1_000_000;
const MAX_BUNDLE_BYTES = 7.6 * MEGABYTE;
// Source map paths start at the repository root.
const ENTRY_SOURCE = "/mobile/index.tsx";
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|server)\/|\/node_modules\/react-native-web\//;

function checkBundle(outputDirectory: string, platform: string): void {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources;
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${(size / MEGABYTE).toFixed(2)} MB, ${sources.length} modules`);

  assert.equal(path.extname(bundlePath), ".hbc", `${bundlePath} is not Hermes bytecode`);
  assert(sources.includes(ENTRY_SOURCE), `The ${platform} source map lacks ${ENTRY_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert(
    forbiddenSources.length === 0,
    `The ${platform} bundle contains ${forbiddenSources.join(", ")}`,
  );
  assert(size <= MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "meumocho-bundles-"));
try {
  runExpo(
    MOBILE_DIRECTORY,
    ["export", "--source-maps", "--output-dir", outputDirectory, "--max-workers", "2"],
    {
      EXPO_PUBLIC_API_URL: "https://api.meumocho.invalid",
    },
  );
  checkBundle(outputDirectory, "ios");
  checkBundle(outputDirectory, "android");
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
