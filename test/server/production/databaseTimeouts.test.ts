import { createDatabase, createPool } from "@meumocho/server/db/database";
import { isDatabaseUnavailableError } from "@meumocho/server/db/errors";
import { createLogger } from "@meumocho/server/logger";
import { sql } from "kysely";
import { beforeAll, describe, expect, inject, it } from "vitest";

import { startDatabaseProxy } from "../../support/production/databaseProxy";
import { startTestServer } from "../../support/server/serverLifecycle";

// Not `setUpTestServer`, whose reset before each test cannot run concurrently.
let server;

beforeAll(async () => {
  server = await startTestServer(inject("templateName"));
  return () => server.stop();
});

/** With a single connection, a query can succeed only if the dead connection was discarded. */
async function openProxiedDatabase(onTestFinished) {
  const proxy = await startDatabaseProxy(server.dependencies.config.DATABASE_URL);
  const pool = createPool(proxy.url, createLogger("silent"), 1);
  onTestFinished(() => pool.end().then(proxy.stop));
  return { proxy, db: createDatabase(pool) };
}

function getQueryOutcome(db, statement = "select 1") {
  return sql
    .raw(statement)
    .execute(db)
    .then(
      () => "succeeded",
      (error) => (isDatabaseUnavailableError(error) ? "unavailable" : "failed"),
    );
}

// Concurrent, because each test waits for a real timeout.
describe.concurrent("database timeouts", () => {
  it("abandons a connection attempt that gets no answer", async ({ onTestFinished }) => {
    const { db, proxy } = await openProxiedDatabase(onTestFinished);
    proxy.setMode("blackHole");

    expect(await getQueryOutcome(db)).toBe("unavailable");
  });

  it("replaces a connection that stops answering", async ({ onTestFinished }) => {
    const { db, proxy } = await openProxiedDatabase(onTestFinished);
    await getQueryOutcome(db);

    proxy.setMode("blackHole");
    const outcomeDuringOutage = await getQueryOutcome(db);
    proxy.setMode("forward");

    expect([outcomeDuringOutage, await getQueryOutcome(db)]).toEqual(["unavailable", "succeeded"]);
  });

  it("abandons a lock wait", async ({ onTestFinished }) => {
    const { db } = await openProxiedDatabase(onTestFinished);
    await getQueryOutcome(db, "select pg_advisory_lock(1)");

    expect(await getQueryOutcome(server.dependencies.db, "select pg_advisory_lock(1)")).toBe(
      "unavailable",
    );
  });

  it("has PostgreSQL end a transaction that is idle for 6 seconds", async () => {
    const { rows } = await server.dependencies.pool.query(
      "show idle_in_transaction_session_timeout",
    );

    expect(rows).toEqual([{ idle_in_transaction_session_timeout: "6s" }]);
  });
});

describe("isDatabaseUnavailableError", () => {
  it.each([
    ["disk_full", "unavailable"],
    ["too_many_connections", "unavailable"],
    ["admin_shutdown", "unavailable"],
    ["read_only_sql_transaction", "unavailable"],
    ["unique_violation", "failed"],
    ["syntax_error", "failed"],
  ])("classifies %s as %s", async (conditionName, expected) => {
    const statement = `do $$ begin raise ${conditionName}; end $$`;

    expect(await getQueryOutcome(server.dependencies.db, statement)).toBe(expected);
  });

  it("classifies a refused connection as unavailable", async () => {
    const proxy = await startDatabaseProxy(server.dependencies.config.DATABASE_URL);
    await proxy.stop();
    const db = createDatabase(createPool(proxy.url, createLogger("silent")));

    expect(await getQueryOutcome(db)).toBe("unavailable");
  });
});
