import type { Booking } from "@meumocho/contracts";

import { getSlotTimes } from "../availability/slotTimes";
import { getTimeRange, hasRescheduleRequest, type BookingRow } from "./bookingRows";
import { getFixedRefundDeadline, getRefundDeadline } from "./refundRules";

export function toRescheduleRequest(booking: BookingRow): Booking["rescheduleRequest"] {
  if (!hasRescheduleRequest(booking)) return null;

  const slots = booking.rescheduleSlots;
  const { startsAt } = getTimeRange(slots.map((slot) => getSlotTimes(slot, booking.timeZone)));
  const refundDeadline = getFixedRefundDeadline(booking) ?? getRefundDeadline(startsAt);
  return {
    slots,
    expiresAt: booking.rescheduleExpiresAt.toISOString(),
    subtotalCents: booking.rescheduleSubtotalCents,
    refundDeadlineAt: refundDeadline.toISOString(),
  };
}
