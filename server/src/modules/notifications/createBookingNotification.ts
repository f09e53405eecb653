import type { NotificationType } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { createNotification } from "./createNotification";

interface BookingNotification {
  type: NotificationType;
  userId: string;
  /** Bookings of one payment. */
  bookingIds: string[];
  /** The refund that the text names, summed over `bookingIds`. */
  amountCents?: number;
}

/** Call it after the bookings' new status and refund totals are written. */
export async function createBookingNotification(
  dependencies: Dependencies,
  transaction: Transaction,
  { type, userId, bookingIds }: BookingNotification,
): Promise<void> {
  const [bookingId] = bookingIds;
  if (!bookingId) return;

  await createNotification(dependencies, transaction, {
    type,
    userId,
    bookingId,
    bookingCount: bookingIds.length,
  });
}
