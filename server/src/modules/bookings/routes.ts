import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { answerBooking, answerSeries, cancelBooking, cancelSeries } from "./bookingActions";
import { getBooking, getSeries, listBookings } from "./bookingQueries";
import { refundAsOwner } from "./discretionaryRefunds";

export const bookingRoutes = [
  defineRoute(endpoints.listBookings, (dependencies, { query, ...viewer }) =>
    listBookings(dependencies, viewer, query),
  ),
  defineRoute(endpoints.getBooking, (dependencies, { params, ...viewer }) =>
    getBooking(dependencies, viewer, params.id),
  ),
  defineRoute(endpoints.acceptBooking, async (dependencies, { params, ...viewer }) => {
    await answerBooking(dependencies, viewer.user.id, params.id, "owner_accepted");
    return getBooking(dependencies, viewer, params.id);
  }),
  defineRoute(endpoints.declineBooking, async (dependencies, { params, body, ...viewer }) => {
    await answerBooking(dependencies, viewer.user.id, params.id, "owner_declined", body);
    return getBooking(dependencies, viewer, params.id);
  }),
  defineRoute(endpoints.cancelBooking, async (dependencies, { params, body, ...viewer }) => {
    await cancelBooking(dependencies, viewer.user.id, params.id, body);
    return getBooking(dependencies, viewer, params.id);
  }),
  defineRoute(endpoints.refundBooking, async (dependencies, request) => {
    const { user, params, headers, body } = request;
    const idempotencyKey = headers["idempotency-key"];
    await refundAsOwner(dependencies, user.id, params.id, body.amountCents, idempotencyKey);
    return getBooking(dependencies, request, params.id);
  }),
  defineRoute(endpoints.getBookingSeries, (dependencies, { params, ...viewer }) =>
    getSeries(dependencies, viewer, params.id),
  ),
  defineRoute(endpoints.acceptBookingSeries, async (dependencies, { params, ...viewer }) => {
    await answerSeries(dependencies, viewer.user.id, params.id, "owner_accepted");
    return getSeries(dependencies, viewer, params.id);
  }),
  defineRoute(endpoints.declineBookingSeries, async (dependencies, { params, body, ...viewer }) => {
    await answerSeries(dependencies, viewer.user.id, params.id, "owner_declined", body);
    return getSeries(dependencies, viewer, params.id);
  }),
  defineRoute(endpoints.cancelBookingSeries, async (dependencies, { params, body, ...viewer }) => {
    await cancelSeries(dependencies, viewer.user.id, params.id, body);
    return getSeries(dependencies, viewer, params.id);
  }),
];
