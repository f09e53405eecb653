// Refunds that the owner or the operator decides on, and that no status transition grants.
import { MAX_OWNER_REFUNDS, sumCents } from "@meumocho/contracts";
import type { Insertable } from "kysely";

import type { Transaction } from "../../db/database";
import type { BookingEvents } from "../../db/schema";
import type { Dependencies, TransactionDependencies } from "../../dependencies";
import { findPreviousResult, identifyRequest } from "../../http/idempotency";
import { ProblemError } from "../../http/problem";
import { schedulePaymentPoll } from "../payments/paymentRows";
import { getSplitTotal } from "../payments/splits";
import {
  filterByBooking,
  getRemainingSplit,
  isExternal,
  isOwedOrSent,
  isSent,
  isUnassigned,
  sumRefundCents,
} from "../refunds/balances";
import { listRefundRows, type RefundRow } from "../refunds/refundRows";
import { lockOwnBooking, lockPaymentBookings } from "./bookingLock";
import { balanceRefunds } from "./bookingRefunds";
import {
  countBookingEvents,
  getBookingRow,
  insertBookingEvents,
  updateBookings,
  type BookingRow,
} from "./bookingRows";

interface RefundRequest {
  cause: "owner" | "operator";
  /** Defaults to all that `cause` can refund. */
  amountCents?: number;
  eventValues: Pick<Insertable<BookingEvents>, "idempotencyKey" | "requestHash" | "operatorNote">;
}

interface RefundResult {
  amountCents: number;
  /** The part of `amountCents` that is taken from the owner's share. */
  ownerCents: number;
  /** What the same `cause` can refund afterwards. */
  remainingCents: number;
}

/** Until these are decided, it is not known how much of the booking the dentist already has back. */
function assertRefundsAreFinal(booking: BookingRow, paymentRefunds: RefundRow[]): void {
  const externalRefunds = filterByBooking(paymentRefunds, booking)
    .filter(isExternal)
    .filter(isSent);
  let obstacle: string | undefined;
  if (paymentRefunds.some(isUnassigned)) {
    obstacle = "its payment has an unassigned refund";
  } else if (externalRefunds.some(({ cause }) => cause === "chargeback")) {
    obstacle = "it has a chargeback";
  } else if (externalRefunds.some(({ status }) => status === "pending")) {
    obstacle = "it has a pending external refund";
  }
  if (obstacle) {
    throw new ProblemError("refund_blocked", `Cannot refund booking ${booking.id}: ${obstacle}`);
  }
}

/** Reconciliation sends the refund after the commit. The caller holds the office lock. */
async function raiseGrant(
  transaction: Transaction,
  booking: BookingRow,
  paymentRefunds: RefundRow[],
  { cause, amountCents, eventValues }: Required<RefundRequest>,
  now: Date,
): Promise<void> {
  const { id: bookingId, paymentId } = booking;
  const refunds = filterByBooking(paymentRefunds, booking).filter(isOwedOrSent);
  // A grant is cumulative, so it must also include the external refunds that exceed it.
  const externalCents = sumRefundCents(refunds) - booking.grantedRefundCents;
  await updateBookings(transaction, [booking], {
    grantedRefundCents: booking.grantedRefundCents + externalCents + amountCents,
    grantedExternalCents: booking.grantedExternalCents + externalCents,
  });
  await balanceRefunds(transaction, paymentId, paymentRefunds, now, cause);
  await insertBookingEvents(transaction, [
    { ...eventValues, bookingId, type: `${cause}_refunded`, amountCents, createdAt: now },
  ]);
  await schedulePaymentPoll(transaction, paymentId, now);
}

