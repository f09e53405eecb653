import { SERVER_TIME_HEADER } from "@meumocho/contracts";
import type { Clock } from "@meumocho/server/adapters/clock";
import { createDiskMediaStorage } from "@meumocho/server/adapters/diskMediaStorage";
import { createSmtpMailer } from "@meumocho/server/adapters/mailer";
import { createApp } from "@meumocho/server/app";
import { configSchema, readSettings } from "@meumocho/server/config";
import { createPool } from "@meumocho/server/db/database";
import { closeDependencies, openDependencies } from "@meumocho/server/dependencies";
import { startHttpServer } from "@meumocho/server/httpServer";
import { createJobRunner } from "@meumocho/server/jobs/jobRunner";
import cors from "cors";
import express from "express";
import type { Logger } from "pino";

import { createFakePaymentGateway } from "../../test/fakes/paymentProvider/gateway";
import { openFakeProvider } from "../../test/fakes/paymentProvider/state";
import { DEV_SETTINGS } from "./devSettings";
import { openFakeClock } from "./fakeClock";
import { createFakePushSender } from "./fakePushSender";
import { startFakeSmtpServer } from "./fakeSmtpServer";
import { createDevRouter } from "./routes/devRouter";
import type { DevServer } from "./types";

const FAKES_POOL_SIZE = 4;

export interface DevServerOptions {
  /** Environment variables. `DATABASE_URL` must name a migrated database. */
  settings: NodeJS.ProcessEnv;
  mediaDirectory: string;
  baseClock: Clock;
  logger: Logger;
}

/** The real application with fakes handed in, and the /dev routes. The caller starts the jobs. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { baseClock, logger, settings } = options;
  const config = readSettings(configSchema, { ...DEV_SETTINGS, ...settings });

  // The fakes simulate external services, so they must not use the application's connection pool.
  const fakesPool = createPool(config.DATABASE_URL, logger, FAKES_POOL_SIZE);
  const clock = await openFakeClock(fakesPool, baseClock);
  const provider = await openFakeProvider(fakesPool, clock);
  const pushSender = createFakePushSender();
  const smtpServer = await startFakeSmtpServer();
  const dependencies = await openDependencies(config, {
    clock,
    logger,
    mailer: createSmtpMailer(smtpServer.url, "Meu Mocho <avisos@meumocho.invalid>"),
    mediaStorage: createDiskMediaStorage(options.mediaDirectory),
    paymentGateway: createFakePaymentGateway(provider),
    pushSender,
  });
  const jobRunner = createJobRunner(dependencies);

  const app = express();
  const httpServer = await startHttpServer(app, config.PORT);
  const devServer: DevServer = {
    url: `http://127.0.0.1:${httpServer.port}`,
    clock,
    dependencies,
    jobRunner,
    provider,
    pushSender,
    smtpServer,
    async stop() {
      await Promise.all([httpServer.stop(), jobRunner.stop()]);
      await closeDependencies(dependencies);
      await Promise.all([smtpServer.stop(), clock.close(), fakesPool.end()]);
    },
  };
  // The browser preview runs on another port. A phone sends no Origin, and gets no CORS headers.
  app.use(
    cors({
      origin: (origin, callback) => callback(null, origin),
      exposedHeaders: [SERVER_TIME_HEADER],
    }),
  );
  app.use("/dev", createDevRouter(devServer));
  app.use(createApp(dependencies));
  return devServer;
}
