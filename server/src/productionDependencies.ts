import { z } from "zod";

import { createAdapterModuleSetting } from "./adapters/adapterModuleSetting";
import { systemClock } from "./adapters/clock";
import { createSmtpMailer } from "./adapters/mailer";
import { createMediaStorage, mediaStorageSchema } from "./adapters/mediaStorageSettings";
import type { PushSender } from "./adapters/pushSender";
import { configSchema, portSetting, readSettingsAsync } from "./config";
import { migrateDatabase } from "./db/migrate";
import { openDependencies, type Dependencies } from "./dependencies";
import { createLogger } from "./logger";
import type { PaymentGateway } from "./modules/payments/paymentGateway";

const addressSetting = z.union([z.ipv4(), z.ipv6()], "must be an IP address");

const productionConfigSchema = configSchema
  .extend({
    LISTEN_ADDRESS: addressSetting.optional(),
    METRICS_PORT: portSetting.optional(),
    METRICS_LISTEN_ADDRESS: addressSetting.default("127.0.0.1"),
    SHUTDOWN_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(3600).default(25),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string(),
    PAYMENT_GATEWAY_MODULE: createAdapterModuleSetting<PaymentGateway>([
      "createOnboardingLink",
      "getPayoutAccount",
      "createPayment",
      "getPayment",
      "cancelPayment",
      "createRefund",
      "parseWebhook",
    ]),
    PUSH_SENDER_MODULE: createAdapterModuleSetting<PushSender>(["send"]).optional(),
  })
  .and(mediaStorageSchema);

type ProductionConfig = z.output<typeof productionConfigSchema>;

export function readProductionConfig(environment: NodeJS.ProcessEnv): Promise<ProductionConfig> {
  return readSettingsAsync(productionConfigSchema, environment);
}

/** Migrates the database and builds the real adapters. */
export async function openProductionDependencies(config: ProductionConfig): Promise<Dependencies> {
  // Lines are dropped while the log's disk is full. pino's own destination would freeze the process.
  process.stdout.on("error", () => {});
  const logger = createLogger(config.LOG_LEVEL, process.stdout);
  await migrateDatabase(config.DATABASE_URL, logger);
  return openDependencies(config, {
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    mediaStorage: createMediaStorage(config),
    paymentGateway: config.PAYMENT_GATEWAY_MODULE,
    pushSender: config.PUSH_SENDER_MODULE ?? null,
  });
}
