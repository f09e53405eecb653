import { listOpenReports } from "@meumocho/server/modules/moderation/operatorActions";
import { describe, expect, it } from "vitest";

import { createReviewedBooking } from "../../support/factories/reviews";
import { runOperatorCommand } from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function createReport(text) {
  const { owner, review } = await createReviewedBooking(server);
  await owner.post(`/reviews/${review.id}/report`, { reason: "spam", text });
  return server.dependencies.db.selectFrom("reports").select("id").executeTakeFirstOrThrow();
}

describe("moderation commands", () => {
  it("list-reports prints a report with its control characters escaped", async () => {
    const report = await createReport("a\u009b2J");

    const output = await runOperatorCommand(server, "list-reports");

    expect(output).toContain(`id: '${report.id}'`);
    expect(output).toContain("text: 'a\\x9B2J'");
  });

  it("dismiss-report resolves the report", async () => {
    const report = await createReport("Propaganda.");

    await runOperatorCommand(server, "dismiss-report", report.id);

    expect(await listOpenReports(server.dependencies.db)).toEqual([]);
  });

  it("hide-review clears the rating of an office with one review", async () => {
    const { owner, office, review } = await createReviewedBooking(server);

    await runOperatorCommand(server, "hide-review", review.id);

    expect((await owner.get(`/offices/${office.id}`)).body).toMatchObject({
      ratingAvg: null,
      ratingCount: 0,
    });
  });
});
