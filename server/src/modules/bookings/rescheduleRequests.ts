// Every write to a booking's reschedule request. The caller holds the office lock.
import {
  RESPONSE_WINDOW_HOURS,
  ROLES,
  type BookingEventType,
  type NotificationType,
  type Role,
  type Slot,
} from "@meumocho/contracts";

import type { Database, Transaction } from "../../db/database";
import { toJsonb } from "../../db/json";
import type { TransactionDependencies } from "../../dependencies";
import { HOUR_MS } from "../../time/durations";
import { holdRescheduleSlots, releaseRescheduleHolds } from "../availability/occupancies";
import { getSlotTimes } from "../availability/slotTimes";
import { createBookingNotification } from "../notifications/createBookingNotification";
import { filterByBooking, isOwedOrSent } from "../refunds/balances";
import { listRefundRows } from "../refunds/refundRows";
import { isTrusted } from "../trustedDentists/trustedDentists";
import {
  assertOfficeNotSuspended,
  insertBookingEvents,
  listBookingSlots,
  NO_RESCHEDULE_REQUEST,
  updateBookings,
  type BookingRow,
  type ReschedulingBookingRow,
} from "./bookingRows";
import { moveBooking } from "./moveBooking";
import { getBookingRefundDeadline } from "./refundRules";

type RescheduleEvent = Extract<BookingEventType, `reschedule_${string}`>;
export type RescheduleOutcome = Exclude<RescheduleEvent, "reschedule_requested">;

const NOTIFICATIONS: Record<RescheduleEvent, Partial<Record<Role, NotificationType>>> = {
  reschedule_requested: { advertiser: "reschedule_requested" },
  reschedule_withdrawn: { advertiser: "reschedule_withdrawn" },
  reschedule_accepted: { dentist: "reschedule_accepted" },
  reschedule_auto_accepted: {
    dentist: "reschedule_accepted",
    advertiser: "reschedule_auto_accepted",
  },
  reschedule_declined: { dentist: "reschedule_declined" },
  reschedule_timed_out: { dentist: "reschedule_timed_out", advertiser: "reschedule_missed" },
};

/** Reads the booking's current slots as the old ones, so call it before `moveBooking`. */
async function recordRescheduleEvent(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  booking: ReschedulingBookingRow,
  event: RescheduleEvent,
  { shouldNotify } = { shouldNotify: true },
): Promise<void> {
  const bookedSlots = await listBookingSlots(transaction, booking.id);
  const oldSlots = bookedSlots.map(({ date, period }) => ({ date, period }));
  const newSlots = booking.rescheduleSlots;
  await insertBookingEvents(transaction, [
    {
      bookingId: booking.id,
      type: event,
      slotChange: { oldSlots, newSlots },
      createdAt: dependencies.clock.now(),
    },
  ]);

  for (const role of ROLES) {
    const type = NOTIFICATIONS[event][role];
    if (!type || !shouldNotify) continue;
    await createBookingNotification(dependencies, transaction, {
      type,
      userId: role === "dentist" ? booking.dentistId : booking.ownerId,
      bookingIds: [booking.id],
      newSlots,
      deadlineAt: booking.rescheduleExpiresAt,
    });
  }
}

/** True if a request made at `now` is accepted at once, unless its slots cost more than was paid. */
export async function canRescheduleImmediately(
  db: Database,
  booking: BookingRow,
  now: Date,
): Promise<boolean> {
  if (now >= getBookingRefundDeadline(booking) || !(await isTrusted(db, booking))) return false;
  // After a refund, `subtotalCents` is more than the owner keeps for the new slots.
  const paymentRefunds = await listRefundRows(db, booking.paymentId);
  return !filterByBooking(paymentRefunds, booking).some(isOwedOrSent);
}

/** `slots` are in chronological order, and the caller has checked that they are available. */
export async function openRescheduleRequest(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  booking: BookingRow,
  { slots, subtotalCents }: { slots: Slot[]; subtotalCents: number },
): Promise<void> {
  const now = dependencies.clock.now();
  const expiresAtMs = Math.min(
    now.getTime() + RESPONSE_WINDOW_HOURS * HOUR_MS,
    booking.startsAt.getTime(),
    ...slots.map((slot) => getSlotTimes(slot, booking.timeZone).startsAt.getTime()),
  );
  const request = {
    rescheduleSlots: slots,
    rescheduleSubtotalCents: subtotalCents,
    rescheduleRequestedAt: now,
    rescheduleExpiresAt: new Date(expiresAtMs),
  };

  const isAutoAccepted =
    subtotalCents <= booking.subtotalCents &&
    (await canRescheduleImmediately(transaction, booking, now));

  await holdRescheduleSlots(transaction, booking.officeId, booking.id, slots);
  await updateBookings(transaction, [booking], { ...request, rescheduleSlots: toJsonb(slots) });
  const updatedBooking = { ...booking, ...request };
  await recordRescheduleEvent(dependencies, transaction, updatedBooking, "reschedule_requested", {
    shouldNotify: !isAutoAccepted,
  });
  if (isAutoAccepted) {
    await closeRescheduleRequest(
      dependencies,
      transaction,
      updatedBooking,
      "reschedule_auto_accepted",
    );
  }
}

export async function closeRescheduleRequest(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  booking: ReschedulingBookingRow,
  outcome: RescheduleOutcome,
): Promise<void> {
  if (outcome === "reschedule_accepted") assertOfficeNotSuspended(booking);
  await recordRescheduleEvent(dependencies, transaction, booking, outcome);
  await updateBookings(transaction, [booking], NO_RESCHEDULE_REQUEST);
  if (outcome === "reschedule_accepted" || outcome === "reschedule_auto_accepted") {
    await moveBooking(transaction, booking, dependencies.clock.now());
  } else {
    await releaseRescheduleHolds(transaction, booking.id);
  }
}
