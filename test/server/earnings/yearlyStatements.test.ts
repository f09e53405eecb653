import { parse } from "csv-parse/sync";
import { describe, expect, it } from "vitest";

import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import { getSuccessBody } from "../../support/factories/apiClient";
import {
  createConfirmedBooking,
  createConfirmedSeries,
  createPendingBooking,
  createRequestedSeries,
  refundExternally,
  reverseRefund,
} from "../../support/factories/bookings";
import { advanceClockTo, runDueJobs } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { createOwner, createOwnerWithTaxId } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function fetchStatement(client, kind, year = 2027): Promise<Record<string, string>[]> {
  const { text } = await client.get(`/me/${kind}/statement?year=${year}`);
  return parse(text, { bom: true, delimiter: ";", columns: true });
}

async function fetchAmounts(client, kind, year = 2027) {
  return (await fetchStatement(client, kind, year)).map((row) => row["Valor (R$)"]);
}

async function cancelBooking(client, booking) {
  await getSuccessBody(client.post(`/bookings/${booking.id}/cancel`));
  await runDueJobs(server);
}

describe("GET /me/expenses/statement", () => {
  it("lists a payment and its refund with the owner, the rent and the fee", async () => {
    const owner = await createOwnerWithTaxId(server);
    const { dentist, booking } = await createConfirmedBooking(server, { owner });
    await cancelBooking(dentist, booking);

    const response = await dentist.get("/me/expenses/statement?year=2027");

    const bookingCells = `Consultório na Paulista;Carlos Lima;11.444.777/0001-61;08/03/2027;${booking.id}`;
    expect(response.text.trim().split("\r\n")).toEqual([
      "Data;Tipo;Consultório;Anunciante;CPF ou CNPJ;Data da reserva;Reserva;Aluguel (R$);Taxa de serviço (R$);Valor (R$)",
      `01/03/2027;Pagamento;${bookingCells};200,00;20,00;220,00`,
      `01/03/2027;Reembolso;${bookingCells};-200,00;0,00;-200,00`,
    ]);
  });

  it("names the owner only on the confirmed date of a series", async () => {
    const owner = await createOwnerWithTaxId(server);
    const { dentist, series } = await createRequestedSeries(server, { owner, weekCount: 2 });

    await getSuccessBody(owner.post(`/bookings/${series.bookings[1].id}/accept`));

    expect(await fetchStatement(dentist, "expenses")).toMatchObject([
      { Anunciante: "", "CPF ou CNPJ": "" },
      { Anunciante: "Carlos Lima", "CPF ou CNPJ": "11.444.777/0001-61" },
    ]);
  });

  it("keeps the owner's name and tax id after the profile changes", async () => {
    const owner = await createOwnerWithTaxId(server);
    const { dentist } = await createConfirmedBooking(server, { owner });

    await getSuccessBody(owner.patch("/me", { fullName: "Carlos Prado", taxId: "52998224725" }));

    expect(await fetchStatement(dentist, "expenses")).toMatchObject([
      { Anunciante: "Carlos Lima", "CPF ou CNPJ": "11.444.777/0001-61" },
    ]);
  });

  it("omits the name and tax id of an owner who deleted the account", async () => {
    const owner = await createOwnerWithTaxId(server);
    const { dentist, booking } = await createConfirmedBooking(server, { owner });
    await cancelBooking(dentist, booking);

    await getSuccessBody(owner.delete("/me"));

    const [payment] = await fetchStatement(dentist, "expenses");
    expect(payment).toMatchObject({ Anunciante: "Conta excluída", "CPF ou CNPJ": "" });
  });

  it("omits an unpaid booking and another dentist's payment", async () => {
    await createConfirmedBooking(server);
    const { dentist } = await createPendingBooking(server);

    expect(await fetchStatement(dentist, "expenses")).toEqual([]);
  });

  it.each(["pending", "failed"] as const)("omits a %s refund", async (refundOutcome) => {
    const { dentist, booking } = await createConfirmedBooking(server);
    await setProviderBehaviour(server.provider, { refundOutcome });

    await cancelBooking(dentist, booking);

    expect(await fetchAmounts(dentist, "expenses")).toEqual(["220,00"]);
  });

  it("lists a refund of the fee alone", async () => {
    const { dentist, booking } = await createConfirmedBooking(server);

    await refundExternally(server, booking, { ownerCents: 0, platformCents: 2_000 });

    expect(await fetchAmounts(dentist, "expenses")).toEqual(["220,00", "-20,00"]);
  });

  it("lists a chargeback and its reversal", async () => {
    const { dentist, booking } = await createConfirmedBooking(server);
    await refundExternally(server, booking, {
      ownerCents: 5_000,
      platformCents: 500,
      isChargeback: true,
    });

    await reverseRefund(server, booking);

    expect(await fetchStatement(dentist, "expenses")).toMatchObject([
      { Tipo: "Pagamento", "Valor (R$)": "220,00" },
      { Tipo: "Contestação", "Valor (R$)": "-55,00" },
      { Tipo: "Contestação revertida", "Valor (R$)": "55,00" },
    ]);
  });

  it("lists an unassigned refund under its series", async () => {
    const { dentist, series } = await createConfirmedSeries(server);

    await refundExternally(server, series.bookings[0], { ownerCents: 1_234, platformCents: 123 });

    expect((await fetchStatement(dentist, "expenses")).at(-1)).toMatchObject({
      "Data da reserva": "Em verificação",
      Reserva: series.id,
      "Valor (R$)": "-13,57",
    });
  });

  it("names the owner on an unassigned refund if only the second date is confirmed", async () => {
    const { dentist, owner, series } = await createRequestedSeries(server, { weekCount: 2 });
    await getSuccessBody(owner.post(`/bookings/${series.bookings[1].id}/accept`));

    await refundExternally(server, series.bookings[0], { ownerCents: 5_000, platformCents: 0 });

    expect((await fetchStatement(dentist, "expenses")).at(-1)).toMatchObject({
      Tipo: "Reembolso",
      Anunciante: "Carlos Lima",
    });
  });

  it("keeps the office title =1+1 as text", async () => {
    const ownedOffice = await createPublishedOffice(server, { title: "=1+1" });
    const { dentist } = await createConfirmedBooking(server, ownedOffice);

    expect(await fetchStatement(dentist, "expenses")).toMatchObject([{ Consultório: "'=1+1" }]);
  });
});

