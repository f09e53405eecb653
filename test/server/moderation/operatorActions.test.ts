import {
  hideReview,
  liftSuspension,
  listOpenReports,
  suspendOffice,
} from "@meumocho/server/modules/moderation/operatorActions";
import { describe, expect, it } from "vitest";

import { createConfirmedBooking } from "../../support/factories/bookings";
import { createPublishedOffice } from "../../support/factories/offices";
import { createReviewedBooking } from "../../support/factories/reviews";
import { createDentist } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const NOW = new Date("2027-04-01T12:00:00Z");

describe("hideReview", () => {
  it("removes the review from the office's list", async () => {
    const { owner, office, review } = await createReviewedBooking(server);

    await hideReview(server.dependencies.db, review.id, NOW);

    expect((await owner.get(`/offices/${office.id}/reviews`)).body.items).toEqual([]);
  });

  it("removes the stars from the rating once when it runs twice concurrently", async () => {
    const { owner, office } = await createReviewedBooking(server, { stars: 5 });
    const { review } = await createReviewedBooking(server, { owner, office, stars: 1 });
    const { db } = server.dependencies;

    await Promise.all([hideReview(db, review.id, NOW), hideReview(db, review.id, NOW)]);

    expect((await owner.get(`/offices/${office.id}`)).body).toMatchObject({
      ratingAvg: 5,
      ratingCount: 1,
    });
  });

  it("does not let the author review the booking again", async () => {
    const { dentist, booking, review } = await createReviewedBooking(server);
    await hideReview(server.dependencies.db, review.id, NOW);

    const response = await dentist.post(`/bookings/${booking.id}/review`, { stars: 1 });

    expect(response.body.code).toBe("already_reviewed");
  });
});

describe("suspendOffice", () => {
  it("removes the office from search", async () => {
    const { office } = await createPublishedOffice(server);
    const dentist = await createDentist(server);

    await suspendOffice(server.dependencies.db, office.id, NOW);

    expect((await dentist.get("/offices?uf=SP")).body.items).toEqual([]);
  });

  it("keeps a confirmed booking", async () => {
    const { dentist, office, booking } = await createConfirmedBooking(server);

    await suspendOffice(server.dependencies.db, office.id, NOW);

    expect((await dentist.get(`/bookings/${booking.id}`)).body.status).toBe("confirmed");
  });

  it("stops the owner from publishing", async () => {
    const { owner, office } = await createPublishedOffice(server);
    await suspendOffice(server.dependencies.db, office.id, NOW);

    const response = await owner.patch(`/offices/${office.id}`, { status: "published" });

    expect(response.body.code).toBe("office_suspended");
  });

  it("lets the owner publish after liftSuspension", async () => {
    const { owner, office } = await createPublishedOffice(server);
    await suspendOffice(server.dependencies.db, office.id, NOW);
    await liftSuspension(server.dependencies.db, office.id);

    const response = await owner.patch(`/offices/${office.id}`, { status: "published" });

    expect(response.body.status).toBe("published");
  });
});

describe("with open reports of an office and of its review", () => {
  async function createReports() {
    const { owner, dentist, office, review } = await createReviewedBooking(server);
    await owner.post(`/reviews/${review.id}/report`, { reason: "offensive" });
    await dentist.post(`/offices/${office.id}/report`, { reason: "fraud" });
    return { office, review };
  }

  it("hideReview resolves only the review's", async () => {
    const { review } = await createReports();

    await hideReview(server.dependencies.db, review.id, NOW);

    expect(await listOpenReports(server.dependencies.db)).toMatchObject([{ reviewId: null }]);
  });

  it("suspendOffice resolves only the office's", async () => {
    const { office, review } = await createReports();

    await suspendOffice(server.dependencies.db, office.id, NOW);

    expect(await listOpenReports(server.dependencies.db)).toMatchObject([{ reviewId: review.id }]);
  });
});
