import { toPrintableText } from "@meumocho/server/modules/receipts/receiptFonts";
import { extractText } from "unpdf";
import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import {
  createConfirmedBooking,
  createPendingBooking,
  createRequestedBooking,
} from "../../support/factories/bookings";
import { runDueJobs } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function fetchReceiptText(dentist, booking) {
  const pdf = await getSuccessBody(dentist.get(`/bookings/${booking.id}/receipt`));
  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  return text.replace(/\s+/g, " ");
}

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
    const { dentist, booking } = await createConfirmedBooking(server);
    await dentist.patch("/me", changes);

    expect(await fetchReceiptText(dentist, booking)).toContain(expectedText);
  });

  it("omits the street and the owner of a request", async () => {
    const { dentist, booking } = await createRequestedBooking(server);

    expect(await fetchReceiptText(dentist, booking)).not.toMatch(/Avenida Paulista|Carlos Lima/);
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

  it("refuses an unpaid booking", async () => {
    const { dentist, booking } = await createPendingBooking(server);

    const response = await dentist.get(`/bookings/${booking.id}/receipt`);

    expect(response.body.code).toBe("booking_not_paid");
  });
});

describe("toPrintableText", () => {
  it.each([
    ["𝓢𝓪𝓵𝓪 Ｎｏｖａ Ⓐ", "Sala Nova A"],
    ["2º andar, 1ª sala, 30 m² ★ Odonto®", "2º andar, 1ª sala, 30 m² ★ Odonto®"],
    ["👩🏽‍⚕️ Sala ❤️ 1️⃣ 🇧🇷", "Sala 1"],
    ["Sala 🅿", "Sala"],
    ["李 Wei", "? Wei"],
  ])("converts %j to %j", (text, expected) => {
    expect(toPrintableText(text)).toBe(expected);
  });
});
