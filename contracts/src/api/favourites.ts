import { z } from "zod";

import { createPageSchema, idParamsSchema, pageQuerySchema } from "./common";
import type { EndpointTable } from "./endpoint";
import { officeCardSchema } from "./search";

const cardFields = officeCardSchema.shape;

/** The address and prices are nullable, because a paused office's owner can clear them. */
const favouriteCardSchema = officeCardSchema.extend({
  neighbourhood: cardFields.neighbourhood.nullable(),
  city: cardFields.city.nullable(),
  uf: cardFields.uf.nullable(),
  lat: cardFields.lat.nullable(),
  lng: cardFields.lng.nullable(),
  lowestPriceCents: cardFields.lowestPriceCents.nullable(),
  lowestPricePeriod: cardFields.lowestPricePeriod.nullable(),
  isBookable: z.boolean().describe("If true, the address and price fields are not null"),
});

export type FavouriteCard = z.output<typeof favouriteCardSchema>;

export const favouriteEndpoints = {
  listFavourites: {
    method: "get",
    path: "/me/favourites",
    summary: "List the user's favourite offices, last added first",
    access: "user",
    query: pageQuerySchema,
    status: 200,
    response: createPageSchema(favouriteCardSchema),
  },
  addFavourite: {
    method: "put",
    path: "/me/favourites/:id",
    summary: "Add an office to the user's favourites",
    access: "user",
    params: idParamsSchema,
    status: 204,
  },
  removeFavourite: {
    method: "delete",
    path: "/me/favourites/:id",
    summary: "Remove an office from the user's favourites",
    access: "user",
    params: idParamsSchema,
    status: 204,
  },
} as const satisfies EndpointTable;
