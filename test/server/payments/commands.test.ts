import { describe, expect, it } from "vitest";

import { sendWebhook } from "../../fakes/paymentProvider/webhooks";
import { createConfirmedSeries, refundExternally } from "../../support/factories/bookings";
import { runOperatorCommand, selectOperatorView } from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

describe("operator:assign-refund", () => {
  it("records --amount-cents and --reason in operator.booking_history", async () => {
    const { series } = await createConfirmedSeries(server);
    const booking = series.bookings[1];
    await refundExternally(server, booking, { ownerCents: 5_000, platformCents: 0 });

    await runOperatorCommand(
      server,
      "assign-refund",
      booking.id,
      "--amount-cents",
      "3000",
      "--reason",
      "Ticket 7",
    );

    expect((await selectOperatorView(server, "booking_history")).at(-1)).toMatchObject({
      booking_id: booking.id,
      event: "refund_assigned",
      amount_cents: 3_000,
      operator_note: "Ticket 7",
    });
  });
});

it("operator:dismiss-unknown removes a payment from operator.unreconciled_payments", async () => {
  await sendWebhook(server.url, { paymentIntentIds: ["pay_lost"] });

  await runOperatorCommand(server, "dismiss-unknown", "pay_lost");

  expect(await selectOperatorView(server, "unreconciled_payments")).toEqual([]);
});
