import type { Scene } from "../scene";

export const profileScenes: Scene[] = [
  {
    name: "profile",
    login: "owner",
    async run({ page, t, pressControl, saveScreenshot }) {
      await pressControl(t("tabs.profile"), "tab");
      await saveScreenshot("overview");
      await pressControl(t("profile:preferences.theme"));
      await saveScreenshot("theme");
      await pressControl(t("actions.close"));
      await page.context().setOffline(true);
      await saveScreenshot("offline");
      await pressControl(t("auth:signOut.action"));
      await saveScreenshot("sign-out");
    },
  },
];
