import { listOpenReports } from "@meumocho/server/modules/moderation/operatorActions";
import { describe, expect, it } from "vitest";

import { createPublishedOffice } from "../../support/factories/offices";
import { createReviewedBooking } from "../../support/factories/reviews";
import { runOperatorScript } from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

function runCommand(...commandArguments) {
  return runOperatorScript(server, "moderate.ts", commandArguments);
}

async function createReport(text) {
  const { owner, review } = await createReviewedBooking(server);
  await owner.post(`/reviews/${review.id}/report`, { reason: "spam", text });
  return server.dependencies.db.selectFrom("reports").select("id").executeTakeFirstOrThrow();
}

describe("moderation commands", () => {
  it("list-reports prints a report with its control characters escaped", async () => {
    const report = await createReport("a\u009b2J");

    const { stdout } = await runCommand("list-reports");

    expect(stdout).toContain(`id: '${report.id}'`);
    expect(stdout).toContain("text: 'a\\x9B2J'");
  });

  it("dismiss-report resolves the report", async () => {
    const report = await createReport("Propaganda.");

    await runCommand("dismiss-report", report.id);

    expect(await listOpenReports(server.dependencies.db)).toEqual([]);
  });

  it("hide-review clears the rating of an office with one review", async () => {
    const { owner, office, review } = await createReviewedBooking(server);

    await runCommand("hide-review", review.id);

    expect((await owner.get(`/offices/${office.id}`)).body).toMatchObject({
      ratingAvg: null,
      ratingCount: 0,
    });
  });

  it("suspend-office followed by lift-suspension leaves the office paused", async () => {
    const { owner, office } = await createPublishedOffice(server);

    await runCommand("suspend-office", office.id);
    await runCommand("lift-suspension", office.id);

    expect((await owner.get(`/offices/${office.id}`)).body).toMatchObject({
      status: "paused",
      isSuspended: false,
    });
  });

  it.each([
    [UNKNOWN_ID, `No review with id ${UNKNOWN_ID}`],
    ["42", "Usage"],
  ])("hide-review %s exits with code 1", async (id, message) => {
    await expect(runCommand("hide-review", id)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(message),
    });
  });
});
