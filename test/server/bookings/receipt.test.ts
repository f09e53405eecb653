import { toPrintableText } from "@meumocho/server/modules/receipts/receiptFonts";
import { describe, expect, it } from "vitest";

import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import { getSuccessBody } from "../../support/factories/apiClient";
import {
  createConfirmedBooking,
  createPendingBooking,
  createRequestedBooking,
  refundExternally,
} from "../../support/factories/bookings";
import { advanceClockTo, runDueJobs } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { MANAUS } from "../../support/factories/search";
import { createDentist, createOwnerWithTaxId } from "../../support/factories/users";
import { fetchReceiptText } from "../../support/server/receipts";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();
const CONFIRMED_VALUE_PATTERN = /Avenida Paulista|Sala 42|01310-200|Carlos Lima|11\.444\.777/;

describe("GET /bookings/:id/receipt", () => {
  it.each(["não é nota fiscal", "Total pago R$ 220,00"])("contains %j", async (expectedText) => {
    const { dentist, booking } = await createConfirmedBooking(server);

    expect(await fetchReceiptText(dentist, booking)).toContain(expectedText);
  });

  it.each([
    [{ taxId: "52998224725" }, "CPF 529.982.247-25"],
    [{ taxId: "12abc34501de35" }, "CNPJ 12.ABC.345/01DE-35"],
    [{ fullName: "Łucja D'Ávila 🦷" }, "Pago por Łucja D'Ávila Anunciante"],
  ])("shows the profile's %j as %j", async (changes, expectedText) => {
    const dentist = await createDentist(server);
    await dentist.patch("/me", changes);

    const { booking } = await createConfirmedBooking(server, { dentist });

    expect(await fetchReceiptText(dentist, booking)).toContain(expectedText);
  });

  it("dates a payment for an office in Manaus in Brasília time", async () => {
    await advanceClockTo(server, "2027-04-01T00:20:00-03:00");
    const ownedOffice = await createPublishedOffice(server, MANAUS);

    const { dentist, booking } = await createConfirmedBooking(server, ownedOffice);

    expect(await fetchReceiptText(dentist, booking)).toContain("Pix, 01/04/2027");
  });

  it("keeps the parties of the payment after their profiles change", async () => {
    const dentist = await createDentist(server);
    await dentist.patch("/me", { taxId: "52998224725" });
    const owner = await createOwnerWithTaxId(server);
    const { booking } = await createConfirmedBooking(server, { dentist, owner });

    await dentist.patch("/me", { fullName: "Ana Prado", taxId: "12abc34501de35" });
    await owner.patch("/me", { fullName: "Carlos Prado", taxId: null });

    expect(await fetchReceiptText(dentist, booking)).toContain(
      "Pago por Ana Souza CPF 529.982.247-25 Anunciante Carlos Lima CNPJ 11.444.777/0001-61",
    );
  });

  it("keeps the owner after a cancellation within 48 hours", async () => {
    const slots = [{ date: "2027-03-02", period: "afternoon" }];
    const { dentist, booking } = await createConfirmedBooking(server, { slots });

    await getSuccessBody(dentist.post(`/bookings/${booking.id}/cancel`));

    expect(await fetchReceiptText(dentist, booking)).toContain("Anunciante Carlos Lima");
  });

  it("omits the name and the office title of an owner who deleted the account", async () => {
    const { dentist, owner, booking } = await createConfirmedBooking(server);
    await dentist.post(`/bookings/${booking.id}/cancel`);

    await getSuccessBody(owner.delete("/me"));

    expect(await fetchReceiptText(dentist, booking)).not.toMatch(/Carlos Lima|na Paulista/);
  });

  it("omits the address and the owner of a request", async () => {
    const owner = await createOwnerWithTaxId(server);
    const { dentist, booking } = await createRequestedBooking(server, { owner });

    expect(await fetchReceiptText(dentist, booking)).not.toMatch(CONFIRMED_VALUE_PATTERN);
  });

  it("omits the address and the owner of a declined request", async () => {
    const owner = await createOwnerWithTaxId(server);
    const { dentist, booking } = await createRequestedBooking(server, { owner });

    await getSuccessBody(owner.post(`/bookings/${booking.id}/decline`));

    expect(await fetchReceiptText(dentist, booking)).not.toMatch(CONFIRMED_VALUE_PATTERN);
  });

  it("keeps the booked address after a cancellation and the office's move", async () => {
    const { dentist, owner, office, booking } = await createConfirmedBooking(server);
    await getSuccessBody(dentist.post(`/bookings/${booking.id}/cancel`));

    await getSuccessBody(
      owner.patch(`/offices/${office.id}`, { street: "Rua Augusta", lat: -23.55, lng: -46.65 }),
    );

    expect(await fetchReceiptText(dentist, booking)).toContain(
      "Endereço Avenida Paulista, 1578, Sala 42, CEP 01310-200",
    );
  });

  it("prints the title 𝐒𝐚𝐥𝐚 2 🅿️ as Sala 2", async () => {
    const ownedOffice = await createPublishedOffice(server, { title: "𝐒𝐚𝐥𝐚 2 🅿️" });
    const { dentist, booking } = await createRequestedBooking(server, ownedOffice);

    expect(await fetchReceiptText(dentist, booking)).toContain("Consultório Sala 2 Bela Vista");
  });

  it("shows a settled refund", async () => {
    const { dentist, booking } = await createConfirmedBooking(server);
    await dentist.post(`/bookings/${booking.id}/cancel`);
    await runDueJobs(server);

    expect(await fetchReceiptText(dentist, booking)).toContain("Reembolsado -R$ 200,00");
  });

  it("lists a settled refund of R$50 apart from a failed one of R$170", async () => {
    const { dentist, owner, booking } = await createConfirmedBooking(server);
    await refundExternally(server, booking, { ownerCents: 5_000, platformCents: 0 });
    await setProviderBehaviour(server.provider, { refundOutcome: "failed" });
    await owner.post(`/bookings/${booking.id}/cancel`);
    await runDueJobs(server);

    expect(await fetchReceiptText(dentist, booking)).toContain(
      "Reembolsado -R$ 50,00 Reembolso em andamento -R$ 170,00",
    );
  });

  it("refuses an unpaid booking", async () => {
    const { dentist, booking } = await createPendingBooking(server);

    const response = await dentist.get(`/bookings/${booking.id}/receipt`);

    expect(response.body.code).toBe("booking_not_paid");
  });
});

describe("toPrintableText", () => {
  it.each([
    ["𝓢𝓪𝓵𝓪 Ｎｏｖａ Ⓐ ℰ𝓁𝒾𝓉ℯ 𝟚", "Sala Nova A Elite 2"],
    ["2º andar, 1ª sala, 30 m² ★ Odonto®", "2º andar, 1ª sala, 30 m² ★ Odonto®"],
    ["👩🏽‍⚕️ Sala ❤️ 1️⃣ 🇧🇷", "Sala 1"],
    ["Sala 🅿", "Sala"],
    ["李 Wei", "? Wei"],
  ])("converts %j to %j", (text, expected) => {
    expect(toPrintableText(text)).toBe(expected);
  });
});
