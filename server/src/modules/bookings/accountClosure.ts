import { ACTIVE_BOOKING_STATUSES } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { TransactionDependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import { toLocalDate } from "../../time/timeZones";
import { selectNickname } from "../offices/nickname";
import { saveRefundContact } from "../payments/personalData";
import { applyTransition } from "./applyTransition";
import { applyDueDeadlines } from "./bookingLock";
import type { BookingRow } from "./bookingRows";

/** `officeNickname` is null unless the user owns the office. */
type ActiveBooking = BookingRow & { officeNickname: string | null };

export function listActiveBookings(
  transaction: Transaction,
  userId: string,
): Promise<ActiveBooking[]> {
  return transaction
    .selectFrom("bookings")
    .selectAll()
    .select(({ ref }) => selectNickname(ref("bookings.officeId"), userId).as("officeNickname"))
    .where((builder) => builder.or({ dentistId: userId, ownerId: userId }))
    .where("status", "in", ACTIVE_BOOKING_STATUSES)
    .orderBy("startsAt")
    .execute();
}

export async function lockOfficesOfUser(transaction: Transaction, userId: string): Promise<void> {
  const officeIds = transaction
    .selectFrom("bookings")
    .select("officeId as id")
    .where("dentistId", "=", userId)
    .union(transaction.selectFrom("offices").select("id").where("ownerId", "=", userId));
  await transaction
    .selectFrom("offices")
    .select("id")
    .where("id", "in", officeIds)
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
}

function createConfirmedBookingsError(
  userId: string,
  confirmedBookings: ActiveBooking[],
): ProblemError {
  return new ProblemError(
    "has_confirmed_bookings",
    `The user has ${confirmedBookings.length} confirmed future bookings`,
    {
      bookings: confirmedBookings.map((booking) => ({
        id: booking.id,
        role: booking.dentistId === userId ? "dentist" : "advertiser",
        officeTitle: booking.officeNickname ?? booking.officeTitle,
        date: toLocalDate(booking.startsAt, booking.timeZone),
      })),
    },
  );
}

/**
 * Throws `has_confirmed_bookings` if a confirmed booking of `user` has a future `endsAt`, and
 * otherwise releases holds and refunds open requests. The caller holds the user lock.
 */
export async function closeBookingsOfUser(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  user: { id: string; email: string },
): Promise<void> {
  await lockOfficesOfUser(transaction, user.id);
  const activeBookings = await listActiveBookings(transaction, user.id);
  const confirmedBookings = activeBookings.filter(
    ({ status, endsAt }) => status === "confirmed" && endsAt > dependencies.clock.now(),
  );
  if (confirmedBookings.length > 0) throw createConfirmedBookingsError(user.id, confirmedBookings);

  const dentistIdByPaymentId = new Map(
    activeBookings.map((booking) => [booking.paymentId, booking.dentistId]),
  );
  for (const [paymentId, dentistId] of dentistIdByPaymentId) {
    const event = dentistId === user.id ? "dentist_cancelled" : "owner_account_deleted";
    const bookings = await applyDueDeadlines(dependencies, transaction, paymentId);
    for (const status of ["pending_payment", "requested"] as const) {
      await applyTransition(
        dependencies,
        transaction,
        bookings.filter((booking) => booking.status === status),
        event,
      );
    }
  }

  await saveRefundContact(transaction, user);
}
