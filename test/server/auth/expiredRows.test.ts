import { describe, expect, it } from "vitest";

import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { createUser } from "../../support/factories/users";
import { countRows } from "../../support/server/databaseScan";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function createExpiringRows() {
  const client = await createUser(server);
  await client.post("/me/passkeys/options");
  await runDueJobs(server);
}

describe.each([
  ["passkey_challenges", { minutes: 5 }],
  ["email_codes", { minutes: 30 }],
  ["rate_limit_counters", { minutes: 60 }],
  ["sessions", { days: 180 }],
])("clean-up of %s, whose row expires after %o", (tableName, lifetime) => {
  it("keeps the row until 1 s before", async () => {
    await createExpiringRows();

    await advanceClock(server, { ...lifetime, seconds: -1 });

    expect(await countRows(server, tableName)).toBe(1);
  });

  it("deletes the expired row", async () => {
    await createExpiringRows();

    await advanceClock(server, lifetime);

    expect(await countRows(server, tableName)).toBe(0);
  });
});
