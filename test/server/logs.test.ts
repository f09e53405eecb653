import { once } from "node:events";

import { createSmtpMailer } from "@meumocho/server/adapters/mailer";
import { SMTPServer } from "smtp-server";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { createApiClient } from "../support/factories/apiClient";
import { runDueJobs } from "../support/factories/clock";
import { requestResetCode } from "../support/factories/emailCodes";
import { createDentist, createUser, PASSWORD } from "../support/factories/users";
import { setUpTestServer } from "../support/server/testServer";

const EMAIL = "ana@example.com";

const server = setUpTestServer();

function readLog() {
  return server.logLines.join("");
}

function readLoggedErrors() {
  return server.logLines.flatMap((line) => JSON.parse(line).error ?? []);
}

/** A mailer whose SMTP server refuses every recipient and quotes the address, as real ones do. */
async function createRejectingMailer() {
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(new Error(`<${address}>: no such user`)),
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${listener.address().port}`, "app@example.com");
  onTestFinished(() => {
    mailer.close();
    listener.close();
  });
  return mailer;
}

describe("the server log", () => {
  it("holds no password, token, code or e-mail from the account calls", async () => {
    const client = await createUser(server, { email: EMAIL });
    const { accessToken, refreshToken } = client.session;
    const code = await requestResetCode(server, EMAIL);

    await client.post("/auth/login", { email: EMAIL, password: PASSWORD });
    await client.post("/auth/refresh", { refreshToken });
    await client.post("/auth/password-reset", { email: EMAIL, code, password: PASSWORD });

    const secrets = [EMAIL, PASSWORD, accessToken, refreshToken, code];
    expect(readLog()).toContain("/auth/refresh");
    expect(secrets.filter((secret) => readLog().includes(secret))).toEqual([]);
  });

  it("holds no password from malformed JSON", async () => {
    await createApiClient(server).post("/auth/login", '{"password":hunter22}', {
      "content-type": "application/json",
    });

    expect(readLog()).toContain('"status":400');
    expect(readLog()).not.toContain("hunter22");
  });

  it("holds no coordinates from a search", async () => {
    const dentist = await createDentist(server);

    await dentist.get("/offices?lat=-23.561414&lng=-46.655881");

    expect(readLog()).toContain('"path":"/offices"');
    expect(readLog()).not.toMatch(/23\.56|46\.65/);
  });

  it("holds no e-mail from a crash report", async () => {
    const report = { message: `No account for ${EMAIL}`, appVersion: "1.0.0", platform: "ios" };

    await createApiClient(server).post("/crash-reports", report);

    expect(readLog()).toContain("No account for [redacted]");
  });

  it("holds an SMTP refusal without the recipient", async () => {
    const { send } = await createRejectingMailer();
    vi.spyOn(server.dependencies.mailer, "send").mockImplementation(send);
    await createUser(server, { email: EMAIL });

    await runDueJobs(server);

    expect(readLog()).toContain("550 [redacted] no such user");
    expect(readLog()).not.toContain(EMAIL);
  });

  it.each([
    ["22P02", "select full_name::uuid from users"],
    ["23502", "update users set phone = null"],
  ])("holds the PostgreSQL error %s without row values", async (code, statement) => {
    const { logger, pool } = server.dependencies;
    await createUser(server, { email: EMAIL, fullName: "Ana Souza" });

    await pool.query(statement).catch((error) => logger.error({ error }, "query failed"));

    expect(readLoggedErrors()).toMatchObject([{ code }]);
    expect(readLog()).not.toMatch(/ana@example|Ana Souza/);
  });

  it.each([
    ["coordinate", "-23.561414"],
    ["token", "Zm9v.dGhpcnR5LXR3byBieXRlcyBvZiByYW5kb20gZGF0YSE"],
    ["URL with a password", "smtp://user:hunter22@mail.invalid"],
  ])("redacts a %s from an error's message and stack", (_kind, value) => {
    server.dependencies.logger.error({ error: new Error(`Rejected ${value} twice`) }, "failed");

    expect(readLoggedErrors()).toMatchObject([
      { message: "Rejected [redacted] twice", stack: expect.stringContaining("logs.test.ts") },
    ]);
    expect(readLog()).not.toContain(value);
  });
});