async function grantDiscretionaryRefund(
  transaction: Transaction,
  booking: BookingRow,
  request: RefundRequest,
  now: Date,
): Promise<RefundResult> {
  const { id: bookingId, paymentId } = booking;
  if (booking.paidAt === null) {
    throw new ProblemError("booking_not_paid", `Booking ${bookingId} was not paid`);
  }
  const paymentRefunds = await listRefundRows(transaction, paymentId);
  const refunds = filterByBooking(paymentRefunds, booking).filter(isOwedOrSent);
  const remainingSplit = getRemainingSplit([booking], refunds);
  const maxCents = Math.min(
    request.cause === "owner" ? remainingSplit.ownerCents : getSplitTotal(remainingSplit),
    booking.totalCents - sumRefundCents(refunds),
  );

  const { amountCents = maxCents } = request;
  if (maxCents === 0 || amountCents > maxCents) {
    throw new ProblemError(
      "refund_exceeds_balance",
      `Booking ${bookingId} has ${maxCents} cents left to refund`,
    );
  }
  assertRefundsAreFinal(booking, paymentRefunds);

  await raiseGrant(transaction, booking, paymentRefunds, { ...request, amountCents }, now);
  return {
    amountCents,
    ownerCents: Math.min(amountCents, remainingSplit.ownerCents),
    remainingCents: maxCents - amountCents,
  };
}

/** Refunds `amountCents` of the owner's share. A repeated `idempotencyKey` changes nothing. */
export function refundAsOwner(
  dependencies: Dependencies,
  userId: string,
  bookingId: string,
  amountCents: number,
  idempotencyKey: string | undefined,
): Promise<void> {
  const requestIdentity = identifyRequest(idempotencyKey, [bookingId, amountCents]);
  return dependencies.db.transaction().execute(async (transaction) => {
    const booking = await lockOwnBooking(dependencies, transaction, userId, bookingId);
    if (booking.ownerId !== userId) {
      throw new ProblemError("wrong_party", "Only the office's owner can refund a booking");
    }
    // The event stores the key, because an owed row of `refunds` can be replaced.
    const ownEvents = transaction
      .selectFrom("bookingEvents")
      .innerJoin("bookings", "bookings.id", "bookingEvents.bookingId")
      .select("requestHash")
      .where("ownerId", "=", userId);
    if (await findPreviousResult(ownEvents, requestIdentity)) return;

    if ((await countBookingEvents(transaction, bookingId, "owner_refunded")) >= MAX_OWNER_REFUNDS) {
      throw new ProblemError(
        "refund_limit_reached",
        `The limit is ${MAX_OWNER_REFUNDS} owner refunds per booking`,
      );
    }
    await grantDiscretionaryRefund(
      transaction,
      booking,
      { cause: "owner", amountCents, eventValues: requestIdentity },
      dependencies.clock.now(),
    );
  });
}

/** Refunds from the owner's share first, and then from the platform's fee. */
export async function refundAsOperator(
  { clock }: TransactionDependencies,
  transaction: Transaction,
  request: { bookingId: string; amountCents?: number; reason?: string },
): Promise<RefundResult & { booking: BookingRow }> {
  const { bookingId, amountCents, reason } = request;
  const { paymentId } = await getBookingRow(transaction, bookingId);
  await lockPaymentBookings(transaction, paymentId);
  const booking = await getBookingRow(transaction, bookingId);
  const result = await grantDiscretionaryRefund(
    transaction,
    booking,
    { cause: "operator", amountCents, eventValues: { operatorNote: reason } },
    clock.now(),
  );
  return { ...result, booking };
}

/** Refunds the prices of the slots that start after `now`, up to the owner's remaining share. */
export async function refundFutureSlots(
  transaction: Transaction,
  booking: BookingRow,
  now: Date,
): Promise<{ amountCents: number }> {
  const futureSlots = await transaction
    .selectFrom("bookingSlots")
    .select("priceCents")
    .where("bookingId", "=", booking.id)
    .where("startsAt", ">", now)
    .execute();
  const refunds = await listRefundRows(transaction, booking.paymentId);
  const amountCents = Math.min(
    sumCents(futureSlots.map(({ priceCents }) => priceCents)),
    getRemainingSplit([booking], refunds.filter(isOwedOrSent)).ownerCents,
  );
  if (amountCents > 0) {
    const request = { cause: "operator", amountCents, eventValues: {} } as const;
    await raiseGrant(transaction, booking, refunds, request, now);
  }
  return { amountCents };
}
