import { z } from "zod";

import {
  BOOKING_EVENT_TYPES,
  BOOKING_REPORT_REASONS,
  BOOKING_STATUS_REASONS,
  BOOKING_STATUSES,
  PAYMENT_METHODS,
  PAYOUT_STATUSES,
  REFUND_CAUSES,
  REFUND_ITEM_STATUSES,
  REFUND_STATUSES,
} from "../rules/bookings";
import {
  centsSchema,
  dateSchema,
  equipmentSchema,
  idSchema,
  instantSchema,
  periodSchema,
  slotSchema,
  ufSchema,
} from "./common";
import { ROLES } from "./roles";

export const bookingSlotSchema = z.object({
  date: dateSchema,
  period: periodSchema,
  priceCents: centsSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
});

/** Each field is null until the viewer may see it, and after the account is deleted. */
const partySchema = z.object({
  fullName: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
});

const refundItemSchema = z.object({
  cause: z.enum(REFUND_CAUSES),
  status: z.enum(REFUND_ITEM_STATUSES),
  amountCents: centsSchema,
});

/** Complete apart from the timeline, so that a cached list can serve Booking detail offline. */
export const bookingSchema = z.object({
  id: idSchema,
  /** Increases whenever the status, slots, reschedule request, refunds, review or reports change. */
  version: z.int(),
  officeId: idSchema,
  dentistId: idSchema,
  viewerRole: z.enum(ROLES),
  status: z.enum(BOOKING_STATUSES),
  statusReason: z.enum(BOOKING_STATUS_REASONS).nullable(),
  slots: z.array(bookingSlotSchema),
  /** The slots that were paid for. Null until a reschedule replaces them. */
  originalSlots: z.array(slotSchema).nullable(),
  /** `subtotalCents` is the price of its `slots` when it was made. Nobody is charged it. */
  rescheduleRequest: z
    .object({
      slots: z.array(slotSchema),
      expiresAt: instantSchema,
      subtotalCents: centsSchema,
      /** The booking's deadline if the owner accepts. It can be in the past. */
      refundDeadlineAt: instantSchema,
    })
    .nullable(),

  subtotalCents: centsSchema,
  feeCents: centsSchema,
  totalCents: centsSchema,
  method: z.enum(PAYMENT_METHODS),
  paymentIntentId: z.string().nullable(),
  pixCode: z.string().nullable(),
  checkoutUrl: z.string().nullable(),
  /** Oldest first. */
  refunds: z.array(refundItemSchema),
  /** The sum of the `refunds` that are not reversed, and the least advanced status among them. */
  refundCents: centsSchema.nullable(),
  refundStatus: z.enum(REFUND_STATUSES).nullable(),
  /** External refunds of the payment that the operator has not yet assigned to a booking. */
  unassignedRefundCents: centsSchema,
  payoutStatus: z.enum(PAYOUT_STATUSES).nullable(),
  /** The owner's share, net of refunds. */
  payoutCents: centsSchema.nullable(),
  /** The refund that a cancellation or decline by the viewer would grant. Null unless active. */
  cancellationRefundCents: centsSchema.nullable(),

  createdAt: instantSchema,
  paidAt: instantSchema.nullable(),
  confirmedAt: instantSchema.nullable(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  holdExpiresAt: instantSchema.nullable(),
  responseDeadlineAt: instantSchema.nullable(),
  refundDeadlineAt: instantSchema.nullable(),
  reviewDeadlineAt: instantSchema.nullable(),
  /** Null unless the booking is confirmed, completed or was cancelled after its refund deadline. */
  reportDeadlineAt: instantSchema.nullable(),

  /** `position` counts from 1. `totalCents` is the amount of the shared payment. */
  series: z
    .object({ id: idSchema, position: z.int(), bookingCount: z.int(), totalCents: centsSchema })
    .nullable(),
  /** The office as it was when booked, with its current cover. */
  office: z.object({
    title: z.string(),
    /** The office's current nickname. Null for the dentist. */
    nickname: z.string().nullable(),
    neighbourhood: z.string(),
    city: z.string(),
    uf: ufSchema,
    timeZone: z.string(),
    equipment: z.array(equipmentSchema),
    rules: z.string().nullable(),
    coverUrl: z.string().nullable(),
    coverThumbhash: z.string().nullable(),
  }),
  /** For the dentist, null unless the booking is confirmed or completed. */
  address: z
    .object({
      street: z.string(),
      number: z.string(),
      complement: z.string().nullable(),
      cep: z.string().nullable(),
      lat: z.number(),
      lng: z.number(),
    })
    .nullable(),
  /** Null unless the booking is confirmed. */
  arrivalInstructions: z.string().nullable(),
  /** True once the owner has deleted their account, so the office cannot be booked again. */
  isOwnerDeleted: z.boolean(),
  /** True if the viewer has blocked the other party. A block by the other party is never shown. */
  isOtherPartyBlocked: z.boolean(),
  /** The dentist's history with this owner, at all offices. Null for the dentist. */
  dentistHistory: z
    .object({
      completedBookingCount: z.int(),
      /** Whether any booking was ever confirmed, which `trustDentist` requires. */
      hasConfirmedBooking: z.boolean(),
      isTrusted: z.boolean(),
    })
    .nullable(),
  /** If true, the owner cannot accept, and the dentist's cancellation refunds the total. */
  isOfficeSuspended: z.boolean(),
  /** The viewer's own latest report of a problem. */
  report: z
    .object({ reason: z.enum(BOOKING_REPORT_REASONS), status: z.enum(["open", "closed"]) })
    .nullable(),
  owner: partySchema,
  dentist: partySchema.extend({ cro: z.string().nullable(), croUf: ufSchema.nullable() }),
  review: z.object({ stars: z.int(), text: z.string().nullable() }).nullable(),
});

const slotChangeSchema = z.object({ oldSlots: z.array(slotSchema), newSlots: z.array(slotSchema) });

export const bookingDetailSchema = bookingSchema.extend({
  events: z.array(
    z.object({
      type: z.enum(BOOKING_EVENT_TYPES),
      amountCents: centsSchema.nullable(),
      /** Null unless the event belongs to a reschedule. */
      slotChange: slotChangeSchema.nullable(),
      createdAt: instantSchema,
    }),
  ),
});

export const bookingSeriesSchema = z.object({ id: idSchema, bookings: z.array(bookingSchema) });

export type BookingSlot = z.output<typeof bookingSlotSchema>;
export type SlotChange = z.output<typeof slotChangeSchema>;
export type RefundItem = z.output<typeof refundItemSchema>;
export type Booking = z.output<typeof bookingSchema>;
export type BookingDetail = z.output<typeof bookingDetailSchema>;
export type BookingSeries = z.output<typeof bookingSeriesSchema>;
