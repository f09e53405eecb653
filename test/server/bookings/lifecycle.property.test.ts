import { PERIODS } from "@meumocho/contracts";
import fc from "fast-check";
import { expect, it } from "vitest";

import { getPaymentLedger } from "../../fakes/paymentProvider/ledger";
import { succeedPayment } from "../../fakes/paymentProvider/payments";
import { createRefund, settlePendingRefunds } from "../../fakes/paymentProvider/refunds";
import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import { sendWebhook } from "../../fakes/paymentProvider/webhooks";
import { getFutureDate } from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { createDentist } from "../../support/factories/users";
import { findAuditViolations } from "../../support/server/audit";
import { resetTestServer } from "../../support/server/serverLifecycle";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const SEED = 20_270_301;
const RUN_COUNT = 12;

const index = fc.nat(5);

function defineStep(weight, type, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const stepArbitrary = fc.oneof(
  defineStep(6, "book", {
    index,
    path: fc.constantFrom("/bookings", "/booking-series"),
    method: fc.constantFrom("pix", "card"),
    // Random steps alone rarely get as far as a confirmed booking.
    isAcceptedAtOnce: fc.boolean(),
    slots: fc.uniqueArray(
      fc.record({ daysAhead: fc.integer({ min: 1, max: 8 }), period: fc.constantFrom(...PERIODS) }),
      {
        minLength: 1,
        maxLength: 3,
        selector: (slot) => slot.daysAhead,
      },
    ),
  }),
  defineStep(5, "pay", { index, webhookCount: fc.constantFrom(1, 1, 0, 2) }),
  defineStep(4, "answer", {
    index,
    action: fc.constantFrom("accept", "accept", "decline"),
    isWholeSeries: fc.boolean(),
  }),
  defineStep(4, "cancel", { index, isByOwner: fc.boolean() }),
  defineStep(2, "refundExternally", {
    index,
    percent: fc.constantFrom(10, 50, 100),
    webhookCount: fc.nat(1),
  }),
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

const HEALTHY_PROVIDER = { isAvailable: true, losesResponses: false, refundOutcome: "succeeded" };

function sendWebhooks({ paymentIntentId }, length) {
  return Promise.all(
    Array.from({ length }, () => sendWebhook(server.url, { paymentIntentIds: [paymentIntentId] })),
  );
}

/** Steps that act on one of the most recent bookings. */
const BOOKING_STEPS = {
  async pay({ booking }, step) {
    await succeedPayment(server.provider, booking.paymentIntentId);
    await sendWebhooks(booking, step.webhookCount);
  },
  answer({ booking, owner }, { action, isWholeSeries }) {
    const path =
      isWholeSeries && booking.series
        ? `/booking-series/${booking.series.id}`
        : `/bookings/${booking.id}`;
    return owner.post(`${path}/${action}`);
  },
  cancel({ booking, dentist, owner }, { isByOwner }) {
    return (isByOwner ? owner : dentist).post(`/bookings/${booking.id}/cancel`);
  },
  async refundExternally({ booking: { paymentIntentId } }, { percent, webhookCount }) {
    const ledger = await getPaymentLedger(server.provider, paymentIntentId);
    const split = {
      ownerCents: Math.floor((ledger.ownerCents * percent) / 100),
      platformCents: Math.floor((ledger.platformCents * percent) / 100),
    };
    await createRefund(server.provider, { idempotencyKey: null, paymentIntentId, split });
    await sendWebhooks({ paymentIntentId }, webhookCount);
  },
};

async function bookSlots({ dentists, office, owner, scenarios }, step) {
  const dentist = dentists[step.index % dentists.length];
  const slots = await Promise.all(
    step.slots.map(async ({ daysAhead, period }) => ({
      date: await getFutureDate(server, daysAhead),
      period,
    })),
  );
  const response = await dentist.post(step.path, {
    officeId: office.id,
    slots,
    method: step.method,
  });
  const bookings = response.ok ? (response.body.bookings ?? [response.body]) : [];
  scenarios.unshift(...bookings.map((booking) => ({ booking, dentist, owner })));
  if (!response.ok || !step.isAcceptedAtOnce) return response;

  await BOOKING_STEPS.pay(scenarios[0], { webhookCount: 1 });
  return BOOKING_STEPS.answer(scenarios[0], { action: "accept", isWholeSeries: true });
}

function runStep(state, step) {
  if (step.type === "book") return bookSlots(state, step);
  if (step.type === "advanceClock") return advanceClock(server, step);
  if (step.type === "setBehaviour") {
    return setProviderBehaviour(server.provider, { ...HEALTHY_PROVIDER, ...step.changes });
  }
  const scenario = state.scenarios[step.index % state.scenarios.length];
  return scenario && BOOKING_STEPS[step.type](scenario, step);
}

async function finishDueWork() {
  await setProviderBehaviour(server.provider, HEALTHY_PROVIDER);
  await settlePendingRefunds(server.provider, "succeeded");
  // A day is the longest interval between two polls of a payment.
  return advanceClock(server, { days: 1 });
}

it(
  "keeps slots and money consistent over random operation sequences",
  { timeout: 300_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 50, maxLength: 50 }),
      async (steps) => {
        await resetTestServer(server);
        const prices = PERIODS.map((period, position) => ({
          period,
          priceCents: 2_005 + position * 7_333,
        }));
        const dentists = await Promise.all([createDentist(server), createDentist(server)]);
        const state = {
          ...(await createPublishedOffice(server, { prices })),
          dentists,
          scenarios: [],
        };

        for (const step of steps) expect((await runStep(state, step))?.status).not.toBe(500);
        const now = await finishDueWork();

        expect(await findAuditViolations({ pool: server.dependencies.pool, now })).toEqual([]);
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
  },
);
