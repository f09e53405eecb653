import { randomUUID } from "node:crypto";

import {
  calculatePriceBreakdown,
  getBasePeriods,
  HOLD_MINUTES,
  type CheckoutRequest,
} from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import { addMilliseconds, MINUTE_MS, SECOND_MS } from "../../time/durations";
import type { PaymentRow } from "../payments/paymentRows";
import { buildBookingReturnUrl } from "../payments/returnPage";
import type { BookableOffice } from "./bookableOffice";
import type { CheckoutPlan } from "./checkoutPlan";

/** Longer than the provider timeout, so that polling does not overlap the request's own call. */
const FIRST_POLL_DELAY_MS = 15 * SECOND_MS;

export interface Checkout extends CheckoutRequest {
  dentistId: string;
  isSeries: boolean;
  idempotencyKey: string | undefined;
  origin: string;
}

interface NewCheckout {
  checkout: Checkout;
  requestHash: string;
  office: BookableOffice;
  plan: CheckoutPlan;
  now: Date;
}

/** One statement for all five tables, because the office lock is held meanwhile. */
export function insertCheckout(
  transaction: Transaction,
  { checkout, requestHash, office, plan, now }: NewCheckout,
): Promise<PaymentRow> {
  const { dentistId, idempotencyKey, isSeries, method, officeId } = checkout;
  const paymentId = randomUUID();
  const firstBookingId = randomUUID();
  const bookings = plan.slotGroups.map((slots, index) => ({
    id: index === 0 ? firstBookingId : randomUUID(),
    slots,
  }));

  const bookingRows = bookings.map(({ id, slots }, index) => ({
    id,
    paymentId,
    officeId,
    dentistId,
    ownerId: office.ownerId,
    position: index + 1,
    ...calculatePriceBreakdown(slots),
    startsAt: new Date(Math.min(...slots.map((slot) => slot.startsAt.getTime()))),
    endsAt: new Date(Math.max(...slots.map((slot) => slot.endsAt.getTime()))),
    createdAt: now,
    ...office.snapshot,
  }));
  const slotRows = bookings.flatMap(({ id, slots }) =>
    slots.map((slot) => ({ bookingId: id, ...slot })),
  );
  const occupancyRows = slotRows.flatMap(({ bookingId, date, period }) =>
    getBasePeriods(period).map((basePeriod) => ({ officeId, date, period: basePeriod, bookingId })),
  );
  const eventRows = bookings.map(({ id }) => ({
    bookingId: id,
    type: "created" as const,
    createdAt: now,
  }));

  return transaction
    .with("newBookings", (db) => db.insertInto("bookings").values(bookingRows))
    .with("newSlots", (db) => db.insertInto("bookingSlots").values(slotRows))
    .with("newOccupancies", (db) => db.insertInto("slotOccupancies").values(occupancyRows))
    .with("newEvents", (db) => db.insertInto("bookingEvents").values(eventRows))
    .insertInto("payments")
    .values({
      id: paymentId,
      officeId,
      dentistId,
      isSeries,
      bookingCount: bookings.length,
      method,
      payoutAccountId: office.payoutAccountId,
      ownerCents: plan.subtotalCents,
      platformCents: plan.feeCents,
      idempotencyKey,
      requestHash,
      returnUrl: buildBookingReturnUrl(checkout.origin, firstBookingId),
      createdAt: now,
      expiresAt: addMilliseconds(now, HOLD_MINUTES[method] * MINUTE_MS),
      nextPollAt: addMilliseconds(now, FIRST_POLL_DELAY_MS),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
