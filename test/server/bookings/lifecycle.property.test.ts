import { PERIODS } from "@meumocho/contracts";
import fc from "fast-check";
import { expect, it } from "vitest";

import { getPaymentLedger } from "../../fakes/paymentProvider/ledger";
import { succeedPayment } from "../../fakes/paymentProvider/payments";
import {
  createRefund,
  reverseLastRefund,
  settlePendingRefunds,
} from "../../fakes/paymentProvider/refunds";
import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import { sendWebhook } from "../../fakes/paymentProvider/webhooks";
import { getFutureDate } from "../../support/factories/bookings";
import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { createDentist } from "../../support/factories/users";
import { findAuditViolations } from "../../support/server/audit";
import {
  assignAllRefunds,
  assignRefund,
  runOperatorCommand,
  selectOperatorView,
} from "../../support/server/operator";
import { resetTestServer } from "../../support/server/serverLifecycle";
import { setUpTestServer } from "../../support/server/testServer";
import { stepArbitrary } from "./stepArbitrary";

const server = setUpTestServer();

const SEED = 20_270_301;
const RUN_COUNT = 12;

const HEALTHY_PROVIDER = { isAvailable: true, losesResponses: false, refundOutcome: "succeeded" };

function sendWebhooks({ paymentIntentId }, length) {
  return Promise.all(
    Array.from({ length }, () => sendWebhook(server.url, { paymentIntentIds: [paymentIntentId] })),
  );
}

/** The booking's pending and succeeded refunds at the provider, whether or not the server has read them. */
async function getProviderRefundCents({ booking, intendedRefundIds }) {
  const { rows } = await server.dependencies.pool.query(
    `select coalesce(sum(owner_cents + platform_cents), 0) as cents
    from fake_provider.refunds as actual
    where status <> 'failed' and (id = any($2) or exists (
      select from refunds
      where booking_id = $1 and (provider_refund_id = actual.id or id::text = idempotency_key)
    ))`,
    [booking.id, intendedRefundIds],
  );
  return rows[0].cents;
}

/** Rejects if a refund no longer fits its booking, which means that the server paid it again. */
async function assignIntendedRefunds({ scenarios }) {
  for (const { booking, intendedRefundIds } of scenarios) {
    for (const refundId of intendedRefundIds) {
      const unassignedRefunds = await selectOperatorView(server, "unassigned_refunds");
      const refund = unassignedRefunds.find((row) => row.provider_refund_id === refundId);
      if (refund) await assignRefund(server, booking, refund.amount_cents);
    }
  }
}

/** The columns that must never change, of the assigned refunds that the provider has. */
async function listSentRefunds() {
  const { rows } = await server.dependencies.pool.query(`
    select id, booking_id, cause, owner_cents, platform_cents from refunds
    where booking_id is not null and provider_refund_id is not null`);
  return rows;
}

function resolveSlots(slots) {
  return Promise.all(
    slots.map(async ({ daysAhead, period }) => ({
      date: await getFutureDate(server, daysAhead),
      period,
    })),
  );
}

function getPath({ id, series }, isWholeSeries) {
  return isWholeSeries && series ? `/booking-series/${series.id}` : `/bookings/${id}`;
}

