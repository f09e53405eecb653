import { beforeAll, onTestFailed } from "vitest";

import { startExportedPreview } from "../../dev/scripts/exportedPreview";
import { createPreviewDriver, signIn } from "../../dev/scripts/previewDriver";
import { setUpBrowser } from "./browser";
import { PASSWORD } from "./factories/users";

const EXPORT_TIMEOUT_MS = 1_200_000;
const ACTION_TIMEOUT_MS = 120_000;

/** Builds and serves the browser preview for a test file, with `server` as its API. */
export function setUpPreview(server) {
  let previewServer;

  beforeAll(async () => {
    previewServer = await startExportedPreview();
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
