import { beforeEach, describe, expect, it } from "vitest";

import { sendWebhook } from "../../fakes/paymentProvider/webhooks";
import { fetchLedger, fetchSeries } from "../../support/factories/bookings";
import { runDueJobs } from "../../support/factories/clock";
import { seriesIds } from "./fixtures/0.1.0/ids.json";
import { setUpUpgradedServer } from "./upgradedServer";

const server = setUpUpgradedServer(beforeEach);
const { users } = server;

describe("an external refund of R$50 that 0.1.0 showed as R$30 and R$20 on two dates", () => {
  const series = { id: seriesIds.externalPartialThenCancelled };

  it("leaves R$190 to refund when the owner cancels the first date", async () => {
    const [booking] = (await fetchSeries(users.bruno, series)).bookings;

    await users.carlos.post(`/bookings/${booking.id}/cancel`, { expectedRefundCents: 19_000 });
    await runDueJobs(server);

    expect(await fetchLedger(server, booking)).toMatchObject({ ownerCents: 0, platformCents: 0 });
  });

  it("is removed from both dates when the provider reverses it", async () => {
    const [booking] = (await fetchSeries(users.bruno, series)).bookings;
    await server.provider.db
      .updateTable("refunds")
      .set({ status: "failed", settledAt: null })
      .where("paymentId", "=", booking.paymentIntentId)
      .where("idempotencyKey", "is", null)
      .execute();

    await sendWebhook(server.url, { paymentIntentIds: [booking.paymentIntentId] });

    expect((await fetchSeries(users.bruno, series)).bookings).toMatchObject([
      { refundCents: null, payoutCents: 20_000 },
      { refundCents: 20_000, payoutCents: 0 },
    ]);
  });
});
