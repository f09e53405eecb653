import { addDays, listDates, type OfficeCalendar } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import { toLocalDate } from "../../time/timeZones";
import { getOwnOffice } from "../officeAccess/officeLookups";
import { DEFAULT_TIME_ZONE } from "./bookingWindow";
import { listCalendarDays } from "./calendarDays";

function listMonthDates(month: string): string[] {
  const firstDate = `${month}-01`;
  return listDates(firstDate, addDays(firstDate, 30)).filter((date) => date.startsWith(month));
}

export async function getOfficeCalendar(
  { clock, db }: Dependencies,
  ownerId: string,
  officeId: string,
  requestedMonth: string | undefined,
): Promise<OfficeCalendar> {
  const { timeZone } = await getOwnOffice(db, ownerId, officeId);
  const today = toLocalDate(clock.now(), timeZone ?? DEFAULT_TIME_ZONE);
  const month = requestedMonth ?? today.slice(0, 7);
  return { month, today, days: await listCalendarDays(db, officeId, listMonthDates(month)) };
}
