import { listOpenReports } from "@meumocho/server/modules/moderation/operatorActions";
import { describe, expect, it } from "vitest";

import { advanceClock } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import { createRepliedReview, createReviewedBooking } from "../../support/factories/reviews";
import { runOperatorCommand } from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function fetchReview(viewer, office) {
  return (await viewer.get(`/offices/${office.id}/reviews`)).body.items[0];
}

function hideReviewReply(review) {
  return runOperatorCommand(server, "hide-reply", review.id);
}

describe("a new review", () => {
  it("notifies the owner", async () => {
    const { owner, office, booking } = await createReviewedBooking(server);

    expect(await listNotifications(owner, "review_received")).toMatchObject([
      { title: "Nova avaliação", bookingId: booking.id, officeId: office.id },
    ]);
  });
});

describe("PUT /reviews/:id/reply", () => {
  it("lists the reply with its review", async () => {
    const { dentist, office } = await createRepliedReview(server);

    expect((await fetchReview(dentist, office)).reply).toEqual({
      text: "Volte sempre!",
      createdAt: "2027-03-08T21:00:00.000Z",
    });
  });

  it("replaces the text of an existing reply, and keeps createdAt", async () => {
    const { owner, office, review } = await createRepliedReview(server);
    await advanceClock(server, { minutes: 5 });

    await owner.put(`/reviews/${review.id}/reply`, { text: "Obrigado!" });

    expect((await fetchReview(owner, office)).reply).toEqual({
      text: "Obrigado!",
      createdAt: "2027-03-08T21:00:00.000Z",
    });
  });

  it.each([
    ["blank text", " \n "],
    ["1,001 characters", "a".repeat(1001)],
  ])("refuses %s", async (_name, text) => {
    const { owner, review } = await createReviewedBooking(server);

    const response = await owner.put(`/reviews/${review.id}/reply`, { text });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: "text" }] });
  });

  it("omits the reply for a user who has blocked the owner", async () => {
    const { dentist, office } = await createRepliedReview(server);

    await dentist.post(`/offices/${office.id}/block-owner`);

    expect((await fetchReview(dentist, office)).reply).toBeNull();
  });
});

describe("POST /reviews/:id/reply/report", () => {
  it("gives the operator the reply's text", async () => {
    const { dentist, review } = await createRepliedReview(server);

    await dentist.post(`/reviews/${review.id}/reply/report`, { reason: "offensive" });

    expect(await listOpenReports(server.dependencies.db)).toMatchObject([
      { reviewId: review.id, isAboutReply: true, replyText: "Volte sempre!" },
    ]);
  });

  it("answers 404 for a review without a reply", async () => {
    const { dentist, review } = await createReviewedBooking(server);

    const response = await dentist.post(`/reviews/${review.id}/reply/report`, { reason: "spam" });

    expect(response.status).toBe(404);
  });
});

describe("operator:hide-reply", () => {
  it.each([
    ["dentist", false],
    ["owner", true],
  ])("leaves the %s the review, with isOwnReplyHidden %s", async (party, isOwnReplyHidden) => {
    const context = await createRepliedReview(server);

    await hideReviewReply(context.review);

    expect(await fetchReview(context[party], context.office)).toMatchObject({
      text: "Sala impecável.",
      reply: null,
      isOwnReplyHidden,
    });
  });

  it("resolves the reports about the reply, and not those about the review", async () => {
    const { dentist, owner, review } = await createRepliedReview(server);
    await dentist.post(`/reviews/${review.id}/reply/report`, { reason: "offensive" });
    await owner.post(`/reviews/${review.id}/report`, { reason: "misleading" });

    await hideReviewReply(review);

    expect(await listOpenReports(server.dependencies.db)).toMatchObject([{ reason: "misleading" }]);
  });

  it("makes a later edit answer 409 reply_hidden", async () => {
    const { owner, review } = await createRepliedReview(server);
    await hideReviewReply(review);

    const response = await owner.put(`/reviews/${review.id}/reply`, { text: "De novo." });

    expect(response.body).toMatchObject({ status: 409, code: "reply_hidden" });
  });
});
