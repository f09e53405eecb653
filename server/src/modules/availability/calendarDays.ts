import {
  BASE_PERIODS,
  getBasePeriods,
  type BasePeriod,
  type BookingStatus,
  type CalendarDay,
  type CalendarPeriod,
  type Period,
} from "@meumocho/contracts";

import type { Database } from "../../db/database";
import { groupBy } from "../../groupBy";
import { listPeriodAvailabilities } from "./availableSlots";
import { getHolidayName } from "./holidays";

interface OfficeDate {
  officeId: string;
  date: string;
}

interface Occupancy extends OfficeDate {
  period: BasePeriod;
  bookingId: string | null;
  isBlockedOnRelease: boolean;
  isRescheduleHold: boolean;
  bookingStatus: BookingStatus | null;
  dentistName: string | null;
}

/** The inputs of one office's date. */
interface DayState {
  pricedPeriods: Period[];
  availablePeriods: Period[];
  openedPeriods: string[];
  occupancies: Occupancy[];
}

function listOccupancies(db: Database, officeIds: string[], dates: string[]): Promise<Occupancy[]> {
  return db
    .selectFrom("slotOccupancies")
    .leftJoin("bookings", "bookings.id", "slotOccupancies.bookingId")
    .leftJoin("users", "users.id", "bookings.dentistId")
    .select(["slotOccupancies.officeId", "date", "period"])
    .select(["bookingId", "isBlockedOnRelease", "isRescheduleHold"])
    .select(["bookings.status as bookingStatus", "users.fullName as dentistName"])
    .where("slotOccupancies.officeId", "in", officeIds)
    .where("date", "in", dates)
    .execute();
}

const NO_BOOKING = { bookingId: null, dentistName: null };

function toOccupiedPeriod(occupancy: Occupancy): CalendarPeriod {
  const { period, bookingId, bookingStatus, dentistName } = occupancy;
  if (bookingId === null) return { period, ...NO_BOOKING, state: "blocked" };

  const isBlockedOnRelease = occupancy.isBlockedOnRelease || undefined;
  // An owner sees a booking only once it is paid.
  if (bookingStatus === "pending_payment") {
    return { period, ...NO_BOOKING, state: "held", isBlockedOnRelease };
  }
  const state = occupancy.isRescheduleHold ? "held" : "booked";
  const isRequested = bookingStatus === "requested" || undefined;
  return { period, bookingId, dentistName, state, isBlockedOnRelease, isRequested };
}

/** A base period is free if it can be booked, by itself or as part of a full day. */
function toUnoccupiedPeriod(period: BasePeriod, day: DayState): CalendarPeriod {
  if (day.availablePeriods.flatMap(getBasePeriods).includes(period)) {
    return { period, ...NO_BOOKING, state: "free" };
  }
  const candidates: Period[] = day.occupancies.length === 0 ? [period, "full_day"] : [period];
  const periodToOpen = candidates.find((candidate) => day.pricedPeriods.includes(candidate));
  return { period, ...NO_BOOKING, state: "closed", periodToOpen };
}

function toCalendarDay(date: string, day: DayState): CalendarDay {
  const periods = BASE_PERIODS.map((period) => {
    const occupancy = day.occupancies.find((row) => row.period === period);
    return {
      hasOpening: day.openedPeriods.includes(period) || undefined,
      ...(occupancy ? toOccupiedPeriod(occupancy) : toUnoccupiedPeriod(period, day)),
    };
  });
  return { date, holidayName: getHolidayName(date), periods };
}

function toDayKey({ officeId, date }: OfficeDate): string {
  return `${officeId} ${date}`;
}

/** The owner's view of `dates`, by office id. */
export async function getCalendarDaysByOffice(
  db: Database,
  officeIds: string[],
  dates: string[],
): Promise<Map<string, CalendarDay[]>> {
  if (officeIds.length === 0) return new Map();
  const [availabilities, occupancies, openings] = await Promise.all([
    listPeriodAvailabilities(db, officeIds, dates),
    listOccupancies(db, officeIds, dates),
    db
      .selectFrom("openings")
      .selectAll()
      .where("officeId", "in", officeIds)
      .where("date", "in", dates)
      .execute(),
  ]);
  const availabilitiesByOffice = groupBy(availabilities, (row) => row.officeId);
  const occupanciesByDay = groupBy(occupancies, toDayKey);
  const openingsByDay = new Map(openings.map((opening) => [toDayKey(opening), opening]));

  function buildDay(officeId: string, date: string): CalendarDay {
    const dayKey = toDayKey({ officeId, date });
    const rows = availabilitiesByOffice.get(officeId) ?? [];
    return toCalendarDay(date, {
      pricedPeriods: rows.map((row) => row.period),
      availablePeriods: rows
        .filter((row) => row.availableDates.includes(date))
        .map((row) => row.period),
      openedPeriods: openingsByDay.get(dayKey)?.periods ?? [],
      occupancies: occupanciesByDay.get(dayKey) ?? [],
    });
  }

  return new Map(
    officeIds.map((officeId) => [officeId, dates.map((date) => buildDay(officeId, date))]),
  );
}

/** The owner's view of `dates` for one office. */
export async function listCalendarDays(
  db: Database,
  officeId: string,
  dates: string[],
): Promise<CalendarDay[]> {
  const daysByOffice = await getCalendarDaysByOffice(db, [officeId], dates);
  return daysByOffice.get(officeId) ?? [];
}
