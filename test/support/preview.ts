import { mkdirSync } from "node:fs";
import path from "node:path";

import { startHttpServer } from "@meumocho/server/httpServer";
import express from "express";
import { beforeAll, onTestFailed } from "vitest";

import { createPreviewDriver, signIn } from "../../dev/scripts/previewDriver";
import { REPOSITORY_DIRECTORY, runExpo } from "../../dev/scripts/runExpo";
import { setUpBrowser } from "./browser";
import { PASSWORD } from "./factories/users";

const CACHE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, ".cache/preview");
const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "dev/preview/dist");
const EXPORT_TIMEOUT_MS = 1_200_000;
const ACTION_TIMEOUT_MS = 120_000;

function exportPreview() {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  runExpo(
    path.join(REPOSITORY_DIRECTORY, "dev/preview"),
    ["export", "--no-minify", "--output-dir", OUTPUT_DIRECTORY, "--max-workers", "2"],
    // Metro caches in TMPDIR, and cannot write to a cache that another user made in the system's.
    { TMPDIR: CACHE_DIRECTORY },
  );
}

/** Builds and serves the browser preview for a test file, with `server` as its API. */
export function setUpPreview(server) {
  let previewServer;

  beforeAll(async () => {
    exportPreview();
    const app = express()
      .use(express.static(OUTPUT_DIRECTORY))
      .use((_request, response) => response.sendFile("index.html", { root: OUTPUT_DIRECTORY }));
    previewServer = await startHttpServer(app, 0, "127.0.0.1");
    return () => previewServer.stop();
  }, EXPORT_TIMEOUT_MS);

  const browser = setUpBrowser();

  /** Signs `client` in, in a browser profile of its own, and returns the page's driver. */
  async function openPreview(client) {
    const page = await browser.chromium.newPage({
      locale: "pt-BR",
      viewport: { width: 390, height: 844 },
      reducedMotion: "reduce",
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on("pageerror", (error) => console.error(error));
    onTestFailed(async () => console.error(await page.locator("body").ariaSnapshot()));
    await page.addInitScript((apiUrl) => localStorage.setItem("apiUrl", apiUrl), server.url);
    await page.goto(`http://127.0.0.1:${previewServer.port}`);

    const driver = createPreviewDriver(page, "pt-BR");
    await signIn(driver, { email: client.user.email, password: PASSWORD });
    return driver;
  }

  return { openPreview };
}
