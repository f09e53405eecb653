import { describe, expect, it } from "vitest";

import { createConfirmedSeries } from "../../support/factories/bookings";
import { advanceClockTo } from "../../support/factories/clock";
import { createDraftOffice } from "../../support/factories/offices";
import { createReviewedBooking } from "../../support/factories/reviews";
import { createDentist, reauthenticate } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

describe("GET /offices/:id/reviews", () => {
  it("identifies the author by first name and initial only", async () => {
    const { office, review } = await createReviewedBooking(server, { stars: 4, text: "Boa." });
    const viewer = await createDentist(server);

    const response = await viewer.get(`/offices/${office.id}/reviews`);

    expect(response.body.items).toEqual([
      {
        id: review.id,
        officeId: office.id,
        stars: 4,
        text: "Boa.",
        authorName: "Ana S.",
        isOwn: false,
        reply: null,
        isOwnReplyHidden: false,
        createdAt: review.createdAt,
      },
    ]);
  });

  it("sets isOwn for the author", async () => {
    const { dentist, office } = await createReviewedBooking(server);

    expect((await dentist.get(`/offices/${office.id}/reviews`)).body.items[0].isOwn).toBe(true);
  });

  it("keeps the review of a deleted author, without a name", async () => {
    const { dentist, owner, office } = await createReviewedBooking(server, { stars: 4 });
    await reauthenticate(dentist);
    await dentist.delete("/me");

    const response = await owner.get(`/offices/${office.id}/reviews`);

    expect(response.body.items).toMatchObject([{ stars: 4, authorName: null }]);
  });

  it("lists the newest review first", async () => {
    const { owner, office } = await createReviewedBooking(server, { text: "older" });
    await createReviewedBooking(server, { owner, office, text: "newer" });

    const response = await owner.get(`/offices/${office.id}/reviews`);

    expect(response.body.items).toMatchObject([{ text: "newer" }, { text: "older" }]);
  });

  it("returns each of 4 reviews of the same instant once across 2 pages", async () => {
    const { dentist, office, series } = await createConfirmedSeries(server, { weekCount: 4 });
    await advanceClockTo(server, series.bookings.at(-1).endsAt);
    for (const [index, { id }] of series.bookings.entries()) {
      await dentist.post(`/bookings/${id}/review`, { stars: index + 1 });
    }
    const path = `/offices/${office.id}/reviews?limit=2`;

    const firstPage = (await dentist.get(path)).body;
    const secondPage = (await dentist.get(`${path}&cursor=${firstPage.nextCursor}`)).body;

    const reviews = [...firstPage.items, ...secondPage.items];
    expect(reviews.map(({ stars }) => stars).sort()).toEqual([1, 2, 3, 4]);
    expect(secondPage.nextCursor).toBeNull();
  });

  it("returns an empty page for the caller's own draft", async () => {
    const { owner, office } = await createDraftOffice(server);

    expect((await owner.get(`/offices/${office.id}/reviews`)).body).toEqual({
      items: [],
      nextCursor: null,
    });
  });

  it("returns 404 for another user's draft", async () => {
    const { office } = await createDraftOffice(server);
    const viewer = await createDentist(server);

    expect((await viewer.get(`/offices/${office.id}/reviews`)).status).toBe(404);
  });
});
