import path from "node:path";

import { SHARED_OFFICE_PATH_PREFIX } from "@meumocho/contracts";

import type { Scene } from "../scene";

export const sharingScenes: Scene[] = [
  {
    name: "sharing-office",
    login: "owner",
    async run({ apiUrl, page, t, pressControl, saveScreenshot }) {
      await saveScreenshot("my-offices", page.getByLabel(t("office:share.label")).first());
      await page.evaluate("navigator.share = undefined");
      await pressControl(t("office:share.label"));
      await saveScreenshot("share-failed");
      await pressControl(t("actions.cancel"));
      await pressControl(/^Paulista/);
      await page.waitForURL(/editor/);
      await page.goto(apiUrl + SHARED_OFFICE_PATH_PREFIX + path.posix.basename(page.url()));
      await saveScreenshot("page");
      await page.goto(`${apiUrl}${SHARED_OFFICE_PATH_PREFIX}unknown`);
      await saveScreenshot("unavailable");
    },
  },
  {
    name: "sharing-statement-dentist",
    login: "dentist",
    async run({ t, pressControl, saveScreenshot }) {
      await pressControl(t("tabs.profile"), "tab");
      await saveScreenshot("profile");
      await pressControl(t("earnings:yearly.title"));
      await saveScreenshot("years");
    },
  },
  {
    name: "sharing-statement-owner",
    login: "owner",
    async run({ page, t, pressControl, saveScreenshot }) {
      await page.goto("/earnings");
      await pressControl(t("earnings:yearly.title"));
      await saveScreenshot("years");
      await page.goto("/account/personal-data");
      await saveScreenshot("tax-id", page.getByText(t("account:personalData.ownerTaxIdNote")));
    },
  },
];
