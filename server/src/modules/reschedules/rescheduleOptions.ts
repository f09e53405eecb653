import type { RescheduleOptions, Slot } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import { createNotFoundError } from "../../http/problem";
import { getAvailability } from "../availability/getAvailability";
import { getSlotTimes } from "../availability/slotTimes";
import { getRefundDeadline } from "../bookings/refundRules";
import { canRescheduleImmediately } from "../bookings/rescheduleRequests";
import { isVisibleTo } from "../bookings/visibility";
import { getBookableOffice } from "../checkout/bookableOffice";
import { listOverlappingSlots } from "../checkout/overlappingSlots";
import { assertReschedulable } from "./requestReschedule";

function listAvailableSlots(days: RescheduleOptions["days"]): Slot[] {
  return days.flatMap(({ date, availablePeriods }) =>
    availablePeriods.map((period) => ({ date, period })),
  );
}

function listNonRefundableSlots(
  days: RescheduleOptions["days"],
  timeZone: string,
  now: Date,
): Slot[] {
  const isRefundable = (slot: Slot): boolean =>
    now < getRefundDeadline(getSlotTimes(slot, timeZone).startsAt);
  const firstRefundableIndex = days.findIndex(({ date }) =>
    isRefundable({ date, period: "full_day" }),
  );
  return listAvailableSlots(days.slice(0, firstRefundableIndex)).filter(
    (slot) => !isRefundable(slot),
  );
}

export async function getRescheduleOptions(
  dependencies: Dependencies,
  userId: string,
  bookingId: string,
): Promise<RescheduleOptions> {
  const { clock, db } = dependencies;
  const booking = await db
    .selectFrom("bookings")
    .selectAll()
    .where("id", "=", bookingId)
    .where(isVisibleTo(userId))
    .executeTakeFirstOrThrow(() => createNotFoundError("booking", bookingId));
  const now = clock.now();
  assertReschedulable(booking, userId, now);

  const office = await getBookableOffice(db, booking.officeId, userId);
  const availability = await getAvailability(dependencies, userId, office.id, {
    ignoredBookingId: bookingId,
  });
  return {
    ...availability,
    prices: office.prices,
    isImmediate: await canRescheduleImmediately(db, booking, now),
    nonRefundableSlots: listNonRefundableSlots(availability.days, booking.timeZone, now),
    overlappingSlots: await listOverlappingSlots(db, userId, {
      slots: listAvailableSlots(availability.days),
      timeZone: booking.timeZone,
      ignoredBookingId: bookingId,
    }),
  };
}
