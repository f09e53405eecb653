import {
  UF_NAMES,
  type EndpointRequest,
  type Endpoints,
  type Equipment,
  type Period,
  type Uf,
} from "@meumocho/contracts";

import { formatCity } from "@/helpers/office/address";
import type { SlotFilter } from "@/helpers/office/availability";
import type { Coordinates, MapBounds } from "@/services/types";

import type { DateRange } from "./dateRange";

export interface Filters {
  uf: Uf | null;
  city: string | null;
  dateRange: DateRange | null;
  period: Period | null;
  equipment: Equipment[];
}

/** "Near me" and "Search this area". Either one takes the place of the UF and the city. */
export interface SearchArea {
  position: Coordinates | null;
  bounds: MapBounds | null;
}

export const EMPTY_FILTERS: Filters = {
  uf: null,
  city: null,
  dateRange: null,
  period: null,
  equipment: [],
};
export const EMPTY_AREA: SearchArea = { position: null, bounds: null };

export function hasCoordinates({ position, bounds }: SearchArea): boolean {
  return position !== null || bounds !== null;
}

/** `Campinas - SP`, or the name of the state. */
export function formatLocation({ uf, city }: Pick<Filters, "uf" | "city">): string | null {
  if (city === null) return uf && `${UF_NAMES[uf]} (${uf})`;
  return formatCity(city, uf);
}

export function countFilters({ uf, city, dateRange, period, equipment }: Filters): number {
  return [uf ?? city, dateRange, period, ...equipment].filter(Boolean).length;
}

export function toggleEquipment(equipment: Equipment[], code: Equipment): Equipment[] {
  return equipment.includes(code)
    ? equipment.filter((item) => item !== code)
    : [...equipment, code];
}

export function buildSlotFilter({ dateRange, period }: Filters): SlotFilter {
  return { ...dateRange, ...(period && { period }) };
}

export function buildSearchQuery(
  filters: Filters,
  { position, bounds }: SearchArea,
): EndpointRequest<Endpoints["searchOffices"]>["query"] {
  return {
    uf: filters.uf,
    city: filters.city,
    equipment: filters.equipment.join(","),
    ...buildSlotFilter(filters),
    ...position,
    ...bounds,
  };
}
