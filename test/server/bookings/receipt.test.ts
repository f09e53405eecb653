import { extractText } from "unpdf";
import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import {
  createConfirmedBooking,
  createPendingBooking,
  createRequestedBooking,
} from "../../support/factories/bookings";
import { runDueJobs } from "../../support/factories/clock";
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
