import { mkdirSync } from "node:fs";
import path from "node:path";

import { startHttpServer, type HttpServer } from "@meumocho/server/httpServer";
import express from "express";

import { REPOSITORY_DIRECTORY, runExpo } from "./runExpo";

const CACHE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, ".cache/preview");
const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "dev/preview/dist");

/** Exports a production build of the browser preview, and serves it on a free loopback port. */
export function startExportedPreview(): Promise<HttpServer> {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  runExpo(
    path.join(REPOSITORY_DIRECTORY, "dev/preview"),
    // Each further worker would load and optimise Babel again, while the tests use every core.
    ["export", "--no-minify", "--output-dir", OUTPUT_DIRECTORY, "--max-workers", "1"],
    // Metro caches in TMPDIR, and cannot write to a cache that another user made in the system's.
    { TMPDIR: CACHE_DIRECTORY },
  );
  const app = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((_request, response) => response.sendFile("index.html", { root: OUTPUT_DIRECTORY }));
  return startHttpServer(app, 0, "127.0.0.1");
}
