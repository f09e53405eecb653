import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { searchOffices } from "./searchOffices";

export const searchRoutes = [
  defineRoute(endpoints.searchOffices, ({ clock, db }, { user, query, origin }) =>
    searchOffices(db, { viewerId: user.id, query, now: clock.now(), origin }),
  ),
];
