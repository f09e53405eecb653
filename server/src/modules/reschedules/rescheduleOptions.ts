import { listDates, type RescheduleOptions, type Slot } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import { createNotFoundError } from "../../http/problem";
import { getAvailablePeriodsByDate } from "../availability/availableSlots";
import { getBookingWindow } from "../availability/bookingWindow";
import { listOccupiedDates } from "../availability/occupiedDates";
import { listOwnBookings } from "../availability/ownBookings";
import { getSlotTimes } from "../availability/slotTimes";
import { getRefundDeadline } from "../bookings/refundRules";
import { canRescheduleImmediately } from "../bookings/rescheduleRequests";
import { isVisibleTo } from "../bookings/visibility";
import { getBookableOffice } from "../checkout/bookableOffice";
import { assertReschedulable } from "./requestReschedule";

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
  return days
    .slice(0, firstRefundableIndex)
    .flatMap(({ date, availablePeriods }) => availablePeriods.map((period) => ({ date, period })))
    .filter((slot) => !isRefundable(slot));
}

export async function getRescheduleOptions(
  { clock, db }: Dependencies,
  userId: string,
  bookingId: string,
): Promise<RescheduleOptions> {
  const booking = await db
    .selectFrom("bookings")
    .selectAll()
    .where("id", "=", bookingId)
    .where(isVisibleTo(userId))
    .executeTakeFirstOrThrow(() => createNotFoundError("booking", bookingId));
  const now = clock.now();
  assertReschedulable(booking, userId, now);

  const office = await getBookableOffice(db, booking.officeId, userId);
  const window = getBookingWindow(now, booking.timeZone);
  const dates = listDates(window.firstDate, window.lastDate);
  const periodsByDate = await getAvailablePeriodsByDate(db, office.id, dates, bookingId);
  const days = [...periodsByDate].map(([date, availablePeriods]) => ({ date, availablePeriods }));
  return {
    ...window,
    days,
    partlyBookedDates: await listOccupiedDates(
      db,
      office.id,
      dates.filter((date) => periodsByDate.get(date)?.length),
    ),
    ownBookings: await listOwnBookings(db, userId, office.id),
    prices: office.prices,
    isImmediate: await canRescheduleImmediately(db, booking, now),
    nonRefundableSlots: listNonRefundableSlots(days, booking.timeZone, now),
  };
}
