import {
  addDays,
  BASE_PERIODS,
  getBasePeriods,
  listDates,
  type BasePeriod,
  type BookingStatus,
  type CalendarPeriod,
  type OfficeCalendar,
} from "@meumocho/contracts";

import type { Database } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { createNotFoundError } from "../../http/problem";
import { toLocalDate } from "../../time/timeZones";
import { getAvailablePeriodsByDate } from "./availableSlots";
import { DEFAULT_TIME_ZONE } from "./bookingWindow";
import { getHolidayName } from "./holidays";

interface Occupancy {
  date: string;
  period: BasePeriod;
  bookingId: string | null;
  isBlockedOnRelease: boolean;
  isRescheduleHold: boolean;
  bookingStatus: BookingStatus | null;
  dentistName: string | null;
}

function listMonthDates(month: string): string[] {
  const firstDate = `${month}-01`;
  return listDates(firstDate, addDays(firstDate, 30)).filter((date) => date.startsWith(month));
}

function listOccupancies(db: Database, officeId: string, dates: string[]): Promise<Occupancy[]> {
  return db
    .selectFrom("slotOccupancies")
    .leftJoin("bookings", "bookings.id", "slotOccupancies.bookingId")
    .leftJoin("users", "users.id", "bookings.dentistId")
    .select(["date", "period", "bookingId", "isBlockedOnRelease", "isRescheduleHold"])
    .select(["bookings.status as bookingStatus", "users.fullName as dentistName"])
    .where("slotOccupancies.officeId", "=", officeId)
    .where("date", "in", dates)
    .execute();
}

function toCalendarPeriod(
  period: BasePeriod,
  occupancy: Occupancy | undefined,
  isAvailable: boolean,
): CalendarPeriod {
  const withoutBooking = { period, bookingId: null, dentistName: null };
  if (!occupancy) return { ...withoutBooking, state: isAvailable ? "free" : "closed" };

  const { bookingId, bookingStatus, dentistName } = occupancy;
  if (bookingId === null) return { ...withoutBooking, state: "blocked" };
  const isBlockedOnRelease = occupancy.isBlockedOnRelease || undefined;
  const state = occupancy.isRescheduleHold ? "held" : "booked";
  // An owner sees a booking only once it is paid.
  return bookingStatus === "pending_payment"
    ? { ...withoutBooking, state: "held", isBlockedOnRelease }
    : { period, bookingId, dentistName, state, isBlockedOnRelease };
}

/** A base period is free if it can be booked, by itself or as part of a full day. */
export async function getOfficeCalendar(
  { clock, db }: Dependencies,
  ownerId: string,
  officeId: string,
  requestedMonth: string | undefined,
): Promise<OfficeCalendar> {
  const { timeZone } = await db
    .selectFrom("offices")
    .select("timeZone")
    .where("id", "=", officeId)
    .where("ownerId", "=", ownerId)
    .executeTakeFirstOrThrow(() => createNotFoundError("office", officeId));
  const today = toLocalDate(clock.now(), timeZone ?? DEFAULT_TIME_ZONE);
  const month = requestedMonth ?? today.slice(0, 7);
  const dates = listMonthDates(month);
  const [periodsByDate, occupancies] = await Promise.all([
    getAvailablePeriodsByDate(db, officeId, dates),
    listOccupancies(db, officeId, dates),
  ]);

  const days = dates.map((date) => {
    const availablePeriods = (periodsByDate.get(date) ?? []).flatMap(getBasePeriods);
    const periods = BASE_PERIODS.map((period) => {
      const occupancy = occupancies.find((row) => row.date === date && row.period === period);
      return toCalendarPeriod(period, occupancy, availablePeriods.includes(period));
    });
    return { date, holidayName: getHolidayName(date), periods };
  });
  return { month, today, days };
}
