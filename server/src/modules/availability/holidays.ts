import { getHolidays } from "@brazilian-utils/brazilian-utils";
import dayjs from "dayjs";

const holidayNamesByYear = new Map<number, Map<string, string>>();

/** The library returns midnight in the host's time zone. */
function toCalendarDate(localMidnight: Date): string {
  return dayjs(localMidnight).format("YYYY-MM-DD");
}

function buildHolidayNames(year: number): Map<string, string> {
  const holidays = getHolidays(year).filter((holiday) => holiday.type === "national");
  return new Map(holidays.map((holiday) => [toCalendarDate(holiday.date), holiday.name]));
}

function getHolidayNames(year: number): Map<string, string> {
  const holidayNames = holidayNamesByYear.get(year) ?? buildHolidayNames(year);
  holidayNamesByYear.set(year, holidayNames);
  return holidayNames;
}

/**
 * National holidays are the nine of federal law, and Good Friday. Carnival and Corpus Christi are
 * optional days off (pontos facultativos): an owner who closes then blocks those dates.
 */
export function getHolidayName(date: string): string | null {
  return getHolidayNames(Number(date.slice(0, 4))).get(date) ?? null;
}

export function listHolidays(years: number[]): string[] {
  return years.flatMap((year) => [...getHolidayNames(year).keys()]);
}
