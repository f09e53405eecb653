import { z } from "zod";

import { addFieldError } from "../input/fieldErrors";
import { idField } from "../input/fields";
import { PAYMENT_METHODS } from "../rules/bookings";
import { areSlotsOverlapping, MAX_SLOTS_PER_CHECKOUT } from "../rules/periods";
import { availabilitySchema } from "./availability";
import { bookingDetailSchema, bookingSeriesSchema, bookingSlotSchema } from "./bookingSchemas";
import {
  centsSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  slotField,
  slotSchema,
} from "./common";
import type { EndpointTable } from "./endpoint";

export const slotListField = z
  .array(slotField)
  .min(1)
  .max(MAX_SLOTS_PER_CHECKOUT, { abort: true })
  .superRefine((slots, context) => {
    slots.forEach((slot, index) => {
      const isOverlapping = slots.slice(0, index).some((other) => areSlotsOverlapping(slot, other));
      if (isOverlapping) addFieldError(context, "slots_overlap", [index]);
    });
  });

const selectionSchema = z.object({ officeId: idField, slots: slotListField });

const quoteRequestSchema = selectionSchema.extend({ isSeries: z.boolean().default(false) });

const checkoutRequestSchema = selectionSchema.extend({
  method: z.enum(PAYMENT_METHODS),
  /** The total that the client displayed. The server refuses the checkout if its own differs. */
  expectedTotalCents: z.int().min(0).optional(),
});

export const overlappingSlotSchema = slotSchema.extend({ officeTitle: z.string() });

/** The amounts and the deadline cover `slots`, which are the available ones. */
const quoteSchema = z.object({
  slots: z.array(bookingSlotSchema),
  unavailableSlots: z.array(slotSchema),
  // `firstDate` and `ownBookings` let the client name the cause of an unavailable slot.
  firstDate: availabilitySchema.shape.firstDate,
  ownBookings: availabilitySchema.shape.ownBookings,
  /** The slots of the caller's active bookings that overlap `slots`. */
  overlappingSlots: z.array(overlappingSlotSchema),
  subtotalCents: centsSchema,
  feeCents: centsSchema,
  totalCents: centsSchema,
  /** In a series, the deadline of the first date. It can be in the past. */
  refundDeadlineAt: instantSchema.nullable(),
  /** A slot ends more than `PIX_REFUND_WINDOW_DAYS` from now. */
  exceedsPixRefundWindow: z.boolean(),
});

const seriesRenewalSchema = z.object({
  officeId: idSchema,
  /** They are within the booking window, and can be unavailable. */
  slots: z.array(slotSchema),
  /** Null if `slots` is empty. */
  quote: quoteSchema.nullable(),
});

export type SeriesRenewal = z.output<typeof seriesRenewalSchema>;
export type QuoteRequest = z.output<typeof quoteRequestSchema>;
export type CheckoutRequest = z.output<typeof checkoutRequestSchema>;
export type Quote = z.output<typeof quoteSchema>;

const checkoutCall = {
  method: "post",
  access: "dentist",
  headers: idempotencyHeadersSchema,
  body: checkoutRequestSchema,
  status: 201,
} as const;

export const checkoutEndpoints = {
  quoteCheckout: {
    method: "post",
    path: "/booking-quotes",
    summary: "Price a selection of slots without holding them",
    access: "dentist",
    body: quoteRequestSchema,
    status: 200,
    response: quoteSchema,
  },
  getSeriesRenewal: {
    method: "get",
    path: "/booking-series/:id/renewal",
    summary: "List and price the slots that continue a series, as its dentist",
    access: "user",
    params: idParamsSchema,
    status: 200,
    response: seriesRenewalSchema,
  },
  createBooking: {
    ...checkoutCall,
    path: "/bookings",
    summary: "Hold slots as one booking and start its payment",
    response: bookingDetailSchema,
  },
  createBookingSeries: {
    ...checkoutCall,
    path: "/booking-series",
    summary: "Hold slots as one booking per date, under one payment",
    response: bookingSeriesSchema,
  },
} as const satisfies EndpointTable;
