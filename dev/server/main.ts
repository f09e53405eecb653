import { once } from "node:events";
import path from "node:path";

import { systemClock } from "@meumocho/server/adapters/clock";
import { migrateDatabase } from "@meumocho/server/db/migrate";
import { createLogger } from "@meumocho/server/logger";

import {
  createDatabaseIfMissing,
  DatabaseConnectionError,
  getDatabaseName,
  getDatabaseUrl,
} from "./databases";
import { startDevServer } from "./devServer";
import { TEST_LOGINS } from "./testLogins";

const databaseUrl = getDatabaseUrl();
const logger = createLogger(process.env.LOG_LEVEL || "warn");

try {
  await createDatabaseIfMissing(getDatabaseName(databaseUrl));
} catch (error) {
  if (!(error instanceof DatabaseConnectionError)) throw error;
  console.error(error.message);
  process.exit(1);
}
await migrateDatabase(databaseUrl, logger);

const devServer = await startDevServer({
  settings: { ...process.env, DATABASE_URL: databaseUrl },
  mediaDirectory: path.resolve(process.env.MEDIA_DIRECTORY || ".media"),
  baseClock: systemClock,
  logger,
});
devServer.jobRunner.startPolling();

console.log(`
API              ${devServer.url}
Payments, mail   ${devServer.url}/dev
Dentist login    ${TEST_LOGINS.dentist.email}  ${TEST_LOGINS.dentist.password}
Owner login      ${TEST_LOGINS.owner.email}  ${TEST_LOGINS.owner.password}
`);
// `npm run dev` forks this file and starts Expo on this message.
process.send?.("ready");

await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
await devServer.stop();
