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

describe("e-mail change", () => {
  it("makes the account unconfirmed", async () => {
    const client = await createUser(server);
    await confirmEmail(server, client);

    const response = await client.patch("/me", { email: "new@example.com" });

    expect(response.body).toMatchObject({ email: "new@example.com", isEmailConfirmed: false });
  });

  it("sends a working code to the new address", async () => {
    const client = await createUser(server);
    await client.patch("/me", { email: "new@example.com" });

    const response = await submitCode(client, await readEmailCode(server, "new@example.com"));

    expect(response.body.isEmailConfirmed).toBe(true);
  });

  it("refuses the code that was sent to the old address", async () => {
    const client = await createUser(server);
    const oldCode = await readEmailCode(server, client.user.email);

    await client.patch("/me", { email: "new@example.com" });

    expect((await submitCode(client, oldCode)).status).toBe(422);
  });
});
