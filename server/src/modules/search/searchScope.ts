import type { SearchFilters } from "@meumocho/contracts";

import {
  getBookingWindow,
  listDatesInWindow,
  type BookingWindow,
} from "../availability/bookingWindow";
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

/** Returns null if no searched date is bookable in `cities`, or in `filters.uf`. */
export function resolveSearchScope(
  filters: SearchFilters,
  cities: City[] | null,
  now: Date,
): SearchScope | null {
  const cityCodes = cities && cities.map(({ ibgeCode }) => ibgeCode);
  if (!filters.date && !filters.endDate) return { cityCodes, dates: null, bookableRegion: null };

  const westernWindow = getBookingWindow(now, WESTERNMOST_TIME_ZONE);
  const easternWindow = getBookingWindow(now, EASTERNMOST_TIME_ZONE);
  const widestWindow = { firstDate: westernWindow.firstDate, lastDate: easternWindow.lastDate };
  const startDate = filters.date ?? widestWindow.firstDate;
  const endDate = filters.endDate ?? startDate;

  const hasSearchedDate = ({ firstDate, lastDate }: BookingWindow): boolean =>
    startDate <= lastDate && endDate >= firstDate;
  const timeZones = [westernWindow, easternWindow].every(hasSearchedDate)
    ? TIME_ZONES
    : TIME_ZONES.filter((timeZone) => hasSearchedDate(getBookingWindow(now, timeZone)));
  const hasBookableCity = (cities ?? CITIES).some(
    (city) => (!filters.uf || city.uf === filters.uf) && timeZones.includes(city.timeZone),
  );
  if (!hasBookableCity) return null;

  return {
    cityCodes,
    dates: listDatesInWindow(widestWindow, startDate, endDate),
    bookableRegion: timeZones.length < TIME_ZONES.length ? toRegion(timeZones) : null,
  };
}
