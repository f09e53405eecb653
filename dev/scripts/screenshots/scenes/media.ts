import type { Scene } from "../scene";

/** The seeded office that has a video. */
const OFFICE_TITLE = /^Consultório completo com vista/;
const OFFICE_NICKNAME = /^Paulista/;
const VIDEO_URL_PATTERN = "**/media/*.mp4";

export const mediaScenes: Scene[] = [
  {
    name: "media-video",
    login: "owner",
    async run({ page, t, pressControl, saveScreenshot }) {
      await pressControl(OFFICE_NICKNAME);
      await pressControl(new RegExp(`^${t("editor:steps.media.name")}`));
      await saveScreenshot("tiles");
      await pressControl(t("editor:media.position.video", { number: 4, total: 4 }));
      await saveScreenshot("actions");

      await page.route(VIDEO_URL_PATTERN, (route) => route.abort());
      await pressControl(t("editor:media.play"));
      await page.getByText(t("office:gallery.videoFailedTitle")).waitFor();
      await saveScreenshot("failed");
      await page.unroute(VIDEO_URL_PATTERN);
      await pressControl(t("actions.retry"));
      await saveScreenshot("playing");
    },
  },
  {
    name: "media-cover-from-card",
    login: "dentist",
    async run({ page, t, saveScreenshot }) {
      await page.route("**/offices/*", (route) => route.abort());
      await page.getByText(OFFICE_TITLE).click();
      await page.getByText(t("states.errorTitle")).waitFor();
      await saveScreenshot("error");
    },
  },
];
