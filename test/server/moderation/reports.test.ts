import { randomUUID } from "node:crypto";

import { listOpenReports } from "@meumocho/server/modules/moderation/operatorActions";
import { describe, expect, it } from "vitest";

import { createDraftOffice, createPublishedOffice } from "../../support/factories/offices";
import { createReviewedBooking } from "../../support/factories/reviews";
import { createDentist } from "../../support/factories/users";
import { runOperatorCommand } from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function createReportedOffice() {
  const { office } = await createPublishedOffice(server);
  const reporter = await createDentist(server);
  const reportPath = `/offices/${office.id}/report`;
  await reporter.post(reportPath, { reason: "misleading", text: "Fotos de outra sala." });
  return { office, reporter, reportPath };
}

describe("reports", () => {
  it("lists an office's report for the operator", async () => {
    const { office, reporter } = await createReportedOffice();

    expect(await listOpenReports(server.dependencies.db)).toMatchObject([
      {
        reporterId: reporter.id,
        reason: "misleading",
        text: "Fotos de outra sala.",
        officeId: office.id,
        reviewId: null,
      },
    ]);
  });

  it("lists a review's report with the review's text", async () => {
    const { owner, review } = await createReviewedBooking(server, { text: "Compre meu curso." });

    await owner.post(`/reviews/${review.id}/report`, { reason: "spam" });

    expect(await listOpenReports(server.dependencies.db)).toMatchObject([
      { reason: "spam", text: null, reviewId: review.id, reviewText: "Compre meu curso." },
    ]);
  });

  it("keeps separate reports of an office and of its review", async () => {
    const { office, review } = await createReviewedBooking(server);
    const reporter = await createDentist(server);

    await reporter.post(`/offices/${office.id}/report`, { reason: "fraud" });
    await reporter.post(`/reviews/${review.id}/report`, { reason: "fraud" });

    expect(await listOpenReports(server.dependencies.db)).toHaveLength(2);
  });

  it.each([
    [undefined, "Fotos de outra sala."],
    ["Pediu Pix por fora.", "Pediu Pix por fora."],
  ])("merges a repeated report with text %s into the open one", async (text, expected) => {
    const { reporter, reportPath } = await createReportedOffice();

    const response = await reporter.post(reportPath, { reason: "fraud", text });

    expect(response.status).toBe(204);
    expect(await listOpenReports(server.dependencies.db)).toMatchObject([
      { reason: "fraud", text: expected },
    ]);
  });

  it("opens a new report after the previous one was dismissed", async () => {
    const { db } = server.dependencies;
    const { reporter, reportPath } = await createReportedOffice();
    for (const { id } of await listOpenReports(db)) {
      await runOperatorCommand(server, "dismiss-report", id);
    }

    await reporter.post(reportPath, { reason: "fraud" });

    expect(await listOpenReports(db)).toMatchObject([{ reason: "fraud", text: null }]);
  });

  it("refuses a report of the caller's own office", async () => {
    const { owner, office } = await createPublishedOffice(server);

    const response = await owner.post(`/offices/${office.id}/report`, { reason: "other" });

    expect(response.body).toMatchObject({ status: 403, code: "own_content" });
  });

  it("returns 404 for another user's draft", async () => {
    const { office } = await createDraftOffice(server);
    const reporter = await createDentist(server);

    const response = await reporter.post(`/offices/${office.id}/report`, { reason: "other" });

    expect(response.status).toBe(404);
  });

  it("returns 404 for an unknown review", async () => {
    const reporter = await createDentist(server);

    const response = await reporter.post(`/reviews/${randomUUID()}/report`, { reason: "other" });

    expect(response.status).toBe(404);
  });
});
