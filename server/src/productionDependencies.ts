import { pathToFileURL } from "node:url";

import { z } from "zod";

import { systemClock } from "./adapters/clock";
import { createSmtpMailer } from "./adapters/mailer";
import { createMediaStorage, mediaStorageSchema } from "./adapters/mediaStorageSettings";
import type { PushSender } from "./adapters/pushSender";
import { configSchema, readSettings } from "./config";
import { migrateDatabase } from "./db/migrate";
import { openDependencies, type Dependencies } from "./dependencies";
import { createLogger } from "./logger";
import type { PaymentGateway } from "./modules/payments/paymentGateway";

const productionConfigSchema = configSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  PAYMENT_GATEWAY_MODULE: z.string(),
  PUSH_SENDER_MODULE: z.string().optional(),
});

/** An adapter module's default export is the adapter. */
async function importAdapter<Adapter>(modulePath: string): Promise<Adapter> {
  const adapterModule: { default: Adapter } = await import(pathToFileURL(modulePath).href);
  return adapterModule.default;
}

/** Reads the environment, migrates the database and builds the real adapters. */
export async function openProductionDependencies(): Promise<Dependencies> {
  const config = readSettings(productionConfigSchema.and(mediaStorageSchema), process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const adapters = {
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    mediaStorage: createMediaStorage(config),
    paymentGateway: await importAdapter<PaymentGateway>(config.PAYMENT_GATEWAY_MODULE),
    pushSender: config.PUSH_SENDER_MODULE
      ? await importAdapter<PushSender>(config.PUSH_SENDER_MODULE)
      : null,
  };
  await migrateDatabase(config.DATABASE_URL, logger);
  return openDependencies(config, adapters);
}
