import { describe, expect, it } from "vitest";

import { createPublishedOffice } from "../../support/factories/offices";
import { createReviewedBooking } from "../../support/factories/reviews";
import { createDentist } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function createBlockedOwner() {
  const { owner, office } = await createPublishedOffice(server);
  const blocker = await createDentist(server);
  await blocker.post(`/offices/${office.id}/block-owner`);
  const [block] = (await blocker.get("/me/user-blocks")).body.items;
  return { owner, office, blocker, block };
}

describe("blocking an office's owner", () => {
  it("removes all of the owner's offices from the blocker's search", async () => {
    const { owner, blocker } = await createBlockedOwner();
    await createPublishedOffice(server, { owner });
    const { office: unrelatedOffice } = await createPublishedOffice(server);

    const response = await blocker.get("/offices?uf=SP");

    expect(response.body.items).toMatchObject([{ id: unrelatedOffice.id }]);
  });

  it("lists the block by the office's title, without the owner's name or id", async () => {
    const { owner, block } = await createBlockedOwner();

    expect(block).toEqual({
      id: expect.not.stringContaining(owner.id),
      officeTitle: "Consultório na Paulista",
      authorName: null,
      dentistName: null,
      createdAt: "2027-03-01T15:00:00.000Z",
    });
  });

  it("keeps one block when the call is repeated", async () => {
    const { office, blocker, block } = await createBlockedOwner();

    const response = await blocker.post(`/offices/${office.id}/block-owner`);

    expect(response.status).toBe(204);
    expect((await blocker.get("/me/user-blocks")).body.items).toEqual([block]);
  });

  it("refuses the caller's own office", async () => {
    const { owner, office } = await createPublishedOffice(server);

    const response = await owner.post(`/offices/${office.id}/block-owner`);

    expect(response.body).toMatchObject({ status: 403, code: "own_content" });
  });
});

describe("blocking a review's author", () => {
  it("hides the author's review from the blocker only", async () => {
    const { owner, office, review } = await createReviewedBooking(server);
    const blocker = await createDentist(server);

    await blocker.post(`/reviews/${review.id}/block-author`);

    expect((await blocker.get(`/offices/${office.id}/reviews`)).body.items).toHaveLength(0);
    expect((await owner.get(`/offices/${office.id}/reviews`)).body.items).toHaveLength(1);
  });

  it("lists the block by the name that the review showed", async () => {
    const { owner, review } = await createReviewedBooking(server);

    await owner.post(`/reviews/${review.id}/block-author`);

    expect((await owner.get("/me/user-blocks")).body.items).toMatchObject([
      { authorName: "Ana S.", officeTitle: null },
    ]);
  });
});

describe("/me/user-blocks", () => {
  it("returns each of 2 blocks of the same instant once across 2 pages", async () => {
    const { blocker } = await createBlockedOwner();
    const { office } = await createPublishedOffice(server, { title: "Sala 2" });
    await blocker.post(`/offices/${office.id}/block-owner`);

    const firstPage = (await blocker.get("/me/user-blocks?limit=1")).body;
    const secondPage = (await blocker.get(`/me/user-blocks?cursor=${firstPage.nextCursor}`)).body;

    const titles = [...firstPage.items, ...secondPage.items].map(({ officeTitle }) => officeTitle);
    expect(titles.sort()).toEqual(["Consultório na Paulista", "Sala 2"]);
  });

  it("restores the owner's office to search when the block is deleted", async () => {
    const { office, blocker, block } = await createBlockedOwner();

    await blocker.delete(`/me/user-blocks/${block.id}`);

    expect((await blocker.get("/offices?uf=SP")).body.items).toMatchObject([{ id: office.id }]);
  });
});
