import { sendRequest } from "../../../server/seed/seedClient";
import type { Scene } from "../scene";
import {
  createConfirmedBooking,
  createParties,
  openBookingsTab,
  openItem,
  pauseOffice,
  type Logins,
} from "./bookingsFixture";

/** A confirmed booking of six dates, at a paused office. */
async function createSixDateBooking(apiUrl: string): ReturnType<typeof createParties> {
  const parties = await createParties(apiUrl);
  await createConfirmedBooking(parties, [7, 8, 9, 14, 15, 16]);
  await pauseOffice(parties);
  return parties;
}

async function createSuspendedBooking(apiUrl: string): Promise<Logins> {
  const { logins, dentist, office } = await createSixDateBooking(apiUrl);
  const commandLine = ["suspend-office", office.id];
  await sendRequest(dentist, "post", "/dev/operator-commands", { commandLine });
  return logins;
}

export const remedyScenes: Scene[] = [
  {
    name: "remedies-dentist",
    async run(context) {
      const { apiUrl, t, pressControl, saveScreenshot } = context;
      await openBookingsTab(context, (await createSuspendedBooking(apiUrl)).dentist);
      await saveScreenshot("list");
      await openItem(context, t("bookingStatuses.confirmed"));
      await pressControl(t("remedies:report.action"));
      await pressControl(t("remedies:report.reasons.no_access"), "radio");
      await saveScreenshot("report");
      await pressControl(t("remedies:report.submit"));
      await saveScreenshot("sent");
      await saveScreenshot(
        "suspended-office",
        context.page.getByText(t("bookings:status.office_suspended.title")),
      );
    },
  },
  {
    name: "remedies-agenda",
    async run(context) {
      const { apiUrl, t, pressControl, saveScreenshot } = context;
      await openBookingsTab(context, (await createSuspendedBooking(apiUrl)).advertiser);
      await pressControl(t("tabs.calendar"), "tab");
      await pressControl(t("calendar:modes.day"), "tab");
      await saveScreenshot("suspended-office");
    },
  },
  {
    name: "remedies-owner",
    async run(context) {
      const { apiUrl, page, t, pressControl, saveScreenshot } = context;
      await openBookingsTab(context, (await createSixDateBooking(apiUrl)).logins.advertiser);
      await page.getByText(t("bookings:segments.confirmed"), { exact: true }).click();
      await openItem(context, t("bookingStatuses.confirmed"));
      await saveScreenshot("actions", page.getByText(t("remedies:refund.action")));
      await pressControl(t("remedies:refund.action"));
      await page
        .getByRole("button", { name: /· R\$\s?200$/ })
        .first()
        .click();
      await saveScreenshot("refund");
    },
  },
];
