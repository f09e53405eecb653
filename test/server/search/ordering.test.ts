import { describe, expect, it } from "vitest";

import { createPublishedOffice } from "../../support/factories/offices";
import {
  CAMPINAS,
  listAllPages,
  MANAUS,
  searchOffices,
  searchTitles,
} from "../../support/factories/search";
import { createDentist, createOwner } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const PRACA_DA_SE = { lat: -23.5503, lng: -46.6339 };
const OFFICE_ID = "7d0f6a52-3c1b-4e8a-9f47-2b5c8d1e6a90";

async function createRatedOffice(owner, title, ratingSum, ratingCount) {
  const { office } = await createPublishedOffice(server, { owner, title });
  await server.dependencies.db
    .updateTable("offices")
    .set({ ratingSum, ratingCount })
    .where("id", "=", office.id)
    .execute();
}

function encodeCursor(key) {
  return Buffer.from(JSON.stringify(key)).toString("base64url");
}

describe("search order", () => {
  it("weights the average rating by the number of reviews", async () => {
    const owner = await createOwner(server);
    await createRatedOffice(owner, "1 of 5.0", 5, 1);
    await createRatedOffice(owner, "10 of 3.0", 30, 10);
    await createRatedOffice(owner, "50 of 4.8", 240, 50);
    await createRatedOffice(owner, "unrated", 0, 0);

    expect(await searchTitles(owner)).toEqual(["50 of 4.8", "1 of 5.0", "unrated", "10 of 3.0"]);
  });

  it("orders by distance when a point is given", async () => {
    const { owner } = await createPublishedOffice(server, MANAUS);
    await createPublishedOffice(server, { owner });
    await createPublishedOffice(server, { owner, ...CAMPINAS });

    const cards = await searchOffices(owner, PRACA_DA_SE);

    expect(cards.map((card) => [card.city, Math.round(card.distanceMeters / 10_000) * 10])).toEqual(
      [
        ["São Paulo", 0],
        ["Campinas", 80],
        ["Manaus", 2690],
      ],
    );
  });

  it("measures 0 m from the approximate point, which is not the exact one", async () => {
    const { owner, office } = await createPublishedOffice(server);

    const [card] = await searchOffices(owner, {
      lat: office.approximateLat,
      lng: office.approximateLng,
    });

    expect(card.distanceMeters).toBe(0);
    expect(card.lat).not.toBe(office.lat);
  });

  it("measures 20,015 km from the antipode", async () => {
    const { owner, office } = await createPublishedOffice(server);

    const [card] = await searchOffices(owner, {
      lat: -office.approximateLat,
      lng: office.approximateLng + 180,
    });

    expect(card.distanceMeters).toBe(20_015_087);
  });
});

describe.each([
  ["rating", {}],
  ["price", { sort: "price" }],
  ["distance", PRACA_DA_SE],
])("paging by %s", (order, query) => {
  it("returns each of 7 offices once, across two groups of ties", async () => {
    const owner = await createOwner(server);
    const locations = [{}, {}, {}, {}, {}, CAMPINAS, CAMPINAS];
    const ownedOffices = await Promise.all(
      locations.map((location) => createPublishedOffice(server, { owner, ...location })),
    );

    const cards = await listAllPages(owner, "/offices", { ...query, limit: 2 });

    expect(cards.map((card) => card.id).sort()).toEqual(
      ownedOffices.map(({ office }) => office.id).sort(),
    );
  });

  it("continues after an office that was paused between two pages", async () => {
    const { owner } = await createPublishedOffice(server);
    await createPublishedOffice(server, { owner });
    const [firstCard, secondCard] = await searchOffices(owner, query);
    const { body: firstPage } = await owner.get(
      `/offices?${new URLSearchParams({ ...query, limit: 1 })}`,
    );
    await owner.patch(`/offices/${firstCard.id}`, { status: "paused" });

    expect(await searchOffices(owner, { ...query, cursor: firstPage.nextCursor })).toEqual([
      secondCard,
    ]);
  });

  it.each([
    ["is not JSON", "not-a-cursor"],
    [
      "belongs to the other order",
      encodeCursor([order === "rating" ? "distance" : "rating", 1, OFFICE_ID]),
    ],
    ["has a value out of range", encodeCursor([order, -1e12, OFFICE_ID])],
    ["has a malformed id", encodeCursor([order, 1, "42"])],
  ])("refuses a cursor that %s", async (_name, cursor) => {
    const dentist = await createDentist(server);

    const { body } = await dentist.get(`/offices?${new URLSearchParams({ ...query, cursor })}`);

    expect(body.errors).toEqual([{ field: "cursor", code: "invalid" }]);
  });
});
