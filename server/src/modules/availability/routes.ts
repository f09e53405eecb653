import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { getAgenda } from "./agenda";
import { changeBlocks, replaceBlocks } from "./blocks";
import { getAvailability } from "./getAvailability";
import { getOfficeCalendar } from "./officeCalendar";
import { changeOpening, replaceOpenings } from "./openings";
import { replaceSchedule } from "./schedule";

export const availabilityRoutes = [
  defineRoute(endpoints.getAvailability, (dependencies, { user, params, query }) =>
    getAvailability(dependencies, user.id, params.id, query),
  ),
  defineRoute(endpoints.replaceBlocks, (dependencies, { user, params, body }) =>
    replaceBlocks(dependencies, user.id, params.id, body),
  ),
  defineRoute(endpoints.changeBlocks, async (dependencies, { user, params, body }) => ({
    days: await changeBlocks(dependencies, user.id, params.id, body),
  })),
  defineRoute(endpoints.replaceOpenings, (dependencies, { user, params, body }) =>
    replaceOpenings(dependencies, user.id, params.id, body),
  ),
  defineRoute(endpoints.changeOpening, async (dependencies, { user, params, body }) => ({
    days: await changeOpening(dependencies, user.id, params.id, body),
  })),
  defineRoute(endpoints.replaceSchedule, (dependencies, { user, params, body }) =>
    replaceSchedule(dependencies, user.id, params.id, body),
  ),
  defineRoute(endpoints.getOfficeCalendar, (dependencies, { user, params, query }) =>
    getOfficeCalendar(dependencies, user.id, params.id, query.month),
  ),
  defineRoute(endpoints.getAgenda, (dependencies, { user, query }) =>
    getAgenda(dependencies, user.id, query),
  ),
];
