import { beforeEach, describe, expect, it } from "vitest";

import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { confirmEmail, requestResetCode } from "../../support/factories/emailCodes";
import { createUser } from "../../support/factories/users";
import { findTablesContaining } from "../../support/server/databaseScan";
import { setUpTestServer } from "../../support/server/testServer";

const EMAIL = "ana@example.com";
const PASSWORD_NOTICE = { to: EMAIL, subject: "Sua senha do Meu Mocho foi alterada" };

const server = setUpTestServer({ SUPPORT_EMAIL: "ajuda@example.com" });
let client;

beforeEach(async () => {
  client = await createUser(server, { email: EMAIL });
  await confirmEmail(server, client);
});

const changePassword = () => client.put("/me/password", { password: "a new password" });

async function readLastEmail() {
  await runDueJobs(server);
  return server.smtpServer.emails.at(-1);
}

describe("the notice of a changed e-mail", () => {
  beforeEach(async () => {
    await client.patch("/me", { email: "souza@example.com", language: "en" });
    await confirmEmail(server, client, "souza@example.com");
  });

  it("goes to the old address, with the support address", async () => {
    expect(await readLastEmail()).toMatchObject({
      to: EMAIL,
      subject: "The e-mail of your Meu Mocho account was changed",
      text: expect.stringContaining("write at once to ajuda@example.com."),
    });
  });

  it("contains neither the new address nor the name", async () => {
    expect((await readLastEmail()).text).not.toMatch(/souza/i);
  });

  it("leaves the old address in no table once it is sent", async () => {
    await runDueJobs(server);

    expect(await findTablesContaining(server, [EMAIL])).toEqual([]);
  });
});

describe("the notice of a changed password", () => {
  it("is sent although isEmailEnabled is false", async () => {
    await client.patch("/me", { isEmailEnabled: false });

    await changePassword();

    expect(await readLastEmail()).toMatchObject(PASSWORD_NOTICE);
  });

  it("is sent after a reset", async () => {
    const code = await requestResetCode(server, EMAIL);

    await client.post("/auth/password-reset", { email: EMAIL, code, password: "a new password" });

    expect(await readLastEmail()).toMatchObject(PASSWORD_NOTICE);
  });

  it("is sent after an SMTP outage", async () => {
    server.smtpServer.setAvailable(false);
    await changePassword();
    await runDueJobs(server);

    server.smtpServer.setAvailable(true);
    await advanceClock(server, { minutes: 1 });

    expect(await readLastEmail()).toMatchObject(PASSWORD_NOTICE);
  });

  it("is bounded by a 429 on the sixth change in an hour", async () => {
    await Promise.all(Array.from({ length: 5 }, changePassword));

    expect((await changePassword()).status).toBe(429);
  });
});
