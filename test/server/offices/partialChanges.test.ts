import { describe, expect, it } from "vitest";

import { setSchedule } from "../../support/factories/availability";
import { createDraftOffice, createPublishedOffice } from "../../support/factories/offices";
import { searchOffices } from "../../support/factories/search";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function patchOffice({ owner, office }, changes) {
  return (await owner.patch(`/offices/${office.id}`, changes)).body;
}

describe("priceChanges", () => {
  it("sets and removes the listed prices, and keeps the others", async () => {
    const priceChanges = { morning: 18_000, evening: null };

    const { prices } = await patchOffice(await createDraftOffice(server), { priceChanges });

    expect(prices).toEqual([
      { period: "morning", priceCents: 18_000 },
      { period: "afternoon", priceCents: 20_000 },
      { period: "full_day", priceCents: 50_000 },
    ]);
  });

  it.each([0, 1999, 500_001])("refuses %i cents", async (morning) => {
    const { errors } = await patchOffice(await createDraftOffice(server), {
      priceChanges: { morning },
    });

    expect(errors).toEqual([{ field: "priceChanges.morning", code: "price_out_of_range" }]);
  });

  it("refuses to remove the only price of a published office", async () => {
    const prices = [{ period: "morning", priceCents: 20_000 }];
    const ownedOffice = await createPublishedOffice(server, { prices });

    const { code } = await patchOffice(ownedOffice, { priceChanges: { morning: null } });

    expect(code).toBe("publish_blocked");
  });
});

it("adds and removes the items of equipmentChanges, and keeps the others", async () => {
  const ownedOffice = await createDraftOffice(server, { equipment: ["autoclave", "wifi"] });

  const { equipment } = await patchOffice(ownedOffice, {
    equipmentChanges: { parking: true, wifi: false },
  });

  expect(equipment).toEqual(["autoclave", "parking"]);
});

it("opens and closes the periods of scheduleChanges, and keeps the rest of the schedule", async () => {
  const ownedOffice = await createDraftOffice(server);
  const weekdays = [{ weekday: 1, periods: ["morning", "evening"] }];
  await setSchedule(ownedOffice, { weekdays, closedOnHolidays: true });
  const periods = [
    { weekday: 1, period: "morning", isOpen: false },
    { weekday: 6, period: "morning", isOpen: true },
  ];

  const { schedule } = await patchOffice(ownedOffice, { scheduleChanges: { periods } });

  expect(schedule).toEqual({
    weekdays: [
      { weekday: 1, periods: ["evening"] },
      { weekday: 6, periods: ["morning"] },
    ],
    closedOnHolidays: true,
  });
});

it.each([
  [{ street: "Rua Augusta" }, null],
  [{ city: "Campinas" }, null],
  [{ street: "Rua Augusta", cep: "01305-000" }, "01305000"],
  [{ number: "900" }, "01310200"],
])("after %j, has the CEP %s", async (changes, expectedCep) => {
  const { cep } = await patchOffice(await createDraftOffice(server), changes);

  expect(cep).toBe(expectedCep);
});

it("keeps a CEP that was saved before the first street", async () => {
  const ownedOffice = await createDraftOffice(server, { street: null });

  expect((await patchOffice(ownedOffice, { street: "Avenida Paulista" })).cep).toBe("01310200");
});

it.each([
  [["evening"], { evening: null }, false],
  [["evening"], { morning: null }, true],
  [["full_day"], { morning: null, afternoon: null, evening: null }, true],
])(
  "open on %j with priceChanges %j, has isBookable %s",
  async (periods, priceChanges, expected) => {
    const ownedOffice = await createPublishedOffice(server);
    await setSchedule(ownedOffice, { weekdays: [{ weekday: 1, periods }] });

    expect((await patchOffice(ownedOffice, { priceChanges })).isBookable).toBe(expected);
  },
);

it("omits an office from search once the price of its only open period is removed", async () => {
  const ownedOffice = await createPublishedOffice(server);
  await setSchedule(ownedOffice, { weekdays: [{ weekday: 1, periods: ["evening"] }] });

  await patchOffice(ownedOffice, { priceChanges: { evening: null } });

  expect(await searchOffices(ownedOffice.owner, {})).toEqual([]);
});