/** Steps that act on one of the most recent bookings. */
const BOOKING_STEPS = {
  async pay({ booking }, step) {
    await succeedPayment(server.provider, booking.paymentIntentId);
    await sendWebhooks(booking, step.webhookCount);
  },
  answer({ booking, owner }, { action, isWholeSeries }) {
    return owner.post(`${getPath(booking, isWholeSeries)}/${action}`);
  },
  async requestReschedule(scenario, step) {
    const { booking, dentist } = scenario;
    const slots = await resolveSlots(step.slots.slice(0, booking.slots.length));
    const response = await dentist.post(`/bookings/${booking.id}/reschedule`, { slots });
    return response.ok && step.action ? BOOKING_STEPS.closeReschedule(scenario, step) : response;
  },
  closeReschedule({ booking, dentist, owner }, { action }) {
    const path = `/bookings/${booking.id}/reschedule`;
    return action === "withdraw" ? dentist.delete(path) : owner.post(`${path}/${action}`);
  },
  cancel({ booking, dentist, owner }, { isByOwner, isWholeSeries }) {
    return (isByOwner ? owner : dentist).post(`${getPath(booking, isWholeSeries)}/cancel`);
  },
  async refundPayment({ booking: { paymentIntentId } }, { isChargeback, webhookCount }) {
    const { ownerCents, platformCents } = await getPaymentLedger(server.provider, paymentIntentId);
    if (ownerCents + platformCents === 0) return;
    const split = { ownerCents, platformCents };
    await createRefund(server.provider, {
      idempotencyKey: null,
      paymentIntentId,
      split,
      isChargeback,
    });
    await sendWebhooks({ paymentIntentId }, webhookCount);
  },
  /** A dashboard refund that the operator intends for one booking, and assigns to it later. */
  async refundBooking(scenario, { percent, ownerPercent, isChargeback, webhookCount }) {
    const { paymentIntentId, totalCents } = scenario.booking;
    const cents = Math.floor(
      ((totalCents - (await getProviderRefundCents(scenario))) * percent) / 100,
    );
    if (cents <= 0) return;
    const ownerCents = Math.floor((cents * ownerPercent) / 100);
    const split = { ownerCents, platformCents: cents - ownerCents };
    const request = { idempotencyKey: null, paymentIntentId, split, isChargeback };
    scenario.intendedRefundIds.push((await createRefund(server.provider, request)).refundId);
    await sendWebhooks(scenario.booking, webhookCount);
  },
  refundAsOwner({ booking, owner }, { amountCents }) {
    return owner.post(`/bookings/${booking.id}/refund`, { amountCents });
  },
  async refundAsOperator({ booking }, { options }) {
    await runOperatorCommand(server, "refund-booking", booking.id, ...options).catch((error) => {
      if (!error.problem) throw error;
    });
  },
  async reverseRefund({ booking }, { webhookCount }) {
    await reverseLastRefund(server.provider, booking.paymentIntentId);
    await sendWebhooks(booking, webhookCount);
  },
};

async function bookSlots({ dentists, office, owner, scenarios }, step) {
  const dentist = dentists[step.index % dentists.length];
  const slots = await resolveSlots(step.slots);
  const response = await dentist.post(step.path, {
    officeId: office.id,
    slots,
    method: step.method,
  });
  const bookings = response.ok ? (response.body.bookings ?? [response.body]) : [];
  scenarios.unshift(
    ...bookings.map((booking) => ({ booking, dentist, owner, intendedRefundIds: [] })),
  );
  if (!response.ok || !step.isAcceptedAtOnce) return response;

  await BOOKING_STEPS.pay(scenarios[0], { webhookCount: 1 });
  return BOOKING_STEPS.answer(scenarios[0], { action: "accept", isWholeSeries: true });
}

async function filterConfirmedScenarios(scenarios) {
  const { rows } = await server.dependencies.pool.query(
    "select id from bookings where status = 'confirmed'",
  );
  return scenarios.filter(({ booking }) => rows.some(({ id }) => id === booking.id));
}

async function runStep(state, step) {
  if (step.type === "book") return bookSlots(state, step);
  if (step.type === "advanceClock") return advanceClock(server, step);
  if (step.type === "assignRefunds") return assignIntendedRefunds(state);
  if (step.type === "settleRefunds") return settlePendingRefunds(server.provider, step.status);
  if (step.type === "setBehaviour") {
    return setProviderBehaviour(server.provider, { ...HEALTHY_PROVIDER, ...step.changes });
  }
  const scenarios = step.type.endsWith("Reschedule")
    ? await filterConfirmedScenarios(state.scenarios)
    : state.scenarios;
  const scenario = scenarios[step.index % scenarios.length];
  return scenario && BOOKING_STEPS[step.type](scenario, step);
}

async function finishDueWork(state) {
  await setProviderBehaviour(server.provider, HEALTHY_PROVIDER);
  await settlePendingRefunds(server.provider, "succeeded");
  // The longest interval between two polls of a payment.
  await advanceClock(server, { days: 7 });
  await assignIntendedRefunds(state);
  await assignAllRefunds(server);
  return runDueJobs(server);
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

        let sentRefunds = [];
        for (const step of steps) {
          expect((await runStep(state, step))?.status).not.toBe(500);
          const previousRefunds = sentRefunds;
          sentRefunds = await listSentRefunds();
          expect(sentRefunds).toEqual(expect.arrayContaining(previousRefunds));
        }
        const now = await finishDueWork(state);

        expect(await findAuditViolations({ pool: server.dependencies.pool, now })).toEqual([]);
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
  },
);
