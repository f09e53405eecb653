import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createLogger } from "@meumocho/server/logger";

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from "../../../dev/server/databases";
import { startDevServer } from "../../../dev/server/devServer";
import type { DevServer } from "../../../dev/server/types";
import { DEFAULT_BEHAVIOUR, setProviderBehaviour } from "../../fakes/paymentProvider/state";
import { setClock } from "./setClock";

/** Monday 1 March 2027, 12:00 in São Paulo. The clock is fixed until a test advances it. */
const START_TIME = new Date("2027-03-01T15:00:00Z");

/** The databases of this process's stopped servers. The global teardown drops them. */
const idleCloneNames: string[] = [];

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

export async function resetTestServer(server: TestServer) {
  await deleteAllRows(server);
  await setClock(server, START_TIME);
  await setProviderBehaviour(server.provider, DEFAULT_BEHAVIOUR);
  server.smtpServer.setAvailable(true);
  server.smtpServer.emails.length = 0;
  server.pushSender.messages.length = 0;
  server.logLines.length = 0;
}

async function cloneDatabase(templateName: string) {
  const cloneName = `${templateName}_${randomUUID().slice(0, 8)}`;
  await createDatabaseIfMissing(cloneName, templateName);
  return cloneName;
}

async function startServer(databaseName: string, settings, releaseDatabase): Promise<TestServer> {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "meumocho-media-"));
  const logLines: string[] = [];
  const devServer = await startDevServer({
    settings: { DATABASE_URL: getDatabaseUrl(databaseName), PORT: "0", ...settings },
    mediaDirectory,
    baseClock: { now: () => START_TIME },
    logger: createLogger("info", { write: (line) => logLines.push(line) }),
  });

  async function stop() {
    await devServer.stop();
    await releaseDatabase();
    await rm(mediaDirectory, { recursive: true });
  }

  return { ...devServer, mediaDirectory, logLines, stop };
}

/**
 * Starts the dev server in a clone of database `templateName`, which can hold the rows of a stopped
 * server until `resetTestServer`. Clones are reused, because each DROP DATABASE forces a checkpoint.
 */
export async function startTestServer(templateName: string, settings = {}) {
  const cloneName = idleCloneNames.pop() ?? (await cloneDatabase(templateName));
  return startServer(cloneName, settings, () => idleCloneNames.push(cloneName));
}

/** Starts the dev server in a new clone of database `templateName`. Its `stop` drops the clone. */
export async function startServerInNewDatabase(templateName: string) {
  const cloneName = await cloneDatabase(templateName);
  return startServer(cloneName, {}, () => dropDatabase(cloneName));
}
