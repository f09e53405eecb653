import { z } from "zod";

import { addFieldError } from "../input/fieldErrors";
import { allowBlank, createLineField, dateField, ufField } from "../input/fields";
import { validateDateOrder } from "./availability";
import {
  centsSchema,
  createPageSchema,
  equipmentSchema,
  idSchema,
  pageQuerySchema,
  periodSchema,
  ufSchema,
} from "./common";
import type { EndpointTable } from "./endpoint";

/** A blank parameter is absent. `z.coerce.number()` alone would read it as 0. */
function createDegreesField(maxDegrees: number): z.ZodType<number | null, number> {
  return z.coerce
    .string<number>()
    .trim()
    .transform((text) => (text === "" ? null : Number(text)))
    .pipe(z.number().min(-maxDegrees).max(maxDegrees).nullable());
}

const latitudeField = createDegreesField(90);
const longitudeField = createDegreesField(180);

const equipmentListField = createLineField(1000)
  .transform((text) => text.split(/[, ]/).filter((name) => name !== ""))
  .pipe(z.array(equipmentSchema));

const searchFiltersSchema = z
  .object({
    uf: allowBlank(ufField),
    city: allowBlank(createLineField(120)),
    date: allowBlank(dateField).describe("Without `endDate`, this date alone"),
    endDate: allowBlank(dateField).describe("Without `date`, the range starts tomorrow"),
    period: allowBlank(periodSchema),
    equipment: equipmentListField.describe("Comma-separated; an office must have all of it"),
    lat: latitudeField.describe("With `lng`, orders by distance from this point"),
    lng: longitudeField,
    north: latitudeField.describe("With `south`, `east` and `west`, the bounds of a map"),
    south: latitudeField,
    east: longitudeField,
    west: longitudeField,
  })
  .partial();

export type SearchFilters = z.output<typeof searchFiltersSchema>;

const COORDINATE_GROUPS = [
  ["lat", "lng"],
  ["north", "south", "east", "west"],
] as const;

function validateCoordinates(filters: SearchFilters, context: z.RefinementCtx): void {
  for (const names of COORDINATE_GROUPS) {
    const missingNames = names.filter((name) => typeof filters[name] !== "number");
    if (missingNames.length === names.length) continue;
    for (const name of missingNames) addFieldError(context, "required", [name]);
  }

  const { north, south, east, west } = filters;
  if (typeof north === "number" && typeof south === "number" && north < south) {
    addFieldError(context, "invalid", ["north"]);
  }
  if (typeof east === "number" && typeof west === "number" && east < west) {
    addFieldError(context, "invalid", ["east"]);
  }
}

const searchQuerySchema = searchFiltersSchema
  .extend(pageQuerySchema.shape)
  .superRefine(validateDateOrder)
  .superRefine(validateCoordinates);

export type SearchQuery = z.output<typeof searchQuerySchema>;

export const officeCardSchema = z.object({
  id: idSchema,
  title: z.string(),
  neighbourhood: z.string(),
  city: z.string(),
  uf: ufSchema,
  lat: z.number().describe("Of the approximate point, which offices can share"),
  lng: z.number(),
  coverUrl: z.string().nullable(),
  coverThumbhash: z.string().nullable(),
  lowestPriceCents: centsSchema.describe("The filtered period's price, or else the lowest; no fee"),
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
  distanceMeters: z.int().nullable().describe("From the query's point to the approximate point"),
  isFavourite: z.boolean(),
});

export type OfficeCard = z.output<typeof officeCardSchema>;

export const searchEndpoints = {
  searchOffices: {
    method: "get",
    path: "/offices",
    summary: "Search bookable offices: nearest first if a point is given, else best rated first",
    access: "user",
    query: searchQuerySchema,
    status: 200,
    response: createPageSchema(officeCardSchema),
  },
} as const satisfies EndpointTable;
