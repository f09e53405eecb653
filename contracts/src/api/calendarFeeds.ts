import { z } from "zod";

import { instantSchema } from "./common";
import type { EndpointTable } from "./endpoint";

const calendarFeedStatusSchema = z.object({
  /** Null when the user has no feed. */
  createdAt: instantSchema.nullable(),
});

/** The server stores a hash of the token in `url`, so no other response has it. */
const calendarFeedLinkSchema = z.object({ url: z.string(), createdAt: instantSchema });

export type CalendarFeedStatus = z.output<typeof calendarFeedStatusSchema>;
export type CalendarFeedLink = z.output<typeof calendarFeedLinkSchema>;

const ownFeedCall = { path: "/me/calendar-feed", access: "user" } as const;

export const calendarFeedEndpoints = {
  getCalendarFeedStatus: {
    ...ownFeedCall,
    method: "get",
    summary: "Read whether the user has an iCalendar feed",
    status: 200,
    response: calendarFeedStatusSchema,
  },
  createCalendarFeed: {
    ...ownFeedCall,
    method: "post",
    summary: "Create the secret link of the user's iCalendar feed, and revoke the previous one",
    status: 201,
    response: calendarFeedLinkSchema,
  },
  deleteCalendarFeed: {
    ...ownFeedCall,
    method: "delete",
    summary: "Revoke the link of the user's iCalendar feed",
    status: 204,
  },
  getCalendarFeed: {
    method: "get",
    path: "/calendar-feed.ics",
    summary: "Download a user's confirmed bookings as iCalendar",
    access: "public",
    // A query parameter, because the request log has each path.
    query: z.object({ token: z.string().max(100) }),
    status: 200,
    responseContentType: "text/calendar",
  },
} as const satisfies EndpointTable;
