import { compareSlots } from "@meumocho/contracts";

import { lockOffice, lockUser } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import { findPreviousResult, identifyRequest } from "../../http/idempotency";
import { ProblemError } from "../../http/problem";
import type { PaymentRow } from "../payments/paymentRows";
import { getBookableOffice } from "./bookableOffice";
import {
  assertBelowAbandonedCheckoutLimit,
  assertBelowUnpaidCheckoutLimit,
} from "./checkoutLimits";
import { assertSlotsAvailable, planCheckout, type CheckoutPlan } from "./checkoutPlan";
import { insertCheckout, type Checkout } from "./insertCheckout";

function assertPlanMatchesRequest(
  plan: CheckoutPlan,
  { slots, expectedTotalCents }: Checkout,
): void {
  assertSlotsAvailable(plan, slots);
  if (expectedTotalCents !== undefined && expectedTotalCents !== plan.totalCents) {
    throw new ProblemError(
      "price_changed",
      `expectedTotalCents is ${expectedTotalCents}, but the total is now ${plan.totalCents}`,
    );
  }
}

/** Commits the payment, its bookings and their occupancies. A repeated request finds its payment. */
export function holdSlots({ clock, db }: Dependencies, checkout: Checkout): Promise<PaymentRow> {
  const { dentistId, idempotencyKey, isSeries, method, officeId } = checkout;
  const slots = checkout.slots.toSorted(compareSlots);
  const requestIdentity = identifyRequest(idempotencyKey, [officeId, method, isSeries, slots]);

  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, dentistId);
    const previousPayment = await findPreviousResult(
      transaction.selectFrom("payments").selectAll().where("dentistId", "=", dentistId),
      requestIdentity,
    );
    if (previousPayment) return previousPayment;
    await assertBelowAbandonedCheckoutLimit(transaction, dentistId, clock.now());
    await assertBelowUnpaidCheckoutLimit(transaction, dentistId);

    await lockOffice(transaction, officeId);
    const now = clock.now();
    const office = await getBookableOffice(transaction, officeId, dentistId);
    const plan = await planCheckout(transaction, office, checkout, now);
    assertPlanMatchesRequest(plan, checkout);
    return insertCheckout(transaction, { checkout, requestIdentity, office, plan, now });
  });
}
