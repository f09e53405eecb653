import { REFUND_NOTICE_HOURS } from "@meumocho/contracts";

import { addMilliseconds, HOUR_MS } from "../../time/durations";
import type { Split } from "../payments/paymentGateway";
import type { BookingRow } from "./bookingRows";
import type { RefundRule } from "./transitionTable";

/** From this instant on, a dentist who cancels a confirmed booking gets nothing back. */
export function getRefundDeadline(startsAt: Date): Date {
  return addMilliseconds(startsAt, -REFUND_NOTICE_HOURS * HOUR_MS);
}

/** The refund that `rule` grants, before the cap at what each party still holds. */
export function calculateRefundSplit(
  booking: BookingRow,
  rule: RefundRule | undefined,
  now: Date,
): Split {
  if (rule === "total") {
    return { ownerCents: booking.subtotalCents, platformCents: booking.feeCents };
  }
  if (rule === "subtotal_until_deadline" && now < getRefundDeadline(booking.startsAt)) {
    return { ownerCents: booking.subtotalCents, platformCents: 0 };
  }
  return { ownerCents: 0, platformCents: 0 };
}
