import type { SearchFilters } from "@meumocho/contracts";

import { getBookingWindow, listDatesInWindow } from "../availability/bookingWindow";
import { CITIES, type City } from "../locations/cities";

/** The locations and dates that a search's filters select. Null sets no limit. */
export interface SearchScope {
  cityCodes: number[] | null;
  /** Each is in the booking window of at least one time zone. */
  dates: string[] | null;
  /** Around midnight, `dates` can be in the booking window of some time zones only. */
  bookableRegion: Region | null;
}

interface Region {
  timeZones: string[];
  west: number;
  east: number;
}

const TIME_ZONES = [...new Set(CITIES.map((city) => city.timeZone))];
const WESTERNMOST_TIME_ZONE = "America/Rio_Branco";
const EASTERNMOST_TIME_ZONE = "America/Noronha";

/** How far a time zone extends past the centre of its outermost municipality. */
const REGION_MARGIN_DEGREES = 1.2;

function toRegion(timeZones: string[]): Region {
  const longitudes = CITIES.filter((city) => timeZones.includes(city.timeZone)).map(
    (city) => city.lng,
  );
  return {
    timeZones,
    west: Math.min(...longitudes) - REGION_MARGIN_DEGREES,
    east: Math.max(...longitudes) + REGION_MARGIN_DEGREES,
  };
}

/** The time zones whose booking window has a date from `startDate` to `endDate`. */
function listBookableTimeZones(startDate: string, endDate: string, now: Date): string[] {
  function isBookable(timeZone: string): boolean {
    const { firstDate, lastDate } = getBookingWindow(now, timeZone);
    return startDate <= lastDate && endDate >= firstDate;
  }
  const isBookableEverywhere = [WESTERNMOST_TIME_ZONE, EASTERNMOST_TIME_ZONE].every(isBookable);
  return isBookableEverywhere ? TIME_ZONES : TIME_ZONES.filter(isBookable);
}

/** Returns null if no searched date is bookable in `cities`, or in `filters.uf`. */
export function resolveSearchScope(
  filters: SearchFilters,
  cities: City[] | null,
  now: Date,
): SearchScope | null {
  const cityCodes = cities && cities.map(({ ibgeCode }) => ibgeCode);
  if (!filters.date && !filters.endDate) return { cityCodes, dates: null, bookableRegion: null };

  const { firstDate } = getBookingWindow(now, WESTERNMOST_TIME_ZONE);
  const { lastDate } = getBookingWindow(now, EASTERNMOST_TIME_ZONE);
  const startDate = filters.date ?? firstDate;
  const endDate = filters.endDate ?? startDate;
  const timeZones = listBookableTimeZones(startDate, endDate, now);
  const hasBookableCity = (cities ?? CITIES).some(
    (city) => (!filters.uf || city.uf === filters.uf) && timeZones.includes(city.timeZone),
  );
  if (!hasBookableCity) return null;

  return {
    cityCodes,
    dates: listDatesInWindow({ firstDate, lastDate }, startDate, endDate),
    bookableRegion: timeZones.length < TIME_ZONES.length ? toRegion(timeZones) : null,
  };
}
