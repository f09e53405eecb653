import { describe, expect, it } from "vitest";

import { sendWebhook } from "../../fakes/paymentProvider/webhooks";
import { createConfirmedSeries, refundExternally } from "../../support/factories/bookings";
import { runOperatorScript, selectOperatorView } from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

describe("operator:assign-refund", () => {
  it("records --amount-cents and --reason in operator.booking_history", async () => {
    const { series } = await createConfirmedSeries(server);
    const booking = series.bookings[1];
    await refundExternally(server, booking, { ownerCents: 5_000, platformCents: 0 });

    await runOperatorScript(server, "assignRefund.ts", [
      booking.id,
      "--amount-cents",
      "3000",
      "--reason",
      "Ticket 7",
    ]);

    expect((await selectOperatorView(server, "booking_history")).at(-1)).toMatchObject({
      booking_id: booking.id,
      event: "refund_assigned",
      amount_cents: 3_000,
      operator_note: "Ticket 7",
    });
  });

  it("prints its usage and exits with code 1 for --amount-cents 22.000", async () => {
    const command = runOperatorScript(server, "assignRefund.ts", [
      UNKNOWN_ID,
      "--amount-cents",
      "22.000",
    ]);

    await expect(command).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Usage/),
    });
  });
});

it("operator:dismiss-unknown removes a payment from operator.unreconciled_payments", async () => {
  await sendWebhook(server.url, { paymentIntentIds: ["pay_lost"] });

  await runOperatorScript(server, "dismissUnknown.ts", ["pay_lost"]);

  expect(await selectOperatorView(server, "unreconciled_payments")).toEqual([]);
});
