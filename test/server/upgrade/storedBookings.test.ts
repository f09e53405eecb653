import { beforeAll, describe, expect, it } from "vitest";

import { fetchReceiptText } from "../../support/server/receipts";
import { bookingIds, seriesIds } from "./fixtures/0.1.0/ids.json";
import { setUpUpgradedServer } from "./upgradedServer";

const server = setUpUpgradedServer(beforeAll);
const { users } = server;

// The expected values are those that 0.1.0 returned for the same rows.

function getAmounts({ refundCents, refundStatus, payoutCents, payoutStatus }) {
  return [refundCents, refundStatus, payoutCents, payoutStatus];
}

const UNPAID = [null, null, null, null];
const PAID = [null, null, 20_000, "paid"];
const TOTAL_REFUNDED = [22_000, "succeeded", 0, "reversed"];
const SUBTOTAL_REFUNDED = [20_000, "succeeded", 0, "reversed"];
const PARTLY_REFUNDED = [5_000, "succeeded", 15_000, "partially_reversed"];
const REFUND_FAILED = [22_000, "manual_action_required", 0, "reversal_pending"];

describe("a booking of 0.1.0", () => {
  it.each([
    ["unpaid", "pending_payment", null, UNPAID],
    ["requestedInManaus", "requested", null, [null, null, 40_000, "paid"]],
    ["confirmed", "confirmed", null, [null, null, 50_000, "paid"]],
    ["completed", "completed", null, PAID],
    ["expired", "expired", "hold_expired", UNPAID],
    ["paidLate", "expired", "payment_after_expiry", TOTAL_REFUNDED],
    ["paidLateForTakenSlot", "expired", "slot_unavailable", TOTAL_REFUNDED],
    ["declined", "declined", "owner_declined", TOTAL_REFUNDED],
    ["timedOut", "declined", "response_timeout", TOTAL_REFUNDED],
    ["cancelledUnpaid", "cancelled", "dentist_cancelled", UNPAID],
    ["cancelledEarly", "cancelled", "dentist_cancelled", SUBTOTAL_REFUNDED],
    ["cancelledLate", "cancelled", "dentist_cancelled", [0, null, 25_000, "paid"]],
    ["cancelledByOwner", "cancelled", "owner_cancelled", TOTAL_REFUNDED],
    ["refundUnsent", "cancelled", "dentist_cancelled", [20_000, "pending", 0, "reversal_pending"]],
    ["refundPending", "cancelled", "owner_cancelled", [22_000, "pending", 0, "reversal_pending"]],
    ["refundFailed", "cancelled", "owner_cancelled", REFUND_FAILED],
    ["refundSettledManually", "cancelled", "owner_cancelled", TOTAL_REFUNDED],
    ["refundRepeatedExternally", "cancelled", "owner_cancelled", TOTAL_REFUNDED],
    ["externalPartial", "confirmed", null, PARTLY_REFUNDED],
    ["externalFull", "cancelled", "external_refund", TOTAL_REFUNDED],
    ["externalPartialThenFailed", "cancelled", "owner_cancelled", REFUND_FAILED],
  ])("keeps its status and amounts: %s", async (name, status, statusReason, amounts) => {
    const { body } = await users.ana.get(`/bookings/${bookingIds[name]}`);

    expect(body).toMatchObject({ status, statusReason });
    expect(getAmounts(body)).toEqual(amounts);
  });

  it("keeps its slots, prices, address and parties", async () => {
    const response = await users.ana.get(`/bookings/${bookingIds.confirmed}`);

    expect(response.body).toMatchObject({
      slots: [{ date: "2027-03-03", period: "full_day", priceCents: 50_000 }],
      feeCents: 5_000,
      totalCents: 55_000,
      method: "pix",
      paidAt: "2027-02-22T15:46:00.000Z",
      office: { title: "Consultório na Paulista", rules: "Deixe a sala limpa." },
      address: { street: "Avenida Paulista", number: "1578", complement: "Sala 42" },
      arrivalInstructions: "A senha da porta é 4821.",
      owner: { fullName: "Carlos Lima", phone: "+5511912345678" },
    });
  });

  it("keeps its timeline", async () => {
    const response = await users.ana.get(`/bookings/${bookingIds.externalPartialThenFailed}`);

    expect(response.body.events.map(({ type, amountCents }) => [type, amountCents])).toEqual([
      ["created", null],
      ["payment_succeeded", null],
      ["owner_accepted", null],
      ["refund_succeeded", 5_000],
      ["owner_cancelled", null],
      ["refund_failed", 17_000],
    ]);
  });

  it.each([
    ["confirmed", "Pago por Ana Souza CPF 529.982.247-25 Anunciante Carlos Lima"],
    ["completedWithDeletedOwner", "Pago por Ana Souza CPF 529.982.247-25 Consultório"],
  ])("keeps the parties of its receipt: %s", async (name, expectedText) => {
    expect(await fetchReceiptText(users.ana, { id: bookingIds[name] })).toContain(expectedText);
  });

  it("keeps a deleted owner anonymous", async () => {
    const response = await users.ana.get(`/bookings/${bookingIds.completedWithDeletedOwner}`);

    expect(response.body).toMatchObject({
      office: { title: "Consultório" },
      owner: { fullName: null },
    });
  });

  it.each([
    ["ana", "dentist", 23],
    ["bruno", "dentist", 16],
    ["carlos", "advertiser", 35],
  ])("is listed for %s as %s, among %i", async (userName, role, bookingCount) => {
    const response = await users[userName].get(`/bookings?role=${role}&limit=100`);

    expect(response.body.items).toHaveLength(bookingCount);
  });

  it.each([
    ["cancelledLate", expect.any(String)],
    ["cancelledEarly", null],
  ])("%s derives reportDeadlineAt from its timeline", async (name, expected) => {
    const response = await users.ana.get(`/bookings/${bookingIds[name]}`);

    expect(response.body.reportDeadlineAt).toEqual(expected);
  });
});

