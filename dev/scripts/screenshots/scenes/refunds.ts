import { addDays, endpoints, type Booking, type CheckoutRequest } from "@meumocho/contracts";

import { getCyclicItem } from "../../../server/seed/cyclicItem";
import { callEndpoint, sendRequest } from "../../../server/seed/seedClient";
import type { Scene } from "../scene";
import {
  createParties,
  openBookingsTab,
  openItem,
  pauseOffice,
  type Logins,
} from "./bookingsFixture";

const ONE_DATE = { ownerCents: 20_000, platformCents: 2_000 };

/** A series with an unassigned refund and a refund on hold, and a reversed chargeback. */
async function createRefundedBookings(apiUrl: string): Promise<Logins> {
  const parties = await createParties(apiUrl);
  const { logins, dentist, owner, office, firstDate } = parties;
  const buildCheckout = (dayOffsets: number[]): CheckoutRequest => ({
    officeId: office.id,
    slots: dayOffsets.map((offset) => ({ date: addDays(firstDate, offset), period: "afternoon" })),
    method: "card",
  });
  const callProvider = (booking: Booking, action: string, body?: object): Promise<unknown> =>
    sendRequest(dentist, "post", `/dev/payments/${booking.paymentIntentId}/${action}`, body);

  const series = await callEndpoint(dentist, endpoints.createBookingSeries, {
    body: buildCheckout([7, 14, 21]),
  });
  const secondDate = getCyclicItem(series.bookings, 1);
  await callProvider(secondDate, "succeed");
  await callEndpoint(owner, endpoints.acceptBookingSeries, { params: series });
  await callProvider(secondDate, "refund", ONE_DATE);
  await callEndpoint(owner, endpoints.cancelBooking, { params: secondDate, body: {} });

  const booking = await callEndpoint(dentist, endpoints.createBooking, {
    body: buildCheckout([30]),
  });
  await callProvider(booking, "succeed");
  await callEndpoint(owner, endpoints.acceptBooking, { params: booking });
  await callProvider(booking, "refund", { ownerCents: 5_000, platformCents: 0 });
  await callProvider(booking, "refund", {
    ownerCents: 15_000,
    platformCents: 2_000,
    isChargeback: true,
  });
  await callProvider(booking, "reverse-refund");

  await pauseOffice(parties);
  return logins;
}

export const refundScenes: Scene[] = [
  {
    name: "refunds-dentist",
    async run(context) {
      const { apiUrl, t, pressControl, saveScreenshot } = context;
      await openBookingsTab(context, (await createRefundedBookings(apiUrl)).dentist);
      await pressControl(t("bookings:series.open", { dateCount: 3 }));
      await saveScreenshot("series");
      await openItem(context, t("bookingStatuses.cancelled"));
      await saveScreenshot("on-hold");
      await pressControl(t("actions.back"));
      await openItem(context, t("bookingStatuses.confirmed"));
      await pressControl(t("bookings:cancel.action.date"));
      await saveScreenshot("cancel");
    },
  },
  {
    name: "refunds-owner",
    async run(context) {
      const { apiUrl, page, t, pressControl, saveScreenshot } = context;
      await openBookingsTab(context, (await createRefundedBookings(apiUrl)).advertiser);
      await pressControl(t("earnings:title"));
      await saveScreenshot("earnings", page.getByText(t("earnings:rows.unassignedDate")));
      await openItem(context, t("earnings:rows.chargeback_reversal", { date: "" }));
      await saveScreenshot("chargeback");
      await saveScreenshot("timeline", page.getByText(t("bookings:detail.equipment")));
    },
  },
];
