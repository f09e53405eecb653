import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { createFeedLink, deleteFeedLink, getFeedStatus, getFeedUser } from "./feedLinks";
import { renderFeed } from "./renderFeed";

export const calendarFeedRoutes = [
  defineRoute(endpoints.getCalendarFeedStatus, ({ db }, { user }) => getFeedStatus(db, user.id)),
  defineRoute(endpoints.createCalendarFeed, (dependencies, { user, origin }) =>
    createFeedLink(dependencies, user, origin),
  ),
  defineRoute(endpoints.deleteCalendarFeed, ({ db }, { user }) => deleteFeedLink(db, user.id)),
  defineRoute(endpoints.getCalendarFeed, async (dependencies, { query, response }) => {
    const user = await getFeedUser(dependencies.db, query.token);
    response.type("text/calendar").send(await renderFeed(dependencies, user));
  }),
];
