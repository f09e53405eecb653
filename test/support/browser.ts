import { afterAll, beforeAll, beforeEach } from "vitest";

import { launchChromium } from "../../dev/scripts/chromium";

/** Starts Chromium for a test file. Each test gets a new `page`, in a Brazilian browser profile. */
export function setUpBrowser() {
  const browser = {};
  let chromium;

  beforeAll(async () => {
    chromium = await launchChromium();
  });

  beforeEach(async () => {
    browser.page = await chromium.newPage({ locale: "pt-BR" });
    return () => browser.page.close();
  });

  afterAll(() => chromium.close());

  return browser;
}
