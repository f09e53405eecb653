import { describe, expect, it } from "vitest";

import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { confirmEmail, readEmailCode } from "../../support/factories/emailCodes";
import { createUser } from "../../support/factories/users";
import { findTablesContaining } from "../../support/server/databaseScan";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

function submitCode(client, code) {
  return client.post("/me/email-confirmation", { code });
}

describe("e-mail confirmation at sign-up", () => {
  it.each([
    ["pt-BR", "Confirme seu e-mail no Meu Mocho"],
    ["en", "Confirm your e-mail for Meu Mocho"],
  ])("sends one message in %s", async (language, subject) => {
    await createUser(server, { email: "ana@example.com", language });

    await runDueJobs(server);

    expect(server.smtpServer.emails).toMatchObject([{ to: "ana@example.com", subject }]);
  });

  it("confirms the address with the e-mailed code", async () => {
    const client = await createUser(server);

    await submitCode(client, await readEmailCode(server, client.user.email));

    expect((await client.get("/me")).body.isEmailConfirmed).toBe(true);
  });

  it("accepts a retry with the used code", async () => {
    const client = await createUser(server);
    const code = await readEmailCode(server, client.user.email);
    await submitCode(client, code);

    expect((await submitCode(client, code)).status).toBe(200);
  });

  it.each([
    ["00000000", "code_incorrect"],
    ["1234567", "code_invalid"],
    ["1234567a", "code_invalid"],
  ])("refuses %s with %s", async (code, expectedCode) => {
    const client = await createUser(server);
    await runDueJobs(server);

    expect((await submitCode(client, code)).body.errors).toEqual([
      { field: "code", code: expectedCode },
    ]);
  });

  it("delivers a working code after an SMTP outage", async () => {
    server.smtpServer.setAvailable(false);
    const client = await createUser(server);
    await runDueJobs(server);

    server.smtpServer.setAvailable(true);
    await advanceClock(server, { minutes: 1 });

    expect((await confirmEmail(server, client)).isEmailConfirmed).toBe(true);
  });

  it("keeps the address out of the job that waits for a retry", async () => {
    server.smtpServer.setAvailable(false);
    await createUser(server, { email: "ana@example.com" });

    await runDueJobs(server);

    expect(await findTablesContaining(server, ["ana@example.com"])).toEqual(["public.users"]);
  });
});

describe("POST /me/email-confirmation/code", () => {
  it("sends a working code after the first has expired", async () => {
    const client = await createUser(server);
    await advanceClock(server, { days: 1 });

    await client.post("/me/email-confirmation/code");

    expect((await confirmEmail(server, client)).isEmailConfirmed).toBe(true);
  });

  it("sends nothing to a confirmed address", async () => {
    const client = await createUser(server);
    await confirmEmail(server, client);

    await client.post("/me/email-confirmation/code");
    await runDueJobs(server);

    expect(server.smtpServer.emails).toHaveLength(1);
  });
});

describe("PUT /me/email-confirmation/code", () => {
  it.each([
    [1799, false, 1],
    [1800, true, 2],
  ])(
    "%i s after the last code answers isNewCode %s, with %i e-mails in all",
    async (seconds, isNewCode, emailCount) => {
      const client = await createUser(server);
      await runDueJobs(server);
      await server.clock.advance(seconds * 1000);

      const response = await client.put("/me/email-confirmation/code");
      await runDueJobs(server);

      expect(response.body).toEqual({ isNewCode });
      expect(server.smtpServer.emails).toHaveLength(emailCount);
    },
  );

  it("issues no code for a confirmed address", async () => {
    const client = await createUser(server);
    await confirmEmail(server, client);

    expect((await client.put("/me/email-confirmation/code")).body).toEqual({ isNewCode: false });
  });
});
