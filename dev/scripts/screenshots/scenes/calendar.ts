import { endpoints } from "@meumocho/contracts";
import type { Locator } from "playwright-core";

import { callEndpoint } from "../../../server/seed/seedClient";
import { signIn } from "../../previewDriver";
import type { Scene, SceneContext } from "../scene";
import { createParties, pauseOffice } from "./bookingsFixture";

const BLOCKS_URL_PATTERN = "**/offices/*/blocks";

/** The dates of the month view that have a period in `state`. */
function locateDates({ page, t }: SceneContext, state: "free" | "booked"): Locator {
  return page.locator(`[aria-valuetext*="${t(`calendar:states.${state}`)}"]`);
}

export const calendarScenes: Scene[] = [
  {
    name: "calendar-agenda",
    login: "owner",
    async run({ page, t, pressControl, saveScreenshot }) {
      await saveScreenshot("summary");
      await pressControl(new RegExp(`^${t("calendar:agenda.today")}`));
      await saveScreenshot("today");

      await page.mouse.move(280, 250);
      await page.mouse.down();
      await page.mouse.move(60, 250, { steps: 8 });
      await page.mouse.up();
      await saveScreenshot("after-swipe");

      await pressControl(t("calendar:modes.week"), "tab");
      await saveScreenshot("week");
      await pressControl(t("calendar:agenda.next.week"));
      await saveScreenshot("next-week");
      await page
        .locator(`[aria-valuetext="${t("calendar:states.closed")}"]`)
        .last()
        .click();
      await saveScreenshot("closed-day");
    },
  },
  {
    name: "calendar",
    login: "owner",
    async run(context) {
      const { page, t, pressControl, saveScreenshot } = context;
      await pressControl(t("tabs.calendar"), "tab");
      await pressControl(t("calendar:picker.title"));
      await saveScreenshot("picker");
      // This office has a weekly series that reaches into the next month.
      await pressControl(/^Pinheiros/, "radio");
      await pressControl(t("actions.nextMonth"));
      await saveScreenshot("month");

      const startLabel = await locateDates(context, "booked").first().getAttribute("aria-label");
      const endLabel = await locateDates(context, "free").nth(8).getAttribute("aria-label");
      async function selectRange(): Promise<void> {
        await pressControl(t("calendar:range.title"));
        await pressControl(String(startLabel));
        await pressControl(String(endLabel));
      }

      await selectRange();
      await saveScreenshot("range");
      await pressControl(t("calendar:range.submit.block"));
      await saveScreenshot("range-result");
      await pressControl(t("actions.done"));
      await saveScreenshot("blocked");
      await pressControl(String(startLabel));
      await saveScreenshot("day");
      await pressControl(t("actions.close"));

      // The next language needs these dates free again.
      await selectRange();
      await pressControl(t("calendar:actions.unblock"), "tab");
      await pressControl(t("calendar:range.submit.unblock"));
      await saveScreenshot("unblocked");

      await selectRange();
      await pressControl(t("calendar:actions.unblock"), "tab");
      await page.getByRole("checkbox").last().click();
      await page.route(BLOCKS_URL_PATTERN, (route) => route.abort());
      // The latest route takes precedence, so only the first office's request succeeds.
      await page.route(BLOCKS_URL_PATTERN, (route) => route.continue(), { times: 1 });
      await pressControl(t("calendar:range.submit.unblock"));
      await saveScreenshot("partial-failure");
      await pressControl(t("actions.close"));

      await pressControl(t("calendar:schedule.title"));
      await pressControl(t("calendar:schedule.presets.weekdayEvenings"), "radio");
      await saveScreenshot("schedule");
      await pressControl(t("actions.back"));
      await saveScreenshot("unsaved-changes");
    },
  },
  {
    name: "calendar-many-offices",
    async run(context) {
      const { apiUrl, t, pressControl, saveScreenshot } = context;
      const parties = await createParties(apiUrl);
      await pauseOffice(parties);
      for (let number = 1; number <= 12; number++) {
        const body = { title: `Sala ${number} da clínica` };
        await callEndpoint(parties.owner, endpoints.createOffice, { body });
      }
      await signIn(context, parties.logins.advertiser);
      await pressControl(t("tabs.calendar"), "tab");
      await pressControl(t("calendar:picker.title"));
      await saveScreenshot("picker");
      await pressControl(t("actions.close"));
      await pressControl(t("calendar:modes.day"), "tab");
      await saveScreenshot("day");
    },
  },
];
