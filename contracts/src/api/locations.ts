import { z } from "zod";

import { allowBlank, createLineField, ufField } from "../input/fields";
import { createPageSchema, pageQuerySchema, ufSchema } from "./common";
import type { EndpointTable } from "./endpoint";

const cityQuerySchema = pageQuerySchema.extend({
  q: createLineField(120).default(""),
  uf: allowBlank(ufField).default(null),
});

const addressQuerySchema = pageQuerySchema.extend({
  q: createLineField(200).meta({ description: "A street, with or without a number, or a CEP" }),
  uf: allowBlank(ufField).default(null),
  city: allowBlank(createLineField(120))
    .default(null)
    .meta({ description: "Required for a street, ignored for a CEP" }),
});

const citySuggestionSchema = z.object({
  ibgeCode: z.int(),
  name: z.string(),
  uf: ufSchema,
  lat: z.number(),
  lng: z.number(),
  isStateCentre: z.boolean().meta({ description: "lat and lng locate only the state" }),
});

const locationSuggestionSchema = z.object({
  city: z.string(),
  uf: ufSchema,
  neighbourhood: z.string().nullable().meta({ description: "Null for a whole city" }),
});

const addressSuggestionSchema = z.object({
  street: z.string(),
  neighbourhood: z.string(),
  cep: z.string().nullable().meta({ description: "Null if the recorded CEP is not credible" }),
  city: z.string(),
  uf: ufSchema,
  lat: z.number(),
  lng: z.number(),
});

export type CityQuery = z.output<typeof cityQuerySchema>;
export type AddressQuery = z.output<typeof addressQuerySchema>;
export type CitySuggestion = z.output<typeof citySuggestionSchema>;
export type LocationSuggestion = z.output<typeof locationSuggestionSchema>;
export type AddressSuggestion = z.output<typeof addressSuggestionSchema>;

export const locationEndpoints = {
  listCities: {
    method: "get",
    path: "/cities",
    summary: "Suggest cities for a partly typed name",
    access: "user",
    query: cityQuerySchema,
    status: 200,
    response: createPageSchema(citySuggestionSchema),
  },
  listLocations: {
    method: "get",
    path: "/locations",
    summary: "Suggest cities, and neighbourhoods that have offices, for a partly typed name",
    access: "user",
    query: cityQuerySchema,
    status: 200,
    response: createPageSchema(locationSuggestionSchema),
  },
  listAddresses: {
    method: "get",
    path: "/addresses",
    summary: "Suggest addresses for a partly typed street or a CEP",
    access: "user",
    query: addressQuerySchema,
    status: 200,
    response: createPageSchema(addressSuggestionSchema),
  },
} as const satisfies EndpointTable;
