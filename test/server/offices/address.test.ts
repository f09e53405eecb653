import { describe, expect, it } from "vitest";

import {
  createCompletedBooking,
  createConfirmedBooking,
  createPendingBooking,
  createRequestedBooking,
} from "../../support/factories/bookings";
import { buildOfficeBody, createDraftOffice } from "../../support/factories/offices";
import { createUnverifiedOwner } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

/** Applies `changes` to a new draft, which is in São Paulo unless `fields` says otherwise. */
async function patchNewDraft(changes, fields = {}) {
  const owner = await createUnverifiedOwner(server);
  const { office } = await createDraftOffice(server, { owner, ...fields });
  return (await owner.patch(`/offices/${office.id}`, changes)).body;
}

describe("city, UF and CEP", () => {
  it.each([
    [
      { city: "MANAUS", uf: "am" },
      { city: "Manaus", uf: "AM", timeZone: "America/Manaus" },
    ],
    [{ city: "rio branco/AC" }, { city: "Rio Branco", uf: "AC", timeZone: "America/Rio_Branco" }],
    [{ city: "fernando de noronha" }, { uf: "PE", timeZone: "America/Noronha" }],
    [
      { city: "", uf: "Minas Gerais" },
      { city: null, uf: "MG", timeZone: null },
    ],
    [{ cep: "01.310-100" }, { cep: "01310100" }],
  ])("stores %j as %j", async (changes, expectedFields) => {
    expect(await patchNewDraft(changes)).toMatchObject(expectedFields);
  });

  it("chooses between two cities named Rio Branco by the stored UF", async () => {
    const office = await patchNewDraft({ city: "Rio Branco" }, { city: null, uf: "MT" });

    expect(office).toMatchObject({ city: "Rio Branco", uf: "MT" });
  });

  it.each([
    [{ city: "Atlantis" }, "city_unknown"],
    [{ city: "Manaus", uf: "SP" }, "city_unknown"],
    [{ uf: "RJ" }, "city_unknown"],
    [{ city: "Rio Branco" }, "city_ambiguous"],
  ])("refuses %j with %s", async (changes, code) => {
    expect((await patchNewDraft(changes)).errors).toEqual([{ field: "city", code }]);
  });
});

describe("the map pin", () => {
  it.each([{ street: "Rua Augusta" }, { number: "s/n" }, { city: "Campinas" }])(
    "is cleared by %j",
    async (changes) => {
      expect(await patchNewDraft(changes)).toMatchObject({
        lat: null,
        lng: null,
        approximateLat: null,
        approximateLng: null,
      });
    },
  );

  it("is kept when the same street and city are typed differently", async () => {
    const office = await patchNewDraft({ street: " Avenida  Paulista ", city: "sao paulo" });

    expect(office.lat).toBe(-23.561414);
  });

  it("is replaced when it comes with the new street", async () => {
    const office = await patchNewDraft({ street: "Rua Augusta", lat: -23.5535, lng: -46.6537 });

    expect(office).toMatchObject({ lat: -23.5535, approximateLat: -23.5525 });
  });

  it("is refused in Buenos Aires", async () => {
    const problem = await patchNewDraft({ lat: -34.6, lng: -58.38 });

    expect(problem.errors).toEqual([{ field: "lat", code: "pin_outside_brazil" }]);
  });
});

describe("the address of a booked office", () => {
  it.each([
    [{ complement: "Sala 43" }, "pending", createPendingBooking],
    [{ lat: -23.55, lng: -46.65 }, "requested", createRequestedBooking],
    [{ street: "Rua Augusta" }, "confirmed", createConfirmedBooking],
  ])("refuses %j while a booking is %s", async (changes, _status, createBooking) => {
    const { owner, office } = await createBooking(server);

    const response = await owner.patch(`/offices/${office.id}`, changes);

    expect(response.body).toMatchObject({ status: 409, code: "address_locked" });
  });

  it.each([
    ["confirmed", true, createConfirmedBooking],
    ["completed", false, createCompletedBooking],
  ])("with a %s booking has isAddressLocked %s", async (_status, expected, createBooking) => {
    const { owner, office } = await createBooking(server);

    expect((await owner.get(`/offices/${office.id}`)).body.isAddressLocked).toBe(expected);
  });

  it("can be sent again unchanged with another edit", async () => {
    const { owner, office } = await createConfirmedBooking(server);
    const body = buildOfficeBody({ title: "Sala 2", city: "SAO PAULO", cep: "01310-200" });

    const response = await owner.patch(`/offices/${office.id}`, body);

    expect(response.body.title).toBe("Sala 2");
  });

  it("can change once the booking is completed", async () => {
    const { owner, office } = await createCompletedBooking(server);

    const response = await owner.patch(`/offices/${office.id}`, { complement: "Sala 43" });

    expect(response.body.complement).toBe("Sala 43");
  });
});
