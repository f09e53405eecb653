import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import {
  createCompletedBooking,
  createConfirmedBooking,
  createPendingBooking,
  createPendingSeries,
  createRequestedBooking,
  createRequestedSeries,
  fetchBooking,
} from "../../support/factories/bookings";
import { createPublishedOffice } from "../../support/factories/offices";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const PRIVATE_FIELDS = {
  street: "Rua Reservada",
  number: "4821",
  complement: "Sala 93",
  cep: "04538133",
  lat: -23.586123,
  lng: -46.682456,
  arrivalInstructions: "Senha da porta 7391",
};
const PRIVATE_TEXT =
  /Rua Reservada|"4821"|Sala 93|04538133|23\.586123|46\.682456|Senha da porta|Carlos Lima|5511912345678/;

function createPrivateOffice() {
  return createPublishedOffice(server, PRIVATE_FIELDS);
}

describe("the dentist's view of a booking", () => {
  it.each([
    ["pending", createPendingBooking],
    ["requested", createRequestedBooking],
  ])("has no address or owner contact in a %s booking", async (_status, createBooking) => {
    const { booking } = await createBooking(server, await createPrivateOffice());

    expect(JSON.stringify(booking)).not.toMatch(PRIVATE_TEXT);
  });

  it("has the address, the arrival instructions and the owner's contact once confirmed", async () => {
    const { booking } = await createConfirmedBooking(server, await createPrivateOffice());

    expect(booking).toMatchObject({
      address: { street: "Rua Reservada", number: "4821", lat: -23.586123 },
      arrivalInstructions: "Senha da porta 7391",
      owner: { fullName: "Carlos Lima", phone: "+5511912345678" },
    });
  });

  it("keeps the address and loses the arrival instructions once completed", async () => {
    const { booking } = await createCompletedBooking(server, await createPrivateOffice());

    expect(booking).toMatchObject({
      address: { street: "Rua Reservada" },
      arrivalInstructions: null,
    });
  });

  it("loses the address and the owner's contact after cancelling", async () => {
    const { dentist, booking } = await createConfirmedBooking(server, await createPrivateOffice());

    const cancelledBooking = await getSuccessBody(dentist.post(`/bookings/${booking.id}/cancel`));

    expect(JSON.stringify(cancelledBooking)).not.toMatch(PRIVATE_TEXT);
  });
});

describe("the owner's view of a booking", () => {
  it("omits an unpaid booking", async () => {
    const { owner } = await createPendingBooking(server);

    const response = await owner.get("/bookings?role=advertiser");

    expect(response.body.items).toEqual([]);
  });

  it("has the dentist's name and CRO, and no contact, on a request", async () => {
    const { owner, booking } = await createRequestedBooking(server);

    const { dentist } = await fetchBooking(owner, booking);

    expect(dentist).toEqual({
      fullName: "Ana Souza",
      cro: "123456",
      croUf: "SP",
      phone: null,
      email: null,
    });
  });

  it("has the dentist's contact once confirmed", async () => {
    const { owner, booking } = await createConfirmedBooking(server);

    const { dentist } = await fetchBooking(owner, booking);

    expect(dentist.phone).toBe("+5511987654321");
  });
});

describe("GET /bookings", () => {
  it.each([
    ["dentist", "upcoming", [1, 3, 4]],
    ["dentist", "past", [2]],
    ["advertiser", "requests", [3, 4]],
    ["advertiser", "confirmed", [1]],
    ["advertiser", "past", [2]],
  ])(
    "lists for role %s and segment %s the series positions %j",
    async (role, segment, expectedPositions) => {
      const { dentist, owner, series } = await createRequestedSeries(server, { weekCount: 4 });
      await owner.post(`/bookings/${series.bookings[0].id}/accept`);
      await owner.post(`/bookings/${series.bookings[1].id}/decline`);

      const response = await (role === "dentist" ? dentist : owner).get(
        `/bookings?role=${role}&segment=${segment}`,
      );

      expect(response.body.items.map((booking) => booking.series.position)).toEqual(
        expectedPositions,
      );
    },
  );

  it.each([
    ["segment=upcoming", [3]],
    ["role=dentist", [1]],
  ])("continues after the cursor for %s", async (query, expectedPositions) => {
    const { dentist } = await createPendingSeries(server);
    const firstPage = await getSuccessBody(dentist.get(`/bookings?${query}&limit=2`));

    const response = await dentist.get(`/bookings?${query}&limit=2&cursor=${firstPage.nextCursor}`);

    expect(response.body.items.map((booking) => booking.series.position)).toEqual(
      expectedPositions,
    );
    expect(response.body.nextCursor).toBeNull();
  });
});
