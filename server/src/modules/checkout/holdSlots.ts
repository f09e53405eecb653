import { hash } from "node:crypto";

import { compareSlots, MAX_UNPAID_CHECKOUTS } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import { lockOffice, lockUser } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import { createValidationError, ProblemError } from "../../http/problem";
import type { PaymentRow } from "../payments/paymentRows";
import { getBookableOffice } from "./bookableOffice";
import { planCheckout, type CheckoutPlan } from "./checkoutPlan";
import { insertCheckout, type Checkout } from "./insertCheckout";

function hashCheckout({ officeId, method, isSeries, slots }: Checkout): string {
  return hash("sha256", JSON.stringify([officeId, method, isSeries, slots.toSorted(compareSlots)]));
}

async function findRepeatedPayment(
  transaction: Transaction,
  checkout: Checkout,
): Promise<PaymentRow | undefined> {
  if (checkout.idempotencyKey === undefined) return undefined;
  const payment = await transaction
    .selectFrom("payments")
    .selectAll()
    .where("dentistId", "=", checkout.dentistId)
    .where("idempotencyKey", "=", checkout.idempotencyKey)
    .executeTakeFirst();
  if (payment && payment.requestHash !== hashCheckout(checkout)) {
    throw new ProblemError(
      "idempotency_key_reused",
      "Idempotency-Key was already used for a different request",
    );
  }
  return payment;
}

async function assertBelowUnpaidCheckoutLimit(
  transaction: Transaction,
  dentistId: string,
): Promise<void> {
  const unpaidCheckouts = await transaction
    .selectFrom("bookings")
    .select("paymentId")
    .distinct()
    .where("dentistId", "=", dentistId)
    .where("status", "=", "pending_payment")
    .execute();
  if (unpaidCheckouts.length >= MAX_UNPAID_CHECKOUTS) {
    throw new ProblemError(
      "too_many_unpaid_checkouts",
      `A dentist can have at most ${MAX_UNPAID_CHECKOUTS} unpaid checkouts`,
    );
  }
}

function assertPlanMatchesRequest(
  plan: CheckoutPlan,
  { slots, expectedTotalCents }: Checkout,
): void {
  if (plan.slotsOutsideWindow.length > 0) {
    throw createValidationError(
      plan.slotsOutsideWindow.map((slot) => ({
        field: `slots.${slots.indexOf(slot)}.date`,
        code: "date_out_of_range",
      })),
    );
  }
  if (plan.unavailableSlots.length > 0) {
    const slotNames = plan.unavailableSlots.map(({ date, period }) => `${date} ${period}`);
    throw new ProblemError("slot_unavailable", `Unavailable slots: ${slotNames.join(", ")}`, {
      errors: plan.unavailableSlots.map((slot) => ({
        field: `slots.${slots.indexOf(slot)}`,
        code: "slot_unavailable",
      })),
    });
  }
  if (expectedTotalCents !== undefined && expectedTotalCents !== plan.totalCents) {
    throw new ProblemError(
      "price_changed",
      `expectedTotalCents is ${expectedTotalCents}, but the total is now ${plan.totalCents}`,
    );
  }
}

/** Commits the payment, its bookings and their occupancies. A repeated request finds its payment. */
export function holdSlots({ clock, db }: Dependencies, checkout: Checkout): Promise<PaymentRow> {
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, checkout.dentistId);
    const repeatedPayment = await findRepeatedPayment(transaction, checkout);
    if (repeatedPayment) return repeatedPayment;

    await lockOffice(transaction, checkout.officeId);
    const now = clock.now();
    const office = await getBookableOffice(transaction, checkout.officeId, checkout.dentistId);
    const plan = await planCheckout(transaction, office, checkout, now);
    assertPlanMatchesRequest(plan, checkout);
    await assertBelowUnpaidCheckoutLimit(transaction, checkout.dentistId);
    return insertCheckout(transaction, {
      checkout,
      requestHash: hashCheckout(checkout),
      office,
      plan,
      now,
    });
  });
}
