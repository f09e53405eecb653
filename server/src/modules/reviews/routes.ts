import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { createReview } from "./createReview";
import { listOfficeReviews } from "./listOfficeReviews";
import { replyToReview } from "./replyToReview";

export const reviewRoutes = [
  defineRoute(endpoints.createReview, (dependencies, { user, params, body }) =>
    createReview(dependencies, user.id, params.id, body),
  ),
  defineRoute(endpoints.listOfficeReviews, (dependencies, { user, params, query }) =>
    listOfficeReviews(dependencies, user.id, params.id, query),
  ),
  defineRoute(endpoints.replyToReview, (dependencies, { user, params, body }) =>
    replyToReview(dependencies, user.id, params.id, body.text),
  ),
];
