import { beforeEach, describe, expect, it } from "vitest";

import { createAuthenticator } from "../../fakes/authenticator";
import { createApiClient } from "../../support/factories/apiClient";
import { runDueJobs } from "../../support/factories/clock";
import { confirmEmail, readEmailCode, requestResetCode } from "../../support/factories/emailCodes";
import { createUser, PASSWORD, postLogin } from "../../support/factories/users";
import { countRows, findTablesContaining } from "../../support/server/databaseScan";
import { raceForRowLock } from "../../support/server/lockQueue";
import { addPasskey, postAssertion, postRegistration } from "../../support/server/passkeys";
import { collectSqlStatements } from "../../support/server/sqlStatements";
import { setUpTestServer } from "../../support/server/testServer";

const EMAIL = "ana@example.com";
const NEW_PASSWORD = "a new password";

const server = setUpTestServer();
const anonymous = createApiClient(server);
let client;

beforeEach(async () => {
  client = await createUser(server, { email: EMAIL });
});

function resetPassword(code, email = EMAIL) {
  return anonymous.post("/auth/password-reset", { email, code, password: NEW_PASSWORD });
}

function logIn(password) {
  return postLogin(server, EMAIL, password);
}

describe("password reset", () => {
  it("replaces the password", async () => {
    await resetPassword(await requestResetCode(server, EMAIL));

    expect((await logIn(PASSWORD)).status).toBe(401);
    expect((await logIn(NEW_PASSWORD)).status).toBe(200);
  });

  it("starts a session with the e-mail confirmed", async () => {
    const { body: session } = await resetPassword(await requestResetCode(server, EMAIL));

    expect((await createApiClient(server, session).get("/me")).body.isEmailConfirmed).toBe(true);
  });

  it("revokes the existing sessions", async () => {
    await resetPassword(await requestResetCode(server, EMAIL));

    expect((await client.get("/me")).status).toBe(401);
  });

  it("revokes the passkeys", async () => {
    const { authenticator } = await addPasskey(client);

    const response = await resetPassword(await requestResetCode(server, EMAIL));

    expect(response.body.user.hasPasskey).toBe(false);
    expect((await postAssertion(anonymous, "/auth/passkey/login", authenticator)).status).toBe(422);
  });

  it("resets the failed login limit for the caller's address", async () => {
    await Promise.all(Array.from({ length: 10 }, () => logIn("wrong")));

    await resetPassword(await requestResetCode(server, EMAIL));

    expect((await logIn(NEW_PASSWORD)).status).toBe(200);
  });
});

