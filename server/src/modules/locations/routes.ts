import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { suggestAddresses } from "./addressSuggestions";
import { CITIES } from "./cities";
import { suggestCities } from "./citySuggestions";
import { getSuggestionPage } from "./suggestionPage";

export const locationRoutes = [
  defineRoute(endpoints.listCities, ({ db }, { query }) =>
    getSuggestionPage(query, (limit) => suggestCities(db, { ...query, limit }), CITIES.length),
  ),
  defineRoute(endpoints.listAddresses, ({ db }, { query }) =>
    getSuggestionPage(query, (limit) => suggestAddresses(db, { ...query, limit })),
  ),
];
