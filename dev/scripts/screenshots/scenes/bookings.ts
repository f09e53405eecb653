import { addDays, endpoints, type Role } from "@meumocho/contracts";

import { callEndpoint } from "../../../server/seed/seedClient";
import type { Scene, SceneContext } from "../scene";
import {
  createConfirmedBooking,
  createConfirmedSeries,
  createLimitBookings,
  createParties,
  openBookingsTab,
  openItem,
  pauseOffice,
} from "./bookingsFixture";

async function openLimitBookings(context: SceneContext, role: Role): Promise<void> {
  await openBookingsTab(context, (await createLimitBookings(context.apiUrl))[role]);
}

/** Opens Bookings with three confirmed fortnightly dates. Returns the office's id. */
async function openFortnightlySeries(context: SceneContext): Promise<string> {
  const parties = await createParties(context.apiUrl);
  const { logins, owner, office, firstDate } = parties;
  await createConfirmedSeries(parties, [0, 14, 28]);
  const days = [2, 3, 56].map((dayCount) => ({
    date: addDays(firstDate, dayCount),
    periods: ["afternoon" as const],
  }));
  await callEndpoint(owner, endpoints.replaceBlocks, { params: office, body: { days } });
  await openBookingsTab(context, logins.dentist);
  return office.id;
}

export const bookingScenes: Scene[] = [
  {
    name: "bookings-dentist",
    login: "dentist",
    async run(context) {
      const { page, t, pressControl, saveScreenshot } = context;
      await pressControl(t("tabs.bookings"), "tab");
      await saveScreenshot("upcoming");
      await openItem(context, t("bookingStatuses.confirmed"));
      await saveScreenshot("confirmed");
      await pressControl(t("bookings:cancel.action.booking"));
      await saveScreenshot("cancel");
      await pressControl(t("bookings:cancel.dismiss"));
      await saveScreenshot("timeline", page.getByText(t("bookings:detail.equipment")));
      await pressControl(t("actions.back"));
      await pressControl(t("bookings:series.open", { dateCount: 4 }));
      await saveScreenshot("series");
      await pressControl(t("actions.back"));
      await pressControl(t("bookings:segments.past"), "tab");
      await saveScreenshot("past");
      await openItem(context, t("bookings:hints.review"));
      await saveScreenshot("review");
      await pressControl(t("actions.back"));
      await page.context().setOffline(true);
      await openItem(context, t("bookingStatuses.declined"));
      await saveScreenshot("declined-offline");
    },
  },
  {
    name: "bookings-advertiser",
    login: "owner",
    async run(context) {
      const { t, pressControl, saveScreenshot } = context;
      await pressControl(new RegExp(`^${t("tabs.bookings")}`), "tab");
      await saveScreenshot("requests");
      await pressControl(t("bookings:request.answerByDate"));
      await saveScreenshot("series");
      await pressControl(t("bookings:decline.action.series"));
      await saveScreenshot("decline");
      await pressControl(t("common:actions.notNow"));
      await pressControl(t("actions.back"));
      await pressControl(t("bookings:segments.past"), "tab");
      await saveScreenshot("past");
      await openItem(context, t("bookingStatuses.cancelled"));
      await saveScreenshot("cancelled");
    },
  },
  {
    name: "bookings-renewal",
    async run(context) {
      const { page, t, pressControl, saveScreenshot } = context;
      const officeId = await openFortnightlySeries(context);
      await saveScreenshot("list");
      await pressControl(t("bookings:series.renew"));
      await page.getByText(t("checkout:taken.skipped")).waitFor();
      await saveScreenshot("renewal");
      await page.goto(`/offices/${officeId}`);
      await saveScreenshot("calendar", page.getByText(t("office:availability.marks.partlyBooked")));
      await page.goto("/dentist/bookings");
      await pressControl(t("bookings:series.open", { dateCount: 3 }));
      await pressControl(t("bookings:cancel.action.remaining"));
      await saveScreenshot("cancel");
      await pressControl(t("bookings:cancel.confirm"));
      await page.getByText(t("bookings:series.cancelled", { count: 3 })).waitFor();
      await saveScreenshot("cancelled");
    },
  },
  {
    name: "bookings-limits-dentist",
    async run(context) {
      const { t, pressControl, saveScreenshot } = context;
      await openLimitBookings(context, "dentist");
      await saveScreenshot("upcoming");
      await openItem(context, t("bookings:resumePayment"));
      await saveScreenshot("unpaid");
      await pressControl(t("actions.back"));
      await openItem(context, t("bookingStatuses.confirmed"));
      await saveScreenshot("confirmed");
      await pressControl(t("bookings:slots.showAll", { slotCount: 30 }));
      await saveScreenshot("slots");
    },
  },
  {
    name: "bookings-snackbar",
    async run(context) {
      await openLimitBookings(context, "advertiser");
      await context.pressControl(context.t("bookings:accept.action.booking"));
      await context.saveScreenshot("accepted");
    },
  },
  {
    name: "bookings-limits-advertiser",
    async run(context) {
      const { t, pressControl, saveScreenshot } = context;
      await openLimitBookings(context, "advertiser");
      await saveScreenshot("requests");
      await openItem(context, "CRO");
      await saveScreenshot("request");
      await pressControl(t("bookings:accept.action.booking"));
      await saveScreenshot("confirmed");
    },
  },
  {
    name: "bookings-overlap",
    async run(context) {
      const { apiUrl, page, t, pressControl, saveScreenshot } = context;
      const parties = await createParties(apiUrl);
      const otherParties = await createParties(apiUrl);
      await openBookingsTab(context, parties.logins.dentist);
      await saveScreenshot("empty");
      await createConfirmedBooking(parties, [7]);
      const date = addDays(parties.firstDate, 7);
      await page.goto(`/offices/${otherParties.office.id}?date=${date}&period=afternoon`);
      await page.getByText(t("office:bar.feeIncluded")).waitFor();
      await pressControl(t("office:bar.book"));
      await saveScreenshot("checkout", page.getByText(t("checkout:overlap.title")));
      await Promise.all([parties, otherParties].map(pauseOffice));
    },
  },
];
