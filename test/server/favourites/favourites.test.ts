import { describe, expect, it } from "vitest";

import { advanceClock } from "../../support/factories/clock";
import { createDraftOffice, createPublishedOffice } from "../../support/factories/offices";
import { listAllPages, searchOffices } from "../../support/factories/search";
import { createDentist } from "../../support/factories/users";
import { restrictPayoutAccount } from "../../support/server/payoutAccounts";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function createFavourite(dentist, officeFields = {}) {
  const ownedOffice = await createPublishedOffice(server, officeFields);
  await dentist.put(`/me/favourites/${ownedOffice.office.id}`);
  return ownedOffice;
}

function listFavourites(dentist) {
  return listAllPages(dentist, "/me/favourites", { limit: 1 });
}

describe("favourites", () => {
  it("lists a favourite with the card that search returns", async () => {
    const dentist = await createDentist(server);
    const { office } = await createFavourite(dentist);

    const cards = await listFavourites(dentist);

    expect(cards).toMatchObject([{ id: office.id, isFavourite: true, isBookable: true }]);
    expect(cards).toMatchObject(await searchOffices(dentist));
  });

  it("omits another user's favourites", async () => {
    await createFavourite(await createDentist(server));
    const otherDentist = await createDentist(server);

    expect(await listFavourites(otherDentist)).toEqual([]);
    expect(await searchOffices(otherDentist)).toMatchObject([{ isFavourite: false }]);
  });

  it("stores a repeated favourite once", async () => {
    const dentist = await createDentist(server);
    const { office } = await createFavourite(dentist);

    const response = await dentist.put(`/me/favourites/${office.id}`);

    expect(response.status).toBe(204);
    expect(await listFavourites(dentist)).toHaveLength(1);
  });

  it("removes only the caller's favourite", async () => {
    const [dentist, otherDentist] = [await createDentist(server), await createDentist(server)];
    const { office } = await createFavourite(dentist);
    await otherDentist.put(`/me/favourites/${office.id}`);

    await dentist.delete(`/me/favourites/${office.id}`);

    expect(await listFavourites(dentist)).toEqual([]);
    expect(await listFavourites(otherDentist)).toHaveLength(1);
  });

  it("answers 204 when the office to remove is not a favourite", async () => {
    const { owner, office } = await createPublishedOffice(server);

    expect((await owner.delete(`/me/favourites/${office.id}`)).status).toBe(204);
  });

  it("lists the last added first", async () => {
    const dentist = await createDentist(server);
    await createFavourite(dentist, { title: "First" });
    await advanceClock(server, { minutes: 1 });
    await createFavourite(dentist, { title: "Second" });

    expect((await listFavourites(dentist)).map((card) => card.title)).toEqual(["Second", "First"]);
  });

  it("pages through 3 favourites added at the same instant", async () => {
    const dentist = await createDentist(server);
    for (const title of ["A", "B", "C"]) await createFavourite(dentist, { title });

    expect((await listFavourites(dentist)).map((card) => card.title).sort()).toEqual([
      "A",
      "B",
      "C",
    ]);
  });

  it.each([
    [["paused"], false],
    [["paused", "published"], true],
  ])("after the status changes %j, has isBookable %s", async (statuses, isBookable) => {
    const dentist = await createDentist(server);
    const { owner, office } = await createFavourite(dentist);

    for (const status of statuses) await owner.patch(`/offices/${office.id}`, { status });

    expect(await listFavourites(dentist)).toMatchObject([{ isBookable }]);
  });

  it("lists a paused office whose address and prices were cleared", async () => {
    const dentist = await createDentist(server);
    const { owner, office } = await createFavourite(dentist);

    await owner.patch(`/offices/${office.id}`, { status: "paused", city: null, prices: [] });

    expect(await listFavourites(dentist)).toMatchObject([{ city: null, lowestPriceCents: null }]);
  });

  it("has isBookable false while the owner's payout account is restricted", async () => {
    const dentist = await createDentist(server);
    const { owner } = await createFavourite(dentist);

    await restrictPayoutAccount(server, owner);

    expect(await listFavourites(dentist)).toMatchObject([{ isBookable: false }]);
  });

  it("omits the office of a deleted owner", async () => {
    const dentist = await createDentist(server);
    const { owner } = await createFavourite(dentist);

    await owner.delete("/me");

    expect(await listFavourites(dentist)).toEqual([]);
  });

  it("answers 404 for a draft", async () => {
    const { office } = await createDraftOffice(server);
    const dentist = await createDentist(server);

    expect((await dentist.put(`/me/favourites/${office.id}`)).status).toBe(404);
  });
});
