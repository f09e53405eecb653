import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { suggestAddresses } from "./addressSuggestions";
import { CITIES } from "./cities";
import { suggestCities } from "./citySuggestions";
import { suggestLocations } from "./locationSuggestions";
import { getSuggestionPage } from "./suggestionPage";

export const locationRoutes = [
  defineRoute(endpoints.listCities, ({ db }, { query }) =>
    getSuggestionPage(query, (limit) => suggestCities(db, { ...query, limit }), CITIES.length),
  ),
  defineRoute(endpoints.listLocations, ({ db }, { query }) =>
    getSuggestionPage(query, (limit) => suggestLocations(db, { ...query, limit })),
  ),
  defineRoute(endpoints.listAddresses, ({ db }, { query }) =>
    getSuggestionPage(query, (limit) => suggestAddresses(db, { ...query, limit })),
  ),
];