describe("GET /me/earnings/statement?year=", () => {
  it("lists March and May in order under one header", async () => {
    const { owner, office } = await createConfirmedBooking(server);
    await advanceClockTo(server, "2027-05-15T12:00:00Z");
    await createConfirmedBooking(server, { owner, office });

    expect(await fetchStatement(owner, "earnings")).toMatchObject([
      { Data: "01/03/2027", Tipo: "Repasse", "Valor (R$)": "200,00" },
      { Data: "15/05/2027", Tipo: "Repasse", "Valor (R$)": "200,00" },
    ]);
  });

  it.each(["year=27", "year=2027&month=2027-03"])("refuses %s", async (query) => {
    const owner = await createOwner(server);

    const response = await owner.get(`/me/earnings/statement?${query}`);

    expect(response.body.errors).toMatchObject([{ field: "year" }]);
  });
});

describe("both yearly statements", () => {
  it("have each booking's cents in a series at R$20.05 with one cancellation by each party", async () => {
    const prices = [{ period: "afternoon", priceCents: 2_005 }];
    const ownedOffice = await createPublishedOffice(server, { prices });
    const { dentist, owner, series } = await createConfirmedSeries(server, ownedOffice);

    await cancelBooking(dentist, series.bookings[0]);
    await cancelBooking(owner, series.bookings[1]);

    expect({
      expenses: await fetchAmounts(dentist, "expenses"),
      earnings: (await fetchAmounts(owner, "earnings")).sort(),
    }).toEqual({
      expenses: ["22,06", "22,06", "22,06", "-20,05", "-22,06"],
      earnings: ["-20,05", "-20,05", "20,05", "20,05", "20,05"],
    });
  });

  it("start a year at midnight in Brasília", async () => {
    await advanceClockTo(server, "2028-01-01T02:59:59Z");
    const { dentist, owner, booking } = await createConfirmedBooking(server);
    await advanceClockTo(server, "2028-01-01T03:00:00Z");

    await cancelBooking(owner, booking);

    expect([
      await fetchAmounts(dentist, "expenses", 2027),
      await fetchAmounts(dentist, "expenses", 2028),
      await fetchAmounts(owner, "earnings", 2027),
      await fetchAmounts(owner, "earnings", 2028),
    ]).toEqual([["220,00"], ["-220,00"], ["200,00"], ["-200,00"]]);
  });
});