describe("a series of 0.1.0", () => {
  it.each([
    ["requested", ["requested", "requested"], [PAID, PAID]],
    ["declined", ["declined", "declined"], [TOTAL_REFUNDED, TOTAL_REFUNDED]],
    ["oneDateCancelled", ["confirmed", "cancelled"], [PAID, SUBTOTAL_REFUNDED]],
    ["externalPartial", ["confirmed", "confirmed"], [PARTLY_REFUNDED, PAID]],
    ["externalFull", ["cancelled", "cancelled"], [TOTAL_REFUNDED, TOTAL_REFUNDED]],
    [
      "externalPartialThenCancelled",
      ["confirmed", "cancelled"],
      [[3_000, "succeeded", 15_000, "partially_reversed"], TOTAL_REFUNDED],
    ],
    [
      "externalForOneDateThenCancelled",
      ["cancelled", "cancelled"],
      [TOTAL_REFUNDED, TOTAL_REFUNDED],
    ],
    ["failedThenExternal", ["confirmed", "cancelled"], [PAID, TOTAL_REFUNDED]],
  ])("keeps each date's status and refund attribution: %s", async (name, statuses, amounts) => {
    const { bookings } = (await users.bruno.get(`/booking-series/${seriesIds[name]}`)).body;

    expect(bookings.map((booking) => booking.status)).toEqual(statuses);
    expect(bookings.map(getAmounts)).toEqual(amounts);
  });
});

describe("the earnings and refunds of 0.1.0", () => {
  it.each([
    ["2027-02", { grossCents: 635_000, refundedCents: 380_000, netCents: 255_000 }],
    ["2027-03", { grossCents: 120_000, refundedCents: 0, netCents: 120_000 }],
  ])("keeps the owner's earnings of %s", async (month, totals) => {
    const response = await users.carlos.get(`/me/earnings?month=${month}`);

    expect(response.body).toMatchObject(totals);
  });

  it("keeps the failed refunds in the operator's view, with a deleted dentist's e-mail", async () => {
    const { rows } = await server.dependencies.pool.query(
      "select amount_cents::integer, dentist_email from operator.refunds_needing_action",
    );

    expect(rows).toEqual([
      { amount_cents: 22_000, dentist_email: "ana@example.com" },
      { amount_cents: 17_000, dentist_email: "ana@example.com" },
      { amount_cents: 22_000, dentist_email: "davi@example.com" },
    ]);
  });
});