describe("password reset code", () => {
  it.each([" $1 $2 ", "$1-$2", "$1\u00a0$2\n", "\u202a$1$2\u202c"])(
    "is accepted as %j",
    async (format) => {
      const code = await requestResetCode(server, EMAIL);

      expect((await resetPassword(code.replace(/(\d{4})(\d{4})/, format))).status).toBe(200);
    },
  );

  it("is not stored in any table", async () => {
    const code = await requestResetCode(server, EMAIL);

    expect(await findTablesContaining(server, [code])).toEqual([]);
  });

  it("works for one of 2 concurrent requests", async () => {
    const code = await requestResetCode(server, EMAIL);

    const responses = await raceForRowLock(server, "users", client.id, [
      () => resetPassword(code),
      () => resetPassword(code),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([200, 422]);
  });

  it.each([
    [1799, 200],
    [1800, 422],
  ])("at the age of %i s gets %i, before the clean-up has run", async (seconds, expectedStatus) => {
    const code = await requestResetCode(server, EMAIL);

    await server.clock.advance(seconds * 1000);

    expect((await resetPassword(code)).status).toBe(expectedStatus);
  });

  it("is replaced by the next one", async () => {
    const firstCode = await requestResetCode(server, EMAIL);

    await requestResetCode(server, EMAIL);

    expect((await resetPassword(firstCode)).body.errors).toEqual([
      { field: "code", code: "code_incorrect" },
    ]);
  });

  it("is not interchangeable with the confirmation code", async () => {
    expect((await resetPassword(await readEmailCode(server, EMAIL))).status).toBe(422);
  });

  it("does not work for another account", async () => {
    const { user: otherUser } = await createUser(server);

    expect((await resetPassword(await requestResetCode(server, otherUser.email))).status).toBe(422);
  });

  it.each([EMAIL, "new@example.com"])(
    "does not work for %s after an e-mail change",
    async (email) => {
      const code = await requestResetCode(server, EMAIL);

      await client.patch("/me", { email: "new@example.com" });
      await confirmEmail(server, client, "new@example.com");

      expect((await resetPassword(code, email)).status).toBe(422);
    },
  );
});

describe("an e-mail without an account", () => {
  const CALLS = [
    ["/auth/password-reset/code", {}],
    ["/auth/password-reset", { code: "00000000", password: NEW_PASSWORD }],
    ["/auth/login", { password: "wrong" }],
  ];

  async function collectResponses(email) {
    const responses = [];
    for (const [path, body] of CALLS) {
      for (let index = 0; index < 11; index++) {
        const { status, text } = await anonymous.post(path, { ...body, email });
        responses.push({ status, text });
      }
    }
    return responses;
  }

  const collectStatements = (path, body) => collectSqlStatements(() => anonymous.post(path, body));

  it("receives no message", async () => {
    await anonymous.post("/auth/password-reset/code", { email: "nobody@example.com" });
    await runDueJobs(server);

    expect(server.smtpServer.emails.map(({ to }) => to)).toEqual([EMAIL]);
  });

  it("gets the same responses as an account, up to and past every limit", async () => {
    expect(await collectResponses("nobody@example.com")).toEqual(await collectResponses(EMAIL));
  });

  it.each(CALLS)("causes the same SQL statements as an account on %s", async (path, body) => {
    const statements = await collectStatements(path, { ...body, email: "nobody@example.com" });

    expect(statements).not.toEqual([]);
    expect(statements).toEqual(await collectStatements(path, { ...body, email: EMAIL }));
  });
});

describe("a request that races with a password reset", () => {
  async function sendDuringReset(sendRequest) {
    const code = await requestResetCode(server, EMAIL);
    const [, response] = await raceForRowLock(server, "users", client.id, [
      () => resetPassword(code),
      sendRequest,
    ]);
    return response;
  }

  it("gets no session for the old password", async () => {
    expect((await sendDuringReset(() => logIn(PASSWORD))).status).toBe(401);
  });

  it("loses the session that it created just before", async () => {
    const code = await requestResetCode(server, EMAIL);

    const [login] = await raceForRowLock(server, "users", client.id, [
      () => logIn(PASSWORD),
      () => resetPassword(code),
    ]);

    expect(login.status).toBe(200);
    expect((await createApiClient(server, login.body).get("/me")).status).toBe(401);
  });

  it("gets no session for a revoked passkey", async () => {
    const { authenticator } = await addPasskey(client);

    const response = await sendDuringReset(() =>
      postAssertion(anonymous, "/auth/passkey/login", authenticator),
    );

    expect(response.body.code).toBe("passkey_rejected");
  });

  it("cannot add a passkey", async () => {
    await sendDuringReset(() => postRegistration(client, "/me/passkeys", createAuthenticator()));

    expect(await countRows(server, "passkeys")).toBe(0);
  });

  it("cannot create a calendar link", async () => {
    await sendDuringReset(() => client.post("/me/calendar-feed"));

    expect(await countRows(server, "calendar_feeds")).toBe(0);
  });

  it("cannot change the password", async () => {
    await sendDuringReset(() => client.put("/me/password", { password: "another password" }));

    expect((await logIn(NEW_PASSWORD)).status).toBe(200);
  });

  it("cannot change the e-mail", async () => {
    const response = await sendDuringReset(() => client.patch("/me", { email: "new@example.com" }));

    expect(response.status).toBe(401);
  });
});
