import type { Scene } from "../scene";
import { openItem } from "./bookingsFixture";

export const rescheduleScenes: Scene[] = [
  {
    name: "reschedule-dentist",
    login: "dentist",
    async run(context) {
      const { page, t, pressControl, saveScreenshot } = context;
      await pressControl(t("tabs.bookings"), "tab");
      await openItem(context, t("bookingStatuses.confirmed"));
      await saveScreenshot("booking");
      await pressControl(t("reschedule:title"));
      await saveScreenshot("form");
      await page.getByRole("checkbox", { disabled: false }).last().click();
      await saveScreenshot("selected");
      await pressControl(t("reschedule:form.send"));
      await page.getByText(t("reschedule:actions.withdrawReschedule")).scrollIntoViewIfNeeded();
      await saveScreenshot("requested");
      await pressControl(t("reschedule:actions.withdrawReschedule"));
      await page.getByText(t("bookings:detail.equipment")).scrollIntoViewIfNeeded();
      await saveScreenshot("collapsed");
      await pressControl(t("bookings:timeline.title"));
      await page.getByText(t("bookings:detail.equipment")).scrollIntoViewIfNeeded();
      await saveScreenshot("timeline");
    },
  },
  {
    name: "reschedule-owner",
    login: "owner",
    async run({ page, t, pressControl, saveScreenshot }) {
      await pressControl(new RegExp(`^${t("tabs.bookings")}`), "tab");
      await page.getByText(t("reschedule:request.title")).scrollIntoViewIfNeeded();
      await saveScreenshot("requests");
    },
  },
];
