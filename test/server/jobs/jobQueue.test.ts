import { expect, it, onTestFinished } from "vitest";

import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

it("rejects with the SQL error when the queue's table cannot be read", async () => {
  const { pool } = server.dependencies;
  await pool.query("alter table pgboss.job rename to renamed_job");
  onTestFinished(() => pool.query("alter table pgboss.renamed_job rename to job"));

  await expect(server.jobRunner.runDueJobs()).rejects.toThrow(
    'relation "pgboss.job" does not exist',
  );
});
