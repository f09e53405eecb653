import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { getBooking } from "../bookings/bookingQueries";
import { closeReschedule } from "./closeReschedule";
import { requestReschedule } from "./requestReschedule";
import { getRescheduleOptions } from "./rescheduleOptions";

export const rescheduleRoutes = [
  defineRoute(endpoints.getRescheduleOptions, (dependencies, { params, user }) =>
    getRescheduleOptions(dependencies, user.id, params.id),
  ),
  defineRoute(endpoints.requestReschedule, async (dependencies, { params, body, ...viewer }) => {
    await requestReschedule(dependencies, viewer.user.id, params.id, body.slots);
    return getBooking(dependencies, viewer, params.id);
  }),
  defineRoute(endpoints.withdrawReschedule, async (dependencies, { params, ...viewer }) => {
    await closeReschedule(dependencies, viewer.user.id, params.id, "reschedule_withdrawn");
    return getBooking(dependencies, viewer, params.id);
  }),
  defineRoute(endpoints.acceptReschedule, async (dependencies, { params, body, ...viewer }) => {
    await closeReschedule(dependencies, viewer.user.id, params.id, "reschedule_accepted", body);
    return getBooking(dependencies, viewer, params.id);
  }),
  defineRoute(endpoints.declineReschedule, async (dependencies, { params, body, ...viewer }) => {
    await closeReschedule(dependencies, viewer.user.id, params.id, "reschedule_declined", body);
    return getBooking(dependencies, viewer, params.id);
  }),
];
