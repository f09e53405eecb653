import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { getBooking } from "../bookings/bookingQueries";
import { createReport } from "./createReport";
import { reportBooking } from "./reportBooking";
import { blockAuthor, blockDentist, deleteUserBlock, listUserBlocks } from "./userBlocks";

export const moderationRoutes = [
  defineRoute(endpoints.reportOffice, (dependencies, { user, params, body }) =>
    createReport(dependencies, user.id, { kind: "office", id: params.id }, body),
  ),
  defineRoute(endpoints.reportReview, (dependencies, { user, params, body }) =>
    createReport(dependencies, user.id, { kind: "review", id: params.id }, body),
  ),
  defineRoute(endpoints.reportReviewReply, (dependencies, { user, params, body }) =>
    createReport(dependencies, user.id, { kind: "reply", id: params.id }, body),
  ),
  defineRoute(endpoints.reportBooking, async (dependencies, { params, body, ...viewer }) => {
    await reportBooking(dependencies, viewer.user.id, params.id, body);
    return getBooking(dependencies, viewer, params.id);
  }),
  defineRoute(endpoints.blockOfficeOwner, (dependencies, { user, params }) =>
    blockAuthor(dependencies, user.id, { kind: "office", id: params.id }),
  ),
  defineRoute(endpoints.blockReviewAuthor, (dependencies, { user, params }) =>
    blockAuthor(dependencies, user.id, { kind: "review", id: params.id }),
  ),
  defineRoute(endpoints.blockDentist, (dependencies, { user, params }) =>
    blockDentist(dependencies, user.id, params.id),
  ),
  defineRoute(endpoints.listUserBlocks, (dependencies, { user, query }) =>
    listUserBlocks(dependencies, user.id, query),
  ),
  defineRoute(endpoints.deleteUserBlock, (dependencies, { user, params }) =>
    deleteUserBlock(dependencies, user.id, params.id),
  ),
];
