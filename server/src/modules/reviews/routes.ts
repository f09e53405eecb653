import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { listOfficeReviews } from "./listOfficeReviews";

export const reviewRoutes = [
  defineRoute(endpoints.listOfficeReviews, (dependencies, { user, params, query }) =>
    listOfficeReviews(dependencies, user.id, params.id, query),
  ),
];
