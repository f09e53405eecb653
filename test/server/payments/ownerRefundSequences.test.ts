// Sequences that include an owner refund. Each date costs R$200 plus a fee of R$20.
import { parse } from "csv-parse/sync";
import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import {
  createConfirmedBooking,
  createConfirmedSeries,
  fetchLedger,
  fetchSeries,
  refundExternally,
  reverseRefund,
} from "../../support/factories/bookings";
import { runDueJobs } from "../../support/factories/clock";
import { createTrustedDentist } from "../../support/factories/regularDentists";
import { requestReschedule, rescheduleBooking } from "../../support/factories/reschedules";
import { assignRefund, runOperatorCommand } from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const NEW_SLOTS = [{ date: "2027-03-30", period: "afternoon" }];

async function refundAsOwner({ owner, booking }, amountCents) {
  await getSuccessBody(owner.post(`/bookings/${booking.id}/refund`, { amountCents }));
  await runDueJobs(server);
}

async function fetchRefundCents(dentist, series) {
  return (await fetchSeries(dentist, series)).bookings.map(({ refundCents }) => refundCents);
}

describe("a series of 2 whose first date is moved, refunded R$50.05, and cancelled with the other", () => {
  async function createCancelledSeries() {
    const { dentist, owner, series } = await createConfirmedSeries(server, { weekCount: 2 });
    const context = { dentist, owner, booking: series.bookings[0] };
    await rescheduleBooking(context, NEW_SLOTS);
    await refundAsOwner(context, 5_005);
    const body = { expectedRefundCents: 34_995 };
    await getSuccessBody(dentist.post(`/booking-series/${series.id}/cancel`, body));
    await runDueJobs(server);
    return context;
  }

  it("leaves only the two fees at the provider", async () => {
    const { booking } = await createCancelledSeries();

    expect(await fetchLedger(server, booking)).toMatchObject({
      ownerCents: 0,
      platformCents: 4_000,
    });
  });

  it.each([
    ["dentist", "expenses", "220,00"],
    ["owner", "earnings", "200,00"],
  ])("has each movement in the %s's %s statement", async (party, kind, expectedPayment) => {
    const context = await createCancelledSeries();

    const { text } = await context[party].get(`/me/${kind}/statement?year=2027`);

    const rows = parse(text, { bom: true, delimiter: ";", from: 2 });
    expect(rows.map((row) => row.at(-1)).sort()).toEqual([
      "-149,95",
      "-200,00",
      "-50,05",
      expectedPayment,
      expectedPayment,
    ]);
  });
});

describe("after an owner refund of R$50", () => {
  it("a reversed chargeback of the rest leaves the owner R$150", async () => {
    const context = await createConfirmedBooking(server);
    await refundAsOwner(context, 5_000);
    const chargeback = { ownerCents: 15_000, platformCents: 2_000, isChargeback: true };
    await refundExternally(server, context.booking, chargeback);

    await reverseRefund(server, context.booking);
    await runDueJobs(server);

    expect((await fetchLedger(server, context.booking)).ownerCents).toBe(15_000);
  });

  it("a dashboard refund that is assigned to the cancelled date is not paid twice", async () => {
    const { owner, series } = await createConfirmedSeries(server, { weekCount: 2 });
    const [booking] = series.bookings;
    await refundAsOwner({ owner, booking }, 5_000);
    await refundExternally(server, booking, { ownerCents: 10_000, platformCents: 0 });
    await getSuccessBody(owner.post(`/bookings/${booking.id}/cancel`));

    await assignRefund(server, booking);

    expect((await fetchLedger(server, booking)).refundedCents).toBe(22_000);
  });

  it("the owner's suspension refunds each date's total once", async () => {
    const { dentist, owner, series } = await createConfirmedSeries(server, { weekCount: 2 });
    await refundAsOwner({ owner, booking: series.bookings[0] }, 5_000);

    await runOperatorCommand(server, "suspend-user", owner.id);

    expect(await fetchRefundCents(dentist, series)).toEqual([22_000, 22_000]);
  });

  it("a trusted dentist's reschedule waits for the owner", async () => {
    const context = await createTrustedDentist(server);
    await refundAsOwner(context, 5_000);

    const booking = await requestReschedule(context, NEW_SLOTS);

    expect(booking.rescheduleRequest).toMatchObject({ slots: NEW_SLOTS });
  });
});
