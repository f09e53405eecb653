import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { addFavourite, listFavourites, removeFavourite } from "./favourites";

export const favouriteRoutes = [
  defineRoute(endpoints.listFavourites, (dependencies, { user, query, origin }) =>
    listFavourites(dependencies, user.id, query, origin),
  ),
  defineRoute(endpoints.addFavourite, (dependencies, { user, params }) =>
    addFavourite(dependencies, user.id, params.id),
  ),
  defineRoute(endpoints.removeFavourite, (dependencies, { user, params }) =>
    removeFavourite(dependencies, user.id, params.id),
  ),
];
