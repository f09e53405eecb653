import { PERIODS } from "@meumocho/contracts";
import fc from "fast-check";

const index = fc.nat(5);
const webhookCount = fc.constantFrom(1, 1, 0, 2);

function defineSlots(minLength) {
  return fc.uniqueArray(
    fc.record({ daysAhead: fc.integer({ min: 1, max: 8 }), period: fc.constantFrom(...PERIODS) }),
    { minLength, maxLength: 3, selector: (slot) => slot.daysAhead },
  );
}

function defineStep(weight, type, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

/** One step of the lifecycle property test. */
export const stepArbitrary = fc.oneof(
  defineStep(6, "book", {
    index,
    path: fc.constantFrom("/bookings", "/booking-series"),
    method: fc.constantFrom("pix", "card"),
    // Random steps alone rarely produce a confirmed booking.
    isAcceptedAtOnce: fc.boolean(),
    slots: defineSlots(1),
  }),
  defineStep(5, "pay", { index, webhookCount }),
  defineStep(4, "answer", {
    index,
    action: fc.constantFrom("accept", "accept", "decline"),
    isWholeSeries: fc.boolean(),
  }),
  defineStep(6, "requestReschedule", {
    index,
    slots: defineSlots(3),
    action: fc.constantFrom("accept", "accept", "accept", null, null, "decline", "withdraw"),
  }),
  defineStep(2, "closeReschedule", {
    index,
    action: fc.constantFrom("accept", "decline", "withdraw"),
  }),
  defineStep(4, "cancel", {
    index,
    isByOwner: fc.boolean(),
    isWholeSeries: fc.constantFrom(false, false, true),
  }),
  defineStep(1, "refundPayment", { index, isChargeback: fc.boolean(), webhookCount }),
  defineStep(4, "refundBooking", {
    index,
    percent: fc.constantFrom(10, 50, 100, 100),
    ownerPercent: fc.constantFrom(91, 91, 100, 0),
    isChargeback: fc.boolean(),
    webhookCount,
  }),
  defineStep(3, "refundAsOwner", { index, amountCents: fc.constantFrom(1, 1_000, 2_005) }),
  defineStep(2, "refundAsOperator", {
    index,
    options: fc.constantFrom([], ["--amount-cents=2100"]),
  }),
  defineStep(2, "assignRefunds"),
  defineStep(2, "reverseRefund", { index, webhookCount }),
  defineStep(1, "settleRefunds", { status: fc.constantFrom("succeeded", "failed") }),
  defineStep(2, "setBehaviour", {
    changes: fc.constantFrom(
      {},
      {},
      {},
      { isAvailable: false },
      { losesResponses: true },
      { refundOutcome: "pending" },
      { refundOutcome: "failed" },
    ),
  }),
  defineStep(3, "advanceClock", { minutes: fc.constantFrom(0, 1, 10, 30, 1440, 4320) }),
);
