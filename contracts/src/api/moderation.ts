import { z } from "zod";

import { allowBlank, createTextField } from "../input/fields";
import { BOOKING_REPORT_REASONS, type BookingReportReason } from "../rules/bookings";
import { bookingCall } from "./bookings";
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from "./common";
import type { EndpointTable } from "./endpoint";
import type { Role } from "./roles";

export const REPORT_REASONS = [
  "offensive",
  "misleading",
  "fraud",
  "personal_data",
  "spam",
  "other",
] as const;

export const MAX_REPORT_LENGTH = 1000;

export const reportInputSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  text: allowBlank(createTextField(MAX_REPORT_LENGTH)).optional(),
});

export const BOOKING_REPORT_REASONS_BY_ROLE: Record<Role, BookingReportReason[]> = {
  dentist: ["no_access", "broken_equipment", "not_as_listed", "other"],
  advertiser: ["no_show", "damage", "other"],
};

export const bookingReportInputSchema = reportInputSchema.extend({
  reason: z.enum(BOOKING_REPORT_REASONS),
});

/** Identifies the blocked user only by a value that was already visible to the blocker. */
const userBlockSchema = z.object({
  /** The block's own id, not the user's. */
  id: idSchema,
  /** Set when the user was blocked as the owner of this office. */
  officeTitle: z.string().nullable(),
  /** Set when the user was blocked as the author of a review, unless the account is deleted. */
  authorName: z.string().nullable(),
  /** Set when the user was blocked as the dentist of a booking. */
  dentistName: z.string().nullable(),
  createdAt: instantSchema,
});

export type ReportReason = (typeof REPORT_REASONS)[number];
export type ReportInput = z.output<typeof reportInputSchema>;
export type BookingReportInput = z.output<typeof bookingReportInputSchema>;
export type UserBlock = z.output<typeof userBlockSchema>;

export const moderationEndpoints = {
  reportOffice: {
    method: "post",
    path: "/offices/:id/report",
    summary: "Report an office to the operator",
    access: "user",
    params: idParamsSchema,
    body: reportInputSchema,
    status: 204,
  },
  reportReview: {
    method: "post",
    path: "/reviews/:id/report",
    summary: "Report a review to the operator",
    access: "user",
    params: idParamsSchema,
    body: reportInputSchema,
    status: 204,
  },
  reportReviewReply: {
    method: "post",
    path: "/reviews/:id/reply/report",
    summary: "Report the owner's reply to a review to the operator",
    access: "user",
    params: idParamsSchema,
    body: reportInputSchema,
    status: 204,
  },
  reportBooking: {
    ...bookingCall,
    method: "post",
    path: "/bookings/:id/report",
    summary: "Report a problem with a booking to the operator",
    body: bookingReportInputSchema,
  },
  blockOfficeOwner: {
    method: "post",
    path: "/offices/:id/block-owner",
    summary: "Block an office's owner: hide their content and stop new bookings with them",
    access: "user",
    params: idParamsSchema,
    status: 204,
  },
  blockReviewAuthor: {
    method: "post",
    path: "/reviews/:id/block-author",
    summary: "Block a review's author: hide their content and stop new bookings with them",
    access: "user",
    params: idParamsSchema,
    status: 204,
  },
  blockDentist: {
    method: "post",
    path: "/bookings/:id/block-dentist",
    summary: "Block a booking's dentist, as its owner: stop new bookings with them",
    access: "user",
    params: idParamsSchema,
    status: 204,
  },
  listUserBlocks: {
    method: "get",
    path: "/me/user-blocks",
    summary: "List the user's blocks of other users, newest first",
    access: "user",
    query: pageQuerySchema,
    status: 200,
    response: createPageSchema(userBlockSchema),
  },
  deleteUserBlock: {
    method: "delete",
    path: "/me/user-blocks/:id",
    summary: "Unblock a user",
    access: "user",
    params: idParamsSchema,
    status: 204,
  },
} as const satisfies EndpointTable;
