import { randomUUID } from "node:crypto";
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { systemClock } from "@meumocho/server/adapters/clock";
import { migrateDatabase } from "@meumocho/server/db/migrate";
import { createLogger } from "@meumocho/server/logger";

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from "../../../dev/server/databases";
import { startDevServer } from "../../../dev/server/devServer";
import { DEV_SETTINGS } from "../../../dev/server/devSettings";
import { startDatabaseProxy } from "./databaseProxy";

/**
 * Creates the dependencies of production instances, and their `settings`. Instances reach the
 * database through `databaseProxy`. `devServer` shares their database, media and tokens: it serves
 * the /dev routes for set-up, and runs jobs only when its clock is advanced.
 */
export async function createDeployment(templateName?: string) {
  const databaseName = `meumocho_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const logger = createLogger("silent");
  await createDatabaseIfMissing(databaseName, templateName);
  await migrateDatabase(databaseUrl, logger);

  const directory = await mkdtemp(path.join(tmpdir(), "meumocho-deployment-"));
  const mediaDirectory = path.join(directory, "media");
  await mkdir(mediaDirectory);
  const databaseProxy = await startDatabaseProxy(databaseUrl);
  const devServer = await startDevServer({
    settings: { DATABASE_URL: databaseUrl, PORT: "0" },
    mediaDirectory,
    baseClock: systemClock,
    logger,
  });

  return {
    databaseProxy,
    devServer,
    mediaDirectory,
    settings: {
      ...DEV_SETTINGS,
      DATABASE_URL: databaseProxy.url,
      FAKE_PROVIDER_DATABASE_URL: databaseUrl,
      LISTEN_ADDRESS: "127.0.0.1",
      PORT: "0",
      METRICS_PORT: "0",
      // The limiter runs, although every client has the same address.
      MAX_REQUESTS_PER_MINUTE_PER_IP: "1000000",
      SMTP_URL: devServer.smtpServer.url,
      MAIL_FROM: "avisos@meumocho.invalid",
      MEDIA_DIRECTORY: mediaDirectory,
      PAYMENT_GATEWAY_MODULE: "test/fakes/paymentProvider/gatewayModule.ts",
      // `npm start` would otherwise take these from a developer's .env.
      MEDIA_STORAGE: "disk",
      PUSH_SENDER_MODULE: "",
      LOG_LEVEL: "info",
    },
    async stop() {
      await Promise.all([databaseProxy.stop(), devServer.stop()]);
      await dropDatabase(databaseName);
      await rm(directory, { recursive: true });
    },
  };
}
