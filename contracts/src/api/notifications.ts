import { z } from "zod";

import { createLineField } from "../input/fields";
import type { Period } from "../rules/periods";
import {
  createPageSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  slotSchema,
} from "./common";
import type { EndpointTable } from "./endpoint";

const REMINDER_TYPES = [
  "response_reminder",
  "booking_reminder",
  "review_reminder",
  "renewal_reminder",
] as const;

export const NOTIFICATION_TYPES = [
  // To the owner.
  "booking_requested",
  "booking_auto_accepted",
  "request_missed",
  "cancelled_by_dentist",
  "reschedule_requested",
  "reschedule_withdrawn",
  "reschedule_missed",
  "reschedule_auto_accepted",
  "review_received",
  "agenda_reminder",
  "payout_account_restricted",
  "payout_refunded",
  "payout_charged_back",
  "payout_restored",
  "office_suspended",
  "office_reinstated",
  "office_booking_cancelled_by_operator",
  // To the dentist.
  "booking_confirmed",
  "booking_declined",
  "request_timed_out",
  "cancelled_by_owner",
  "owner_account_deleted",
  "cancelled_by_operator",
  "booked_office_suspended",
  "booked_office_reinstated",
  "reschedule_accepted",
  "reschedule_declined",
  "reschedule_timed_out",
  "booking_expired",
  "late_payment_received",
  "payment_confirmed_late",
  "refund_succeeded",
  "refund_needs_attention",
  "refund_on_hold",
  "refund_reversed",
  "chargeback_received",
  "chargeback_reversed",
  "slot_available",
  // To both.
  "cancelled_by_refund",
  "report_dismissed",
  "report_refunded",
  "report_upheld",
  ...REMINDER_TYPES,
] as const;

export type ReminderType = (typeof REMINDER_TYPES)[number];
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** One dentist's periods at one office on one date. */
export interface ReminderVisit {
  dentistId: string;
  /** Null once the dentist has deleted their account. */
  dentistName: string | null;
  officeName: string;
  periods: Period[];
}

/** The values that an `agenda_reminder` stores. */
export interface ReminderAgenda {
  date: string;
  visits: ReminderVisit[];
  omittedVisitCount: number;
}

const notificationSchema = z.object({
  id: idSchema,
  type: z.enum(NOTIFICATION_TYPES),
  bookingId: idSchema.nullable(),
  officeId: idSchema.nullable(),
  slot: slotSchema.optional().describe("The slot of a `slot_available` notification"),
  /** Set when `type` is "agenda_reminder". */
  agendaDate: dateSchema.optional(),
  /** `title` and `body` are in the user's current language. */
  title: z.string(),
  body: z.string(),
  readAt: instantSchema.nullable(),
  createdAt: instantSchema,
});

const badgesSchema = z.object({
  unreadNotificationCount: z.int(),
  /** Requests that await the user's answer as an owner. A series counts once. */
  pendingRequestCount: z.int(),
});

const deviceSchema = z.object({
  pushId: createLineField(512).min(1),
  platform: createLineField(20).min(1),
});

export type InboxNotification = z.output<typeof notificationSchema>;
export type Badges = z.output<typeof badgesSchema>;
export type Device = z.output<typeof deviceSchema>;

export const notificationEndpoints = {
  listNotifications: {
    method: "get",
    path: "/notifications",
    summary: "List the user's notifications for both roles, newest first",
    access: "user",
    query: pageQuerySchema,
    status: 200,
    response: createPageSchema(notificationSchema),
  },
  markNotificationRead: {
    method: "post",
    path: "/notifications/:id/read",
    summary: "Mark one notification as read",
    access: "user",
    params: idParamsSchema,
    status: 204,
  },
  markAllNotificationsRead: {
    method: "post",
    path: "/notifications/read",
    summary: "Mark every notification as read",
    access: "user",
    status: 204,
  },
  getBadges: {
    method: "get",
    path: "/me/badges",
    summary: "Count unread notifications and requests that await an answer",
    access: "user",
    status: 200,
    response: badgesSchema,
  },
  registerDevice: {
    method: "post",
    path: "/devices",
    summary: "Register the phone for push messages until its session ends",
    access: "user",
    body: deviceSchema,
    status: 204,
  },
} as const satisfies EndpointTable;
