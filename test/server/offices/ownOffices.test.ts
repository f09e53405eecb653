import { describe, expect, it } from "vitest";

import { advanceClock } from "../../support/factories/clock";
import { createDraftOffice, createPublishedOffice } from "../../support/factories/offices";
import { createUnverifiedOwner } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

describe("GET /me/offices", () => {
  it("leaves out other owners' offices", async () => {
    await createDraftOffice(server);
    const otherOwner = await createUnverifiedOwner(server);

    expect((await otherOwner.get("/me/offices")).body).toEqual({ items: [], nextCursor: null });
  });

  it("summarises a published office", async () => {
    const { owner, office } = await createPublishedOffice(server);
    await server.dependencies.db
      .updateTable("offices")
      .set({ ratingSum: 9, ratingCount: 2 })
      .execute();

    const response = await owner.get("/me/offices");

    expect(response.body.items).toMatchObject([
      {
        status: "published",
        coverUrl: office.media[0].thumbnailUrl,
        coverThumbhash: office.media[0].thumbhash,
        lowestPriceCents: 20_000,
        ratingAvg: 4.5,
        unmetPublishChecks: [],
      },
    ]);
  });

  it("summarises a draft without photos or prices", async () => {
    const { owner } = await createDraftOffice(server, { prices: [] });

    const response = await owner.get("/me/offices");

    expect(response.body.items).toMatchObject([
      {
        status: "draft",
        coverUrl: null,
        lowestPriceCents: null,
        unmetPublishChecks: ["photos_required", "price_required"],
      },
    ]);
  });

  it("lists the newest first", async () => {
    const { owner } = await createDraftOffice(server, { title: "Sala 1" });
    await advanceClock(server, { minutes: 1 });
    await createDraftOffice(server, { owner, title: "Sala 2" });

    const response = await owner.get("/me/offices");

    expect(response.body.items.map((office) => office.title)).toEqual(["Sala 2", "Sala 1"]);
  });

  it("pages through 3 offices with the same creation time", async () => {
    const owner = await createUnverifiedOwner(server);
    for (const title of ["A", "B", "C"]) await createDraftOffice(server, { owner, title });

    const { body: firstPage } = await owner.get("/me/offices?limit=2");
    const { body: secondPage } = await owner.get(`/me/offices?cursor=${firstPage.nextCursor}`);

    const titles = [...firstPage.items, ...secondPage.items].map((office) => office.title);
    expect(titles.sort()).toEqual(["A", "B", "C"]);
  });
});
