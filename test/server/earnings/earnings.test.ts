import { parse } from "csv-parse/sync";
import { describe, expect, it } from "vitest";

import { getOwnerBalanceCents } from "../../fakes/paymentProvider/ledger";
import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import { getSuccessBody } from "../../support/factories/apiClient";
import {
  createConfirmedBooking,
  createConfirmedSeries,
  createRequestedBooking,
  createRequestedSeries,
  refundExternally,
  reverseRefund,
} from "../../support/factories/bookings";
import { advanceClock, advanceClockTo, runDueJobs } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { createOwner } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

describe("GET /me/earnings", () => {
  it("equals the owner's balance at the provider after a cancellation and an external refund", async () => {
    const { dentist, owner, series } = await createConfirmedSeries(server);
    await dentist.post(`/bookings/${series.bookings[1].id}/cancel`);
    await runDueJobs(server);
    await refundExternally(server, series.bookings[0], { ownerCents: 1_234, platformCents: 123 });

    const response = await owner.get("/me/earnings?month=2027-03");

    expect(response.body).toMatchObject({
      grossCents: 60_000,
      refundedCents: 21_234,
      netCents: 38_766,
    });
    expect(await getOwnerBalanceCents(server.provider, owner.user.payoutAccountId)).toBe(38_766);
  });

  it("leaves out a refund that has not settled", async () => {
    const { owner, booking } = await createRequestedBooking(server);
    await setProviderBehaviour(server.provider, { refundOutcome: "pending" });
    await owner.post(`/bookings/${booking.id}/decline`);
    await runDueJobs(server);

    const response = await owner.get("/me/earnings");

    expect(response.body).toMatchObject({ month: "2027-03", refundedCents: 0, netCents: 20_000 });
  });

  it.each([
    ["2027-04-01T02:59:59Z", [0, 0]],
    ["2027-04-01T03:00:00Z", [20_000, -20_000]],
  ])(
    "with a refund at %s, nets %j in March and April of Brasília time",
    async (instant, expectedNetCents) => {
      const { owner, booking } = await createConfirmedBooking(server, {
        slots: [{ date: "2027-04-20", period: "morning" }],
      });
      await advanceClockTo(server, instant);
      await owner.post(`/bookings/${booking.id}/cancel`);
      await runDueJobs(server);

      const response = await owner.get("/me/earnings?month=2027-04");

      expect(response.body.history.slice(-2).map((totals) => totals.netCents)).toEqual(
        expectedNetCents,
      );
    },
  );

  it("filters by officeId", async () => {
    const { owner, office, booking } = await createRequestedBooking(server);
    await createRequestedBooking(server, { owner });

    const response = await owner.get(`/me/earnings?officeId=${office.id}`);

    expect(response.body).toMatchObject({ grossCents: 20_000, items: [{ bookingId: booking.id }] });
  });

  it("has nothing for another owner's officeId", async () => {
    const { office } = await createRequestedBooking(server);
    const otherOwner = await createOwner(server);

    const response = await otherOwner.get(`/me/earnings?officeId=${office.id}`);

    expect(response.body).toMatchObject({ grossCents: 0, items: [] });
  });

  it("returns each of three simultaneous movements once across pages", async () => {
    const { owner } = await createRequestedSeries(server);
    const firstPage = await getSuccessBody(owner.get("/me/earnings?limit=2"));

    const secondPage = await getSuccessBody(
      owner.get(`/me/earnings?limit=2&cursor=${firstPage.nextCursor}`),
    );

    const rowIds = [...firstPage.items, ...secondPage.items].map((row) => row.id);
    expect([rowIds.length, new Set(rowIds).size]).toEqual([3, 3]);
  });
});

describe("GET /me/earnings/statement", () => {
  it("has a byte order mark, semicolons, CRLF and signed amounts with decimal commas", async () => {
    const published = await createPublishedOffice(server, {
      prices: [{ period: "afternoon", priceCents: 123_405 }],
    });
    const { owner, booking } = await createRequestedBooking(server, published);
    await advanceClock(server, { days: 1 });

    const response = await owner.get("/me/earnings/statement?month=2027-03");

    expect(response.text).toBe(
      "\ufeffData;Tipo;Consultório;Dentista;Data da reserva;Reserva;Valor (R$)\r\n" +
        `01/03/2027;Repasse;Consultório na Paulista;Ana Souza;08/03/2027;${booking.id};1234,05\r\n` +
        `02/03/2027;Reembolso;Consultório na Paulista;Ana Souza;08/03/2027;${booking.id};-1234,05\r\n`,
    );
  });

  it("names a chargeback and its reversal, and gives an unassigned one no booking date", async () => {
    const { owner, series } = await createConfirmedSeries(server, { method: "card" });
    const [booking] = series.bookings;
    await advanceClock(server, { minutes: 1 });
    await refundExternally(server, booking, {
      ownerCents: 5_000,
      platformCents: 0,
      isChargeback: true,
    });
    await advanceClock(server, { minutes: 1 });
    await reverseRefund(server, booking);

    const response = await owner.get("/me/earnings/statement");

    expect(response.text.trim().split("\r\n").slice(-2)).toEqual([
      `01/03/2027;Contestação;Consultório na Paulista;Ana Souza;Em verificação;${series.id};-50,00`,
      `01/03/2027;Contestação revertida;Consultório na Paulista;Ana Souza;Em verificação;${series.id};50,00`,
    ]);
  });

  it.each([
    ["=SUM(A1)", "'=SUM(A1)"],
    ["＋Odonto", "'＋Odonto"],
    ["1/2", "'1/2"],
    ["2º andar", "2º andar"],
    ["(Centro) 🦷", "(Centro) 🦷"],
    ['Sala "A"; térreo', 'Sala "A"; térreo'],
  ])("keeps the title %s as the text cell %s", async (title, expectedCell) => {
    const { owner } = await createRequestedBooking(
      server,
      await createPublishedOffice(server, { title }),
    );

    const response = await owner.get("/me/earnings/statement");

    expect(parse(response.text, { bom: true, delimiter: ";" })[1][2]).toBe(expectedCell);
  });
});
