import type { Scene } from "../scene";

export const notificationScenes: Scene[] = [
  {
    name: "notifications-dentist",
    login: "dentist",
    async run({ t, pressControl, saveScreenshot }) {
      await pressControl(t("tabs.notifications"), "tab");
      await saveScreenshot("inbox");
      await pressControl(t("notifications:settings.title"));
      await saveScreenshot("settings");
    },
  },
  {
    name: "notifications-blocked",
    login: "dentist",
    async run({ page, t, saveScreenshot }) {
      await page.evaluate(`localStorage.setItem("isPushBlocked", "true")`);
      await page.goto("/account/notifications");
      await page.getByText(t("notifications:settings.pushBlocked")).waitFor();
      await saveScreenshot("settings");
    },
  },
  {
    name: "notifications-advertiser",
    login: "owner",
    async run({ t, pressControl, saveScreenshot }) {
      await pressControl(new RegExp(`^${t("tabs.notifications")}`));
      await saveScreenshot("inbox");
    },
  },
];
