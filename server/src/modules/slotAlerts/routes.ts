import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { createSlotAlert, deleteSlotAlert, listSlotAlerts } from "./slotAlerts";

export const slotAlertRoutes = [
  defineRoute(endpoints.createSlotAlert, (dependencies, { user, params, body }) =>
    createSlotAlert(dependencies, user.id, params.id, body),
  ),
  defineRoute(endpoints.listSlotAlerts, (dependencies, { user }) =>
    listSlotAlerts(dependencies, user.id),
  ),
  defineRoute(endpoints.deleteSlotAlert, (dependencies, { user, params }) =>
    deleteSlotAlert(dependencies, user.id, params.id),
  ),
];
