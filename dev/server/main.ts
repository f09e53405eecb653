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
import { seedDatabase } from "./seed/seedDatabase";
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

// Registered before seeding, so that a signal lets the seed finish. The listeners are not removed,
// because Ctrl+C under `npm run dev` delivers both signals.
const stopSignal = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));

const options = {
  settings: { ...process.env, DATABASE_URL: databaseUrl },
  mediaDirectory: path.resolve(process.env.MEDIA_DIRECTORY || ".media"),
  baseClock: systemClock,
  logger,
};
await seedDatabase(options);
const devServer = await startDevServer(options);
devServer.jobRunner.startPolling();

console.log(`
API              ${devServer.url}
Payments, mail   ${devServer.url}/dev
Dentist login    ${TEST_LOGINS.dentist.email}  ${TEST_LOGINS.dentist.password}
Owner login      ${TEST_LOGINS.owner.email}  ${TEST_LOGINS.owner.password}
`);
// `npm run dev` forks this file and starts Expo on this message.
process.send?.("ready");

await stopSignal;
await devServer.stop();
