// Updates the bookings of a suspended office or user.
import { ACTIVE_BOOKING_STATUSES, type NotificationType } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { TransactionDependencies } from "../../dependencies";
import { groupBy } from "../../groupBy";
import { createBookingNotification } from "../notifications/createBookingNotification";
import { listActiveBookings, lockOfficesOfUser } from "./accountClosure";
import { applyTransition } from "./applyTransition";
import { applyDueDeadlines } from "./bookingLock";
import { getBookingRow, updateBookings, type BookingRow } from "./bookingRows";
import { refundFutureSlots } from "./discretionaryRefunds";

function groupByPayment(bookings: BookingRow[]): Map<string, [BookingRow, ...BookingRow[]]> {
  return groupBy(bookings, ({ paymentId }) => paymentId);
}

/** Returns the amount that the dentists are owed as a result. */
async function cancelAsOperator(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  bookings: BookingRow[],
): Promise<number> {
  let totalRefundCents = 0;
  for (const group of groupBy(bookings, ({ paymentId, status }) => paymentId + status).values()) {
    const { refundCents } = await applyTransition(
      dependencies,
      transaction,
      group,
      "operator_cancelled",
    );
    totalRefundCents += refundCents;
  }
  return totalRefundCents;
}

/** Ends a booking whose owner keeps the slots that have started. Returns the refunded amount. */
async function terminateBooking(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  booking: BookingRow,
): Promise<number> {
  const { amountCents } = await refundFutureSlots(transaction, booking, dependencies.clock.now());
  const { refundCents } = await applyTransition(
    dependencies,
    transaction,
    [await getBookingRow(transaction, booking.id)],
    "operator_terminated",
  );
  return amountCents + refundCents;
}

/** Cancels the user's active bookings in both roles. The caller holds the user lock. */
export async function cancelBookingsOfUser(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  userId: string,
): Promise<{ bookings: BookingRow[]; refundCents: number }> {
  await lockOfficesOfUser(transaction, userId);
  for (const paymentId of groupByPayment(await listActiveBookings(transaction, userId)).keys()) {
    await applyDueDeadlines(dependencies, transaction, paymentId);
  }
  const bookings = await listActiveBookings(transaction, userId);
  const startedBookings = bookings.filter(
    ({ dentistId, status, startsAt }) =>
      dentistId === userId && status === "confirmed" && startsAt <= dependencies.clock.now(),
  );
  const otherBookings = bookings.filter((booking) => !startedBookings.includes(booking));
  let refundCents = await cancelAsOperator(dependencies, transaction, otherBookings);
  for (const booking of startedBookings) {
    refundCents += await terminateBooking(dependencies, transaction, booking);
  }
  return { bookings, refundCents };
}

function listOfficeBookings(transaction: Transaction, officeId: string): Promise<BookingRow[]> {
  return transaction
    .selectFrom("bookings")
    .selectAll()
    .where("officeId", "=", officeId)
    .where("status", "in", ACTIVE_BOOKING_STATUSES)
    .execute();
}

/** Sends one notification per payment. */
async function notifyDentists(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  bookings: BookingRow[],
  type: NotificationType,
): Promise<void> {
  for (const group of groupByPayment(bookings).values()) {
    await createBookingNotification(dependencies, transaction, {
      type,
      userId: group[0].dentistId,
      bookingIds: group.map(({ id }) => id),
    });
  }
}

/**
 * Cancels the office's unpaid bookings, and sets `isOfficeSuspended` on its paid, active ones. The
 * caller holds the office lock.
 */
export async function suspendOfficeBookings(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  officeId: string,
): Promise<{ paidCount: number; unpaidCount: number }> {
  const bookings = await listOfficeBookings(transaction, officeId);
  const unpaidBookings = bookings.filter(({ status }) => status === "pending_payment");
  const paidBookings = bookings.filter(({ status }) => status !== "pending_payment");
  const unmarkedBookings = paidBookings.filter(({ isOfficeSuspended }) => !isOfficeSuspended);

  await cancelAsOperator(dependencies, transaction, unpaidBookings);
  await updateBookings(transaction, unmarkedBookings, { isOfficeSuspended: true });
  await notifyDentists(dependencies, transaction, unmarkedBookings, "booked_office_suspended");
  return { paidCount: paidBookings.length, unpaidCount: unpaidBookings.length };
}

/** A booking that ended during the suspension keeps `isOfficeSuspended`. The caller holds the office lock. */
export async function reinstateOfficeBookings(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  officeId: string,
): Promise<void> {
  const bookings = await listOfficeBookings(transaction, officeId);
  await updateBookings(transaction, bookings, { isOfficeSuspended: false });
  await notifyDentists(dependencies, transaction, bookings, "booked_office_reinstated");
}
