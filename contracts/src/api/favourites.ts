import { createPageSchema, idParamsSchema, pageQuerySchema } from "./common";
import type { EndpointTable } from "./endpoint";
import { officeCardSchema } from "./search";

export const favouriteEndpoints = {
  listFavourites: {
    method: "get",
    path: "/me/favourites",
    summary: "List the user's favourite offices that are bookable, last added first",
    access: "user",
    query: pageQuerySchema,
    status: 200,
    response: createPageSchema(officeCardSchema),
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
