import { PIX_REFUND_WINDOW_DAYS, type Quote, type QuoteRequest } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import { addMilliseconds, DAY_MS } from "../../time/durations";
import { listOwnBookings } from "../availability/ownBookings";
import { getRefundDeadline } from "../bookings/refundRules";
import { getBookableOffice } from "./bookableOffice";
import { planCheckout } from "./checkoutPlan";
import { listOverlappingSlots } from "./overlappingSlots";

export async function quoteCheckout(
  { clock, db }: Dependencies,
  dentistId: string,
  request: QuoteRequest,
): Promise<Quote> {
  const office = await getBookableOffice(db, request.officeId, dentistId);
  const now = clock.now();
  const plan = await planCheckout(db, office, request, now);
  const pixRefundWindowEnd = addMilliseconds(now, PIX_REFUND_WINDOW_DAYS * DAY_MS);
  const slots = plan.slotGroups.flat();
  const { timeZone } = office.snapshot;
  return {
    ...plan,
    slots: slots.map((slot) => ({
      ...slot,
      startsAt: slot.startsAt.toISOString(),
      endsAt: slot.endsAt.toISOString(),
    })),
    unavailableSlots: [...plan.slotsOutsideWindow, ...plan.unavailableSlots],
    ownBookings: await listOwnBookings(db, dentistId, office.id),
    overlappingSlots: await listOverlappingSlots(db, dentistId, { slots, timeZone }),
    exceedsPixRefundWindow: slots.some(({ endsAt }) => endsAt > pixRefundWindowEnd),
    refundDeadlineAt: slots[0] ? getRefundDeadline(slots[0].startsAt).toISOString() : null,
  };
}
