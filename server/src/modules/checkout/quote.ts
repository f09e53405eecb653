import type { Quote, QuoteRequest } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import { getRefundDeadline } from "../bookings/refundRules";
import { getBookableOffice } from "./bookableOffice";
import { planCheckout } from "./checkoutPlan";

export async function quoteCheckout(
  { clock, db }: Dependencies,
  dentistId: string,
  request: QuoteRequest,
): Promise<Quote> {
  const office = await getBookableOffice(db, request.officeId, dentistId);
  const plan = await planCheckout(db, office, request, clock.now());
  const slots = plan.slotGroups.flat();
  return {
    ...plan,
    slots: slots.map((slot) => ({
      ...slot,
      startsAt: slot.startsAt.toISOString(),
      endsAt: slot.endsAt.toISOString(),
    })),
    unavailableSlots: [...plan.slotsOutsideWindow, ...plan.unavailableSlots],
    refundDeadlineAt: slots[0] ? getRefundDeadline(slots[0].startsAt).toISOString() : null,
  };
}
