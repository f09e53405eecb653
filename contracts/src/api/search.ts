import { z } from "zod";

import { addFieldError } from "../input/fieldErrors";
import { allowBlank, createLineField, dateField, ufField } from "../input/fields";
import { validateDateOrder } from "./availability";
import {
  centsSchema,
  equipmentSchema,
  idSchema,
  pageQuerySchema,
  periodSchema,
  ufSchema,
} from "./common";
import type { EndpointTable } from "./endpoint";

export const SEARCH_SORTS = ["rating", "price", "distance"] as const;

export type SearchSort = (typeof SEARCH_SORTS)[number];

/** A blank parameter is absent. `z.coerce.number()` alone would read it as 0. */
function createNumberParameter(schema: z.ZodNumber): z.ZodType<number | null, number> {
  return z.coerce
    .string<number>()
    .trim()
    .transform((text) => (text === "" ? null : Number(text)))
    .pipe(schema.nullable());
}

const latitudeField = createNumberParameter(z.number().min(-90).max(90));
const longitudeField = createNumberParameter(z.number().min(-180).max(180));

const equipmentListField = createLineField(1000)
  .transform((text) => text.split(/[, ]/).filter((name) => name !== ""))
  .pipe(z.array(equipmentSchema));

const searchFiltersSchema = z
  .object({
    uf: allowBlank(ufField),
    city: allowBlank(createLineField(120)),
    neighbourhood: allowBlank(createLineField(120)).describe("Requires `city`"),
    date: allowBlank(dateField).describe("Without `endDate`, this date alone"),
    endDate: allowBlank(dateField).describe("Without `date`, the range starts tomorrow"),
    period: allowBlank(periodSchema),
    equipment: equipmentListField.describe("Comma-separated; an office must have all of it"),
    maxPriceCents: createNumberParameter(z.int32().min(0)).describe(
      "A limit on `lowestPriceCents`",
    ),
    sort: allowBlank(z.enum(SEARCH_SORTS)).describe(
      "By default `distance` with a point, else `rating`",
    ),
    lat: latitudeField.describe("With `lng`, the point from which distances are measured"),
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

function validateDependentFilters(filters: SearchFilters, context: z.RefinementCtx): void {
  if (filters.neighbourhood && !filters.city) addFieldError(context, "required", ["city"]);
  if (filters.sort === "distance" && typeof (filters.lat ?? filters.lng) !== "number") {
    addFieldError(context, "required", ["lat"]);
  }
}

const searchQuerySchema = searchFiltersSchema
  .extend(pageQuerySchema.shape)
  .superRefine(validateDateOrder)
  .superRefine(validateCoordinates)
  .superRefine(validateDependentFilters);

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
  lowestPriceCents: centsSchema.describe(
    "The lowest that can be booked for the searched dates and period; no fee",
  ),
  lowestPricePeriod: periodSchema,
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
  distanceMeters: z.int().nullable().describe("From the query's point to the approximate point"),
  isFavourite: z.boolean(),
});

export type OfficeCard = z.output<typeof officeCardSchema>;

const searchPageSchema = z.object({
  items: z.array(officeCardSchema),
  nextCursor: z.string().nullable(),
  isCityUnknown: z
    .boolean()
    .describe("`items` is empty because `city` names no municipality in `uf`"),
});

export type SearchPage = z.output<typeof searchPageSchema>;

export const searchEndpoints = {
  searchOffices: {
    method: "get",
    path: "/offices",
    summary: "Search bookable offices: best rated, cheapest or nearest first",
    access: "user",
    query: searchQuerySchema,
    status: 200,
    response: searchPageSchema,
  },
} as const satisfies EndpointTable;
