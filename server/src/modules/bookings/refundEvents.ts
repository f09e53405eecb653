import type { BookingEventType, NotificationType } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { TransactionDependencies } from "../../dependencies";
import { createBookingNotification } from "../notifications/createBookingNotification";
import { getSplitTotal, sumSplits } from "../payments/splits";
import { getItemStatus, isExternal, sumRefundCents } from "../refunds/balances";
import type { RefundRow } from "../refunds/refundRows";
import type { RefundChange } from "./bookingRefunds";
import { insertBookingEvents, type BookingRow } from "./bookingRows";

interface RefundEvent {
  type: BookingEventType;
  /** The owner is notified only of external and operator refunds that take from their share. */
  notify: { dentist: NotificationType; owner?: NotificationType };
}

const REFUND_EVENTS: RefundEvent[] = [
  { type: "refund_reversed", notify: { dentist: "refund_reversed", owner: "payout_restored" } },
  {
    type: "chargeback_reversed",
    notify: { dentist: "chargeback_reversed", owner: "payout_restored" },
  },
  { type: "refund_succeeded", notify: { dentist: "refund_succeeded", owner: "payout_refunded" } },
  {
    type: "chargeback_received",
    notify: { dentist: "chargeback_received", owner: "payout_charged_back" },
  },
  { type: "refund_settled_manually", notify: { dentist: "refund_succeeded" } },
  { type: "refund_failed", notify: { dentist: "refund_needs_attention" } },
  { type: "refund_on_hold", notify: { dentist: "refund_on_hold" } },
];

/** The event that led to the refund's current status. Null for a status that is not announced. */
function getEventType(refund: RefundRow, paymentRefunds: RefundRow[]): BookingEventType | null {
  const isChargeback = refund.cause === "chargeback";
  switch (getItemStatus(refund, paymentRefunds)) {
    case "on_hold":
      return "refund_on_hold";
    case "manual_action_required":
      return "refund_failed";
    case "succeeded":
      if (refund.isSettledManually) return "refund_settled_manually";
      return isChargeback ? "chargeback_received" : "refund_succeeded";
    case "reversed":
      return isChargeback ? "chargeback_reversed" : "refund_reversed";
    default:
      return null;
  }
}

/** The parts of an external refund have different ids and the same `providerRefundId`. */
function getRefundKey({ id, providerRefundId }: RefundRow): string {
  return providerRefundId ?? id;
}

function listRefundsWithNewEvent(
  { previousRefunds, refunds }: RefundChange,
  type: BookingEventType,
): RefundRow[] {
  const previousKeys = previousRefunds
    .filter((refund) => getEventType(refund, previousRefunds) === type)
    .map(getRefundKey);
  return refunds
    .filter((refund) => getEventType(refund, refunds) === type)
    .filter((refund) => !previousKeys.includes(getRefundKey(refund)));
}

/** An unassigned refund concerns every booking of its payment. */
function listBookingIds(bookings: BookingRow[], refunds: RefundRow[]): string[] {
  return bookings
    .map(({ id }) => id)
    .filter((id) => refunds.some(({ bookingId }) => bookingId === id || bookingId === null));
}

/** Adds each new refund outcome to its booking's timeline, with one notification per type and party. */
export async function recordRefundEvents(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  change: RefundChange,
  operatorNote?: string,
): Promise<void> {
  const { bookings } = change;
  const [firstBooking] = bookings;
  if (!firstBooking) return;
  const createdAt = dependencies.clock.now();

  for (const { type, notify } of REFUND_EVENTS) {
    const refunds = listRefundsWithNewEvent(change, type);
    if (refunds.length === 0) continue;

    const events = refunds.flatMap(({ bookingId, ...split }) =>
      bookingId
        ? [{ bookingId, type, amountCents: getSplitTotal(split), operatorNote, createdAt }]
        : [],
    );
    await insertBookingEvents(transaction, events);
    await createBookingNotification(dependencies, transaction, {
      type: notify.dentist,
      userId: firstBooking.dentistId,
      bookingIds: listBookingIds(bookings, refunds),
      amountCents: sumRefundCents(refunds),
    });

    const ownerRefunds = refunds
      .filter((refund) => isExternal(refund) || refund.cause === "operator")
      .filter(({ ownerCents }) => ownerCents > 0);
    if (!notify.owner || ownerRefunds.length === 0) continue;
    await createBookingNotification(dependencies, transaction, {
      type: notify.owner,
      userId: firstBooking.ownerId,
      bookingIds: listBookingIds(bookings, ownerRefunds),
      amountCents: sumSplits(ownerRefunds).ownerCents,
    });
  }
}
