import { endpoints } from "@meumocho/contracts";

import { getCyclicItem } from "../../../server/seed/cyclicItem";
import { callEndpoint } from "../../../server/seed/seedClient";
import type { Scene } from "../scene";
import {
  createConfirmedBooking,
  createConfirmedSeries,
  createParties,
  openBookingsTab,
  openItem,
  pauseOffice,
  rescheduleBooking,
} from "./bookingsFixture";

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
      await saveScreenshot("requested", page.getByText(t("reschedule:actions.withdrawReschedule")));
      await pressControl(t("reschedule:actions.withdrawReschedule"));
      await saveScreenshot("collapsed", page.getByText(t("bookings:detail.equipment")));
      await pressControl(t("bookings:timeline.title"));
      await saveScreenshot("timeline", page.getByText(t("bookings:detail.equipment")));
    },
  },
  {
    name: "reschedule-owner",
    login: "owner",
    async run({ page, t, pressControl, saveScreenshot }) {
      await pressControl(new RegExp(`^${t("tabs.bookings")}`), "tab");
      await saveScreenshot("requests", page.getByText(t("reschedule:request.title")));
    },
  },
  {
    name: "reschedule-overlap",
    async run(context) {
      const { apiUrl, page, t, pressControl, saveScreenshot } = context;
      const parties = await createParties(apiUrl);
      const otherParties = await createParties(apiUrl);
      const booking = await createConfirmedBooking(parties, [7]);
      const slots = booking.slots.map(({ date }) => ({ date, period: "morning" as const }));
      await callEndpoint(parties.dentist, endpoints.createBooking, {
        body: { officeId: otherParties.office.id, slots, method: "pix" },
      });
      await openBookingsTab(context, parties.logins.dentist);
      await openItem(context, t("bookingStatuses.confirmed"));
      await pressControl(t("reschedule:title"));
      await page.getByRole("checkbox", { name: t("periods.morning") }).click();
      await saveScreenshot("warning", page.getByText(t("checkout:overlap.title")).first());
      await Promise.all([parties, otherParties].map(pauseOffice));
    },
  },
  {
    name: "reschedule-series",
    async run(context) {
      const { apiUrl, t, pressControl, saveScreenshot } = context;
      const parties = await createParties(apiUrl);
      const { bookings } = await createConfirmedSeries(parties, [7, 14, 21]);
      await rescheduleBooking(parties, getCyclicItem(bookings, 0), 8);
      await openBookingsTab(context, parties.logins.dentist);
      await saveScreenshot("list");
      await pressControl(t("bookings:series.open", { dateCount: 3 }));
      await saveScreenshot("dates");
      await pauseOffice(parties);
    },
  },
  {
    name: "reschedule-during-cancellation",
    async run(context) {
      const { apiUrl, t, pressControl, saveScreenshot } = context;
      const parties = await createParties(apiUrl);
      const booking = await createConfirmedBooking(parties, [7]);
      await openBookingsTab(context, parties.logins.dentist);
      await openItem(context, t("bookingStatuses.confirmed"));
      await pressControl(t("bookings:cancel.action.booking"));
      await rescheduleBooking(parties, booking, 8);
      await pressControl(t("bookings:cancel.confirm"));
      await saveScreenshot("refused");
      await pauseOffice(parties);
    },
  },
  {
    name: "reschedule-calendar",
    async run(context) {
      const { apiUrl, page, t, pressControl, saveScreenshot } = context;
      const parties = await createParties(apiUrl);
      const booking = await createConfirmedBooking(parties, [7]);
      await openBookingsTab(context, parties.logins.dentist);
      await openItem(context, t("bookingStatuses.confirmed"));
      await pressControl(t("bookings:calendar.action"));
      await pressControl(t("bookings:calendar.action"));
      await saveScreenshot("repeat-export");
      await pressControl(t("actions.cancel"));

      await pressControl(t("reschedule:title"));
      // Four months exceed `PIX_REFUND_WINDOW_DAYS`.
      for (let index = 0; index < 4; index++) await pressControl(t("actions.nextMonth"));
      await pressControl(/\b10\b.*\d{4}$/);
      await saveScreenshot("pix-warning");
      await pressControl(t("reschedule:form.send"));
      await page.getByText(t("reschedule:actions.withdrawReschedule")).waitFor();
      await callEndpoint(parties.owner, endpoints.acceptReschedule, { params: booking, body: {} });
      await page.reload();
      await saveScreenshot("update-prompt", page.getByText(t("reschedule:calendar.title")));
      await pauseOffice(parties);
    },
  },
];
