import {
  formatCep,
  normalizeLine,
  officeFields,
  ufSchema,
  type CitySuggestion,
  type GeoPoint,
  type Office,
  type OfficeChanges,
} from "@meumocho/contracts";
import { z } from "zod";

import type { MapRegion } from "@/services/types";

const BUILDING_FIELDS = ["street", "number", "city", "uf"] as const;
const MAP_SPAN_DEGREES = { street: 0.006, city: 0.05, state: 8 };

/** Requires the fields that publishing needs, although the API accepts a partial address. */
export const addressFormSchema = z.object({
  cep: officeFields.cep,
  uf: ufSchema.nullable(),
  city: officeFields.city.pipe(z.string()),
  street: officeFields.street.pipe(z.string()),
  number: officeFields.number.pipe(z.string()),
  complement: officeFields.complement,
  neighbourhood: officeFields.neighbourhood.pipe(z.string()),
  pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});

export type AddressValues = z.input<typeof addressFormSchema>;
export type ParsedAddress = z.output<typeof addressFormSchema>;

export function toAddressValues(office: Office): AddressValues {
  const { cep, lat, lng } = office;
  return {
    cep: cep === null ? "" : formatCep(cep),
    uf: office.uf,
    city: office.city,
    street: office.street ?? "",
    number: office.number ?? "",
    complement: office.complement ?? "",
    neighbourhood: office.neighbourhood ?? "",
    pin: lat === null || lng === null ? null : { lat, lng },
  };
}

/** If `pin` or one of `BUILDING_FIELDS` changed, returns the whole confirmed location. */
export function toAddressChanges(
  changedFields: Partial<ParsedAddress>,
  { pin, complement, ...location }: ParsedAddress,
): OfficeChanges {
  const hasMoved = [...BUILDING_FIELDS, "pin"].some((field) => field in changedFields);
  return hasMoved ? { ...location, ...pin, complement: changedFields.complement } : changedFields;
}

/** True if `values` has the office's saved pin, and the street, number and city saved with it. */
export function isPinConfirmed(values: AddressValues, office: Office): boolean {
  const isSameBuilding = BUILDING_FIELDS.every(
    (field) => normalizeLine(values[field] ?? "") === office[field],
  );
  return isSameBuilding && values.pin?.lat === office.lat && values.pin?.lng === office.lng;
}

function createMapRegion({ lat, lng }: GeoPoint, spanDegrees: number): MapRegion {
  return { lat, lng, latDelta: spanDegrees, lngDelta: spanDegrees };
}

/** Centres on `pin`, or else on `city`. Undefined while neither is known. */
export function getInitialMapRegion(
  pin: GeoPoint | null,
  city: CitySuggestion | undefined,
): MapRegion | undefined {
  if (pin) return createMapRegion(pin, MAP_SPAN_DEGREES.street);
  return city && createMapRegion(city, MAP_SPAN_DEGREES[city.isStateCentre ? "state" : "city"]);
}
