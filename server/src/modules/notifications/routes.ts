import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { registerDevice } from "./devices";
import {
  getBadges,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from "./inbox";

export const notificationRoutes = [
  defineRoute(endpoints.listNotifications, (dependencies, { user, query }) =>
    listNotifications(dependencies, user.id, query),
  ),
  defineRoute(endpoints.markNotificationRead, (dependencies, { user, params }) =>
    markNotificationRead(dependencies, user.id, params.id),
  ),
  defineRoute(endpoints.markAllNotificationsRead, (dependencies, { user }) =>
    markAllNotificationsRead(dependencies, user.id),
  ),
  defineRoute(endpoints.getBadges, (dependencies, { user }) => getBadges(dependencies, user.id)),
  defineRoute(endpoints.registerDevice, (dependencies, { user, body }) =>
    registerDevice(dependencies, user, body),
  ),
];
