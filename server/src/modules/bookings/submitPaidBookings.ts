import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { isTrusted } from "../trustedDentists/trustedDentists";
import { applyTransition } from "./applyTransition";
import { listBookingRows, type BookingRow } from "./bookingRows";

/**
 * Moves the held bookings of one payment to "requested" and, for a trusted dentist, on to
 * "confirmed". The caller holds the office lock.
 */
export async function submitPaidBookings(
  dependencies: Dependencies,
  transaction: Transaction,
  bookings: BookingRow[],
): Promise<void> {
  const [firstBooking] = bookings;
  const isAutoAccepted = firstBooking && (await isTrusted(transaction, firstBooking));
  await applyTransition(dependencies, transaction, bookings, "payment_succeeded", {
    shouldNotify: !isAutoAccepted,
  });
  if (!isAutoAccepted) return;

  // After a long provider outage, a booking can have started. It then times out, with a refund.
  const requests = await listBookingRows(transaction, firstBooking.paymentId);
  const futureRequests = requests.filter(({ startsAt }) => startsAt > dependencies.clock.now());
  await applyTransition(dependencies, transaction, futureRequests, "auto_accepted");
}
