import path from "node:path";

import { readProductionConfig } from "@meumocho/server/productionDependencies";
import { describe, expect, it } from "vitest";

import { PROJECT_ROOT, spawnProcess } from "../../support/production/serverProcess";

describe("production settings", () => {
  it("prints every missing setting without a stack trace, and exits with code 1", async () => {
    const { code, stderr } = await spawnProcess({}).exit;

    expect(code).toBe(1);
    expect(stderr).toBe(`Invalid configuration:
  DATABASE_URL: is required
  AUTH_SECRET: is required
  TRUST_PROXY: is required
  PASSKEY_DOMAIN: is required
  APPLE_TEAM_ID: is required
  ANDROID_CERTIFICATE_FINGERPRINTS: is required
  COMPANY_NAME: is required
  COMPANY_TAX_ID: is required
  COMPANY_ADDRESS: is required
  DATA_PROTECTION_OFFICER_NAME: is required
  SUPPORT_EMAIL: is required
  SMTP_URL: is required
  MAIL_FROM: is required
  PAYMENT_GATEWAY_MODULE: is required
`);
  });

  it.each([
    [{ AUTH_SECRET: "short" }, "AUTH_SECRET: Too small"],
    [{ DATABASE_POOL_SIZE: "0" }, "DATABASE_POOL_SIZE: Too small"],
    [{ LISTEN_ADDRESS: "everywhere" }, "LISTEN_ADDRESS: must be an IP address"],
    [{ MEDIA_STORAGE: "s3" }, "S3_BUCKET: is required"],
    [{ MEDIA_STORAGE: "ftp" }, "MEDIA_STORAGE: Invalid"],
    [{ PUSH_SENDER_MODULE: "missing.ts" }, "PUSH_SENDER_MODULE: cannot be loaded"],
  ])("reports %j together with the missing settings", async (environment, expected) => {
    const { message } = await readProductionConfig(environment).catch((error) => error);

    expect(message).toContain(expected);
    expect(message).toContain("DATABASE_URL: is required");
  });

  it("names the methods that an adapter lacks", async () => {
    const PAYMENT_GATEWAY_MODULE = path.join(PROJECT_ROOT, "test/fakes/pushSenderModule.ts");

    await expect(readProductionConfig({ PAYMENT_GATEWAY_MODULE })).rejects.toThrow(
      "PAYMENT_GATEWAY_MODULE: the default export lacks these methods: createOnboardingLink, " +
        "getPayoutAccount, createPayment, getPayment, cancelPayment, createRefund, parseWebhook",
    );
  });
});
