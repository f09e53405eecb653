import {
  countDaysBetween,
  listDates,
  MAX_DATES_PER_REQUEST,
  type Availability,
  type AvailabilityQuery,
} from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import { createNotFoundError, createValidationError } from "../../http/problem";
import { hasBlockWithOwner, isOwnerBlockedBy } from "../officeAccess/blockConditions";
import { IS_ACCEPTING_BOOKINGS, IS_ACCEPTING_SLOT_ALERTS } from "../officeAccess/bookingConditions";
import { isOfficeVisibleTo } from "../officeAccess/visibility";
import { getAvailablePeriodsByDate } from "./availableSlots";
import { DEFAULT_TIME_ZONE, getBookingWindow } from "./bookingWindow";
import { listOccupiedDates } from "./occupiedDates";
import { listOwnBookings } from "./ownBookings";

/** The availability that a dentist sees. For the owner, it is computed as if published. */
export async function getAvailability(
  { clock, db }: Dependencies,
  viewerId: string,
  officeId: string,
  query: AvailabilityQuery & { ignoredBookingId?: string },
): Promise<Availability> {
  const office = await db
    .selectFrom("offices")
    .innerJoin("users as owners", "owners.id", "offices.ownerId")
    .select([
      "offices.ownerId",
      "offices.timeZone",
      IS_ACCEPTING_BOOKINGS.as("isAcceptingBookings"),
      IS_ACCEPTING_SLOT_ALERTS.as("isAcceptingSlotAlerts"),
      hasBlockWithOwner(viewerId).as("hasUserBlock"),
      isOwnerBlockedBy(viewerId).as("isOwnerBlocked"),
    ])
    .where("offices.id", "=", officeId)
    .where(isOfficeVisibleTo(viewerId))
    .executeTakeFirst();
  if (!office) throw createNotFoundError("office", officeId);
  const isOwner = office.ownerId === viewerId;

  const window = getBookingWindow(clock.now(), office.timeZone ?? DEFAULT_TIME_ZONE);
  const { date: startDate = window.firstDate, endDate = window.lastDate } = query;
  if (countDaysBetween(startDate, endDate) >= MAX_DATES_PER_REQUEST) {
    throw createValidationError([
      { field: "endDate", code: "date_out_of_range", limit: MAX_DATES_PER_REQUEST },
    ]);
  }

  const isBookable = office.isAcceptingBookings && !office.hasUserBlock;
  const dates = listDates(startDate, endDate);
  const datesInWindow = dates.filter((date) => date >= window.firstDate && date <= window.lastDate);
  const bookableDates = isBookable || isOwner ? datesInWindow : [];
  const periodsByDate = await getAvailablePeriodsByDate(
    db,
    officeId,
    bookableDates,
    query.ignoredBookingId,
  );
  const days = dates.map((date) => ({
    date,
    availablePeriods: periodsByDate.get(date) ?? [],
  }));
  const availableDates = bookableDates.filter((date) => periodsByDate.get(date)?.length);
  return {
    ...window,
    days,
    partlyBookedDates: await listOccupiedDates(db, officeId, availableDates),
    ownBookings: await listOwnBookings(db, viewerId, officeId),
    // `hasUserBlock` would reveal a block by the owner.
    offersSlotAlerts: office.isAcceptingSlotAlerts && !office.isOwnerBlocked,
  };
}
