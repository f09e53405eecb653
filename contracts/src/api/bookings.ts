import { z } from "zod";

import { bookingDetailSchema, bookingSchema, bookingSeriesSchema } from "./bookingSchemas";
import { slotListField } from "./checkout";
import {
  createPageSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  pageQuerySchema,
} from "./common";
import type { EndpointTable } from "./endpoint";
import { ROLES } from "./roles";

const bookingListQuerySchema = pageQuerySchema.extend({
  role: z.enum(ROLES).default("dentist"),
  /** "past", and no segment, list the latest first; the others the soonest first. */
  segment: z.enum(["upcoming", "requests", "confirmed", "past"]).optional(),
});

const declineBodySchema = z.object({
  blockSlots: z.boolean().optional().describe("Blocks the released periods. Ignored for a dentist"),
});

const cancellationBodySchema = declineBodySchema.extend({
  expectedRefundCents: z.int().min(0).optional(),
  expectedSlots: slotListField
    .optional()
    .describe("The slots on the caller's screen. A booking with any other is not cancelled"),
});

export type DeclineBody = z.output<typeof declineBodySchema>;
export type CancellationBody = z.output<typeof cancellationBodySchema>;
export type BookingListQuery = z.output<typeof bookingListQuerySchema>;
export type BookingSegment = NonNullable<BookingListQuery["segment"]>;

export const bookingCall = {
  access: "user",
  params: idParamsSchema,
  status: 200,
  response: bookingDetailSchema,
} as const;
const seriesCall = { ...bookingCall, response: bookingSeriesSchema } as const;

export const bookingEndpoints = {
  listBookings: {
    method: "get",
    path: "/bookings",
    summary: "List the user's bookings as dentist or as advertiser",
    access: "user",
    query: bookingListQuerySchema,
    status: 200,
    response: createPageSchema(bookingSchema),
  },
  getBooking: {
    ...bookingCall,
    method: "get",
    path: "/bookings/:id",
    summary: "Read a booking with its timeline",
  },
  acceptBooking: {
    ...bookingCall,
    method: "post",
    path: "/bookings/:id/accept",
    summary: "Accept a request",
  },
  declineBooking: {
    ...bookingCall,
    method: "post",
    path: "/bookings/:id/decline",
    summary: "Decline a request and refund its total",
    body: declineBodySchema,
  },
  cancelBooking: {
    ...bookingCall,
    method: "post",
    path: "/bookings/:id/cancel",
    summary: "Cancel a booking, or all of an unpaid series",
    body: cancellationBodySchema,
  },
  refundBooking: {
    ...bookingCall,
    method: "post",
    path: "/bookings/:id/refund",
    summary: "Refund part of the owner's share, without changing the booking's status",
    headers: idempotencyHeadersSchema,
    body: z.object({ amountCents: z.int().min(1) }),
  },
  getBookingReceipt: {
    method: "get",
    path: "/bookings/:id/receipt",
    summary: "Download the PDF receipt of a paid booking, as its dentist",
    access: "user",
    params: idParamsSchema,
    status: 200,
    responseContentType: "application/pdf",
  },
  getBookingSeries: {
    ...seriesCall,
    method: "get",
    path: "/booking-series/:id",
    summary: "Read the bookings of a series",
  },
  acceptBookingSeries: {
    ...seriesCall,
    method: "post",
    path: "/booking-series/:id/accept",
    summary: "Accept every unanswered date of a series",
  },
  declineBookingSeries: {
    ...seriesCall,
    method: "post",
    path: "/booking-series/:id/decline",
    summary: "Decline every unanswered date of a series",
    body: declineBodySchema,
  },
  cancelBookingSeries: {
    ...seriesCall,
    method: "post",
    path: "/booking-series/:id/cancel",
    summary: "Cancel every date of a series that has not started",
    body: cancellationBodySchema,
  },
} as const satisfies EndpointTable;
