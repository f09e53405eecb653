import type { NotificationType, Slot } from "@meumocho/contracts";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import type { Transaction } from "../../db/database";
import type { TransactionDependencies } from "../../dependencies";
import { createNotification } from "./createNotification";

interface BookingNotification {
  type: NotificationType;
  userId: string;
  /** One or more bookings of the same payment. The app opens the earliest. */
  bookingIds: string[];
  /** The amount that the text names, summed over `bookingIds`. */
  amountCents?: number;
  /** Limits the slots that the text names to this date. */
  date?: string;
  newSlots?: Slot[];
  /** Defaults to the `responseDeadlineAt` of the earliest booking. */
  deadlineAt?: Date;
}

/** Copies the bookings' current values, so call it after their new status is written. */
export async function createBookingNotification(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  { bookingIds, date, ...notification }: BookingNotification,
): Promise<void> {
  let slots = transaction
    .selectFrom("bookingSlots")
    .select(["date", "period"])
    .where("bookingId", "in", bookingIds)
    .orderBy("bookingSlots.startsAt");
  if (date) slots = slots.where("date", "=", date);

  const bookingValues = await transaction
    .selectFrom("bookings")
    .select(["id as bookingId", "officeId", "officeTitle", "timeZone as officeTimeZone"])
    .select(["responseDeadlineAt as deadlineAt", "statusReason", jsonArrayFrom(slots).as("slots")])
    .where("id", "in", bookingIds)
    .orderBy("startsAt")
    .limit(1)
    .executeTakeFirstOrThrow();
  await createNotification(dependencies, transaction, { ...bookingValues, ...notification });
}
