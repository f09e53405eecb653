import { listOpenReports } from "@meumocho/server/modules/moderation/operatorActions";
import { describe, expect, it } from "vitest";

import { createReviewedBooking } from "../../support/factories/reviews";
import { runOperatorCommand } from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

describe("hide-review", () => {
  it("removes the review from the office's list", async () => {
    const { owner, office, review } = await createReviewedBooking(server);

    await runOperatorCommand(server, "hide-review", review.id);

    expect((await owner.get(`/offices/${office.id}/reviews`)).body.items).toEqual([]);
  });

  it("removes the stars from the rating once when it runs twice concurrently", async () => {
    const { owner, office } = await createReviewedBooking(server, { stars: 5 });
    const { review } = await createReviewedBooking(server, { owner, office, stars: 1 });

    await Promise.all([
      runOperatorCommand(server, "hide-review", review.id),
      runOperatorCommand(server, "hide-review", review.id),
    ]);

    expect((await owner.get(`/offices/${office.id}`)).body).toMatchObject({
      ratingAvg: 5,
      ratingCount: 1,
    });
  });

  it("does not let the author review the booking again", async () => {
    const { dentist, booking, review } = await createReviewedBooking(server);
    await runOperatorCommand(server, "hide-review", review.id);

    const response = await dentist.post(`/bookings/${booking.id}/review`, { stars: 1 });

    expect(response.body.code).toBe("already_reviewed");
  });
});

describe("with open reports of an office and of its review", () => {
  async function createReports() {
    const { owner, dentist, office, review } = await createReviewedBooking(server);
    await owner.post(`/reviews/${review.id}/report`, { reason: "offensive" });
    await dentist.post(`/offices/${office.id}/report`, { reason: "fraud" });
    return { office, review };
  }

  it("hide-review resolves only the review's", async () => {
    const { review } = await createReports();

    await runOperatorCommand(server, "hide-review", review.id);

    expect(await listOpenReports(server.dependencies.db)).toMatchObject([{ reviewId: null }]);
  });

  it("suspend-office resolves only the office's", async () => {
    const { office, review } = await createReports();

    await runOperatorCommand(server, "suspend-office", office.id);

    expect(await listOpenReports(server.dependencies.db)).toMatchObject([{ reviewId: review.id }]);
  });
});
