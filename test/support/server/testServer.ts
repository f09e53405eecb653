import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createLogger } from "@meumocho/server/logger";
import { afterAll, beforeAll, beforeEach, inject } from "vitest";

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from "../../../dev/server/databases";
import { startDevServer } from "../../../dev/server/devServer";
import type { DevServer } from "../../../dev/server/types";
import { setProviderBehaviour } from "../../fakes/paymentProvider/state";

/** Monday 1 March 2027, 12:00 in São Paulo. The clock stands still until a test advances it. */
const START_TIME = new Date("2027-03-01T15:00:00Z");

export interface TestServer extends DevServer {
  mediaDirectory: string;
  logLines: string[];
}

async function deleteAllRows({ dependencies: { pool } }: TestServer) {
  const { rows } = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'fake_provider') and tablename not in ('migrations', 'behaviour')`);
  // In a single statement, foreign keys are checked only after every table is empty.
  const deletions = rows.map(({ name }, index) => `deletion_${index} as (delete from ${name})`);
  await pool.query(`with ${deletions.join()} delete from pgboss.job`);
}

async function resetServer(server: TestServer) {
  await deleteAllRows(server);
  await server.clock.advance(START_TIME.getTime() - server.clock.now().getTime());
  await setProviderBehaviour(server.provider, {
    isAvailable: true,
    losesResponses: false,
    refundOutcome: "succeeded",
  });
  server.smtpServer.setAvailable(true);
  server.smtpServer.emails.length = 0;
  server.logLines.length = 0;
}

/**
 * Starts the dev server for a test file, in its own database, and empties it before each test.
 * Jobs run only through `advanceClock` and `runDueJobs`.
 */
export function setUpTestServer(settings = {}): TestServer {
  const server = { logLines: [] } as unknown as TestServer;
  const databaseName = `meumocho_test_${randomUUID().slice(0, 8)}`;

  beforeAll(async () => {
    await createDatabaseIfMissing(databaseName, inject("templateName"));
    server.mediaDirectory = await mkdtemp(path.join(tmpdir(), "meumocho-media-"));
    const devServer = await startDevServer({
      settings: { DATABASE_URL: getDatabaseUrl(databaseName), PORT: "0", ...settings },
      mediaDirectory: server.mediaDirectory,
      baseClock: { now: () => START_TIME },
      logger: createLogger("info", { write: (line) => server.logLines.push(line) }),
    });
    Object.assign(server, devServer);
  });

  beforeEach(async ({ onTestFailed }) => {
    await resetServer(server);
    onTestFailed(() =>
      console.error(server.logLines.filter((line) => line.includes('"error":')).join("")),
    );
  });

  afterAll(async () => {
    await server.stop();
    await dropDatabase(databaseName);
    await rm(server.mediaDirectory, { recursive: true });
  });

  return server;
}
