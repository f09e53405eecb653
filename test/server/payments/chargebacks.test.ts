import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import {
  createCompletedBooking,
  createConfirmedBooking,
  createConfirmedSeries,
  fetchBooking,
  fetchLedger,
  refundExternally,
  reverseRefund,
} from "../../support/factories/bookings";
import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import { selectOperatorView } from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const CHARGEBACK = { ownerCents: 20_000, platformCents: 2_000, isChargeback: true };

async function createChargeback(createBooking = createCompletedBooking) {
  const scenario = await createBooking(server, { method: "card" });
  await refundExternally(server, scenario.booking, CHARGEBACK);
  return scenario;
}

describe("a chargeback", () => {
  it("is a refund with the cause chargeback", async () => {
    const { owner, booking } = await createChargeback();

    expect((await fetchBooking(owner, booking)).refunds).toEqual([
      { cause: "chargeback", status: "succeeded", amountCents: 22_000 },
    ]);
  });

  it("notifies the owner of the amount taken from their share", async () => {
    const { owner } = await createChargeback();

    expect(await listNotifications(owner, "payout_charged_back")).toMatchObject([
      { body: expect.stringMatching(/R\$\s?200[.,]00/) },
    ]);
  });
});

describe("a reversed chargeback", () => {
  it("makes the booking paid again", async () => {
    const { owner, booking } = await createChargeback();

    await reverseRefund(server, booking);

    expect(await fetchBooking(owner, booking)).toMatchObject({
      refunds: [{ cause: "chargeback", status: "reversed", amountCents: 22_000 }],
      refundCents: null,
      refundStatus: null,
      payoutStatus: "paid",
      payoutCents: 20_000,
    });
  });

  it("keeps both events in the timeline", async () => {
    const { owner, booking } = await createChargeback();

    await reverseRefund(server, booking);
    await advanceClock(server, { days: 30 });

    expect((await fetchBooking(owner, booking)).events.slice(-2)).toMatchObject([
      { type: "chargeback_received", amountCents: 22_000 },
      { type: "chargeback_reversed", amountCents: 22_000 },
    ]);
  });

  it("is in operator.booking_history with the booking that it leaves cancelled", async () => {
    const { booking } = await createChargeback(createConfirmedBooking);

    await reverseRefund(server, booking);

    expect((await selectOperatorView(server, "booking_history")).at(-1)).toMatchObject({
      event: "chargeback_reversed",
      current_status: "cancelled",
      amount_cents: 22_000,
    });
  });

  it("notifies the owner of the amount returned to them", async () => {
    const { owner, booking } = await createChargeback();

    await reverseRefund(server, booking);

    expect(await listNotifications(owner, "payout_restored")).toMatchObject([
      { body: expect.stringMatching(/R\$\s?200[.,]00/) },
    ]);
  });

  it("counts in the earnings of its own month, and leaves the chargeback's month unchanged", async () => {
    const { owner, booking } = await createChargeback();
    await advanceClock(server, { days: 25 });

    await reverseRefund(server, booking);

    expect((await getSuccessBody(owner.get("/me/earnings"))).history.slice(-2)).toEqual([
      { month: "2027-03", grossCents: 20_000, refundedCents: 20_000, netCents: 0 },
      { month: "2027-04", grossCents: 0, refundedCents: -20_000, netCents: 20_000 },
    ]);
  });

  it.each(["refunds_needing_action", "unreconciled_payments"])(
    "leaves operator.%s empty for the booking that it cancelled",
    async (viewName) => {
      const { booking } = await createChargeback(createConfirmedBooking);

      await reverseRefund(server, booking);

      expect(await selectOperatorView(server, viewName)).toEqual([]);
    },
  );

  it("releases the refund that was on hold while it was unassigned", async () => {
    const { dentist, series } = await createConfirmedSeries(server, { method: "card" });
    const [booking] = series.bookings;
    await refundExternally(server, booking, CHARGEBACK);
    await dentist.post(`/bookings/${booking.id}/cancel`);

    await reverseRefund(server, booking);

    expect((await fetchLedger(server, booking)).refundedCents).toBe(20_000);
  });
});

it("passes a cancellation's refund to the operator when the provider reverses it", async () => {
  const { owner, booking } = await createConfirmedBooking(server);
  await owner.post(`/bookings/${booking.id}/cancel`);
  await runDueJobs(server);

  await reverseRefund(server, booking);

  expect((await fetchBooking(owner, booking)).refunds).toMatchObject([
    { status: "reversed", amountCents: 22_000 },
    { status: "manual_action_required", amountCents: 22_000 },
  ]);
});
