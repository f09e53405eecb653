import { collectBacklogMetrics } from "@meumocho/server/metrics/backlogMetrics";
import { MINUTE_MS } from "@meumocho/server/time/durations";
import { describe, expect, it } from "vitest";

import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import {
  createConfirmedBooking,
  createConfirmedSeries,
  createPendingBooking,
  createRequestedBooking,
  refundExternally,
} from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { createDentist } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function readMetricLines() {
  const registry = await collectBacklogMetrics(server.dependencies);
  return (await registry.metrics()).split("\n");
}

describe("backlog metrics", () => {
  it.each([
    ["hold", 31, createPendingBooking],
    ["payment_poll", 2, createPendingBooking],
    ["response", 24 * 60 + 1, createRequestedBooking],
    ["completion", 8 * 24 * 60, createConfirmedBooking],
  ])(
    "counts an overdue %s after %i minutes without jobs",
    async (deadline, minutes, createBooking) => {
      await createBooking(server);

      await server.clock.advance(minutes * MINUTE_MS);

      expect(await readMetricLines()).toContain(
        `meumocho_overdue_deadlines{deadline="${deadline}"} 1`,
      );
    },
  );

  it("counts no overdue hold once the jobs have run", async () => {
    await createPendingBooking(server);

    await advanceClock(server, { minutes: 31 });

    expect(await readMetricLines()).toContain('meumocho_overdue_deadlines{deadline="hold"} 0');
  });

  it.each([
    ["pending", "pending"],
    ["failed", "manual_action_required"],
  ])("counts a %s refund under status %s, with its age", async (refundOutcome, status) => {
    await setProviderBehaviour(server.provider, { refundOutcome });
    const { booking, owner } = await createRequestedBooking(server);
    await owner.post(`/bookings/${booking.id}/decline`);

    await advanceClock(server, { minutes: 10 });

    expect(await readMetricLines()).toEqual(
      expect.arrayContaining([
        `meumocho_unsettled_refunds{status="${status}"} 1`,
        `meumocho_oldest_unsettled_refund_age_seconds{status="${status}"} 600`,
      ]),
    );
  });

  it("counts a partial dashboard refund of a series as unassigned", async () => {
    const { series } = await createConfirmedSeries(server);

    await refundExternally(server, series.bookings[0], { ownerCents: 5_000, platformCents: 0 });

    expect(await readMetricLines()).toContain('meumocho_unassigned_refunds{cause="dashboard"} 1');
  });

  it("counts an e-mail that the SMTP server refused as a queued job", async () => {
    server.smtpServer.setAvailable(false);
    await createDentist(server);

    await advanceClock(server, { minutes: 1 });

    expect(await readMetricLines()).toContain('meumocho_queue_jobs{queue="send-email-code"} 1');
  });
});
