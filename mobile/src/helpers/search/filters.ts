import {
  UF_NAMES,
  type EndpointRequest,
  type Endpoints,
  type Equipment,
  type Period,
  type SearchSort,
  type Uf,
} from "@meumocho/contracts";

import { formatLocality } from "@/helpers/office/address";
import type { SlotFilter } from "@/helpers/office/availability";
import { getRegionBounds } from "@/services/map/getRegionBounds";
import type { Coordinates, MapBounds } from "@/services/types";

import type { DateRange } from "./dateRange";
import { clampBounds } from "./mapRegion";

/** About 20 km to each side of the position. */
const NEARBY_SPAN_DEGREES = 0.36;

export interface SearchLocation {
  uf: Uf | null;
  city: string | null;
  neighbourhood: string | null;
}

export interface Filters extends SearchLocation {
  dateRange: DateRange | null;
  period: Period | null;
  maxPriceCents: number | null;
  equipment: Equipment[];
}

/** "Near me" and "Search this area". Either one replaces the `SearchLocation`. */
export interface SearchArea {
  position: Coordinates | null;
  bounds: MapBounds | null;
}

export const EMPTY_LOCATION: SearchLocation = { uf: null, city: null, neighbourhood: null };
export const EMPTY_FILTERS: Filters = {
  ...EMPTY_LOCATION,
  dateRange: null,
  period: null,
  maxPriceCents: null,
  equipment: [],
};
export const EMPTY_AREA: SearchArea = { position: null, bounds: null };

export function hasCoordinates({ position, bounds }: SearchArea): boolean {
  return position !== null || bounds !== null;
}

/** `Cambuí, Campinas - SP`, `Campinas - SP`, or the name of the state. */
export function formatLocation(location: SearchLocation): string | null {
  const { uf, city } = location;
  return city === null ? uf && `${UF_NAMES[uf]} (${uf})` : formatLocality(location);
}

/** `Cambuí, Campinas` or `Campinas`. Empty without a city. */
export function formatLocationName(location: SearchLocation): string {
  return formatLocality({ ...location, uf: null });
}

export function isSameLocation(first: SearchLocation, second: SearchLocation): boolean {
  return formatLocation(first) === formatLocation(second);
}

export function countFilters(filters: Filters): number {
  const { uf, city, dateRange, period, maxPriceCents, equipment } = filters;
  return [uf ?? city, dateRange, period, maxPriceCents, ...equipment].filter(Boolean).length;
}

export function toggleEquipment(equipment: Equipment[], code: Equipment): Equipment[] {
  return equipment.includes(code)
    ? equipment.filter((item) => item !== code)
    : [...equipment, code];
}

export function buildSlotFilter({ dateRange, period }: Filters): SlotFilter {
  return { ...dateRange, ...(period && { period }) };
}

/** Without bounds, "Near me" in any order but by distance would list the whole country. */
function getSearchBounds({ position, bounds }: SearchArea, sort: SearchSort): MapBounds | null {
  if (bounds || !position || sort === "distance") return bounds;
  const span = { latDelta: NEARBY_SPAN_DEGREES, lngDelta: NEARBY_SPAN_DEGREES };
  return clampBounds(getRegionBounds({ ...position, ...span }));
}

export function buildSearchQuery(
  filters: Filters,
  area: SearchArea,
  sort: SearchSort,
): EndpointRequest<Endpoints["searchOffices"]>["query"] {
  const defaultSort = area.position ? "distance" : "rating";
  return {
    uf: filters.uf,
    city: filters.city,
    neighbourhood: filters.neighbourhood ?? undefined,
    maxPriceCents: filters.maxPriceCents ?? undefined,
    equipment: filters.equipment.join(","),
    sort: sort === defaultSort ? undefined : sort,
    ...buildSlotFilter(filters),
    ...area.position,
    ...getSearchBounds(area, sort),
  };
}
