import { z } from "zod";

import { availabilitySchema } from "./availability";
import { bookingCall } from "./bookings";
import { overlappingSlotSchema, slotListField } from "./checkout";
import { periodPriceSchema, slotSchema } from "./common";
import type { EndpointTable } from "./endpoint";

/** The office's availability, in which the booking's own periods count as free. */
const rescheduleOptionsSchema = availabilitySchema.extend({
  prices: z.array(periodPriceSchema),
  isImmediate: z
    .boolean()
    .describe("A request that costs no more than was paid is accepted at once"),
  nonRefundableSlots: z
    .array(slotSchema)
    .describe("The available slots whose refund deadline has already passed"),
  overlappingSlots: z
    .array(overlappingSlotSchema.extend({ overlappedSlots: z.array(slotSchema) }))
    .describe("The slots of the caller's other bookings, each with the available ones it overlaps"),
});

export type RescheduleOptions = z.output<typeof rescheduleOptionsSchema>;

const answerCall = {
  ...bookingCall,
  method: "post",
  body: z.object({
    expectedSlots: slotListField.optional().describe("The requested slots on the owner's screen"),
  }),
} as const;

export const rescheduleEndpoints = {
  getRescheduleOptions: {
    ...bookingCall,
    method: "get",
    path: "/bookings/:id/reschedule-options",
    summary: "List the slots that a booking can move to, with today's prices",
    response: rescheduleOptionsSchema,
  },
  requestReschedule: {
    ...bookingCall,
    method: "post",
    path: "/bookings/:id/reschedule",
    summary: "Ask to move a confirmed booking, and hold the new slots",
    body: z.object({ slots: slotListField }),
  },
  withdrawReschedule: {
    ...bookingCall,
    method: "delete",
    path: "/bookings/:id/reschedule",
    summary: "Withdraw the open reschedule request",
  },
  acceptReschedule: {
    ...answerCall,
    path: "/bookings/:id/reschedule/accept",
    summary: "Move the booking to the requested slots",
  },
  declineReschedule: {
    ...answerCall,
    path: "/bookings/:id/reschedule/decline",
    summary: "Decline the reschedule request, and keep the booking as it is",
  },
} as const satisfies EndpointTable;
