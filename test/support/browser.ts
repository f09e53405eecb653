import { afterAll, beforeAll, beforeEach } from "vitest";

import { launchChromium } from "../../dev/scripts/chromium";

/** Starts `chromium` for a test file. Each test gets a new `page`, in a Brazilian browser profile. */
export function setUpBrowser() {
  const browser = {};

  beforeAll(async () => {
    browser.chromium = await launchChromium();
  });

  // Runs before the `afterAll` of a server that was set up earlier, unlike a `beforeAll` clean-up.
  afterAll(() => browser.chromium.close());

  beforeEach(async () => {
    browser.page = await browser.chromium.newPage({ locale: "pt-BR" });
    return () => browser.page.close();
  });

  return browser;
}
