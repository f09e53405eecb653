import { describe, expect, it } from "vitest";

import { createAuthenticator } from "../../fakes/authenticator";
import { createApiClient, getSuccessBody } from "../../support/factories/apiClient";
import { advanceClock } from "../../support/factories/clock";
import { confirmEmail } from "../../support/factories/emailCodes";
import { buildSignUpBody, createUser } from "../../support/factories/users";
import { countRows } from "../../support/server/databaseScan";
import { createPasskeyUser, postAssertion, postRegistration } from "../../support/server/passkeys";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();
const anonymous = createApiClient(server);

function signUp(authenticator, overrides = {}) {
  const body = buildSignUpBody({ password: undefined });
  return postRegistration(anonymous, "/auth/passkey/signup", authenticator, { body, ...overrides });
}

function logIn(authenticator, overrides = {}) {
  return postAssertion(anonymous, "/auth/passkey/login", authenticator, overrides);
}

async function createLoginAssertion(authenticator) {
  return authenticator.createAssertion(
    await getSuccessBody(anonymous.post("/auth/passkey/login/options")),
  );
}

function submitAssertion(credential) {
  return anonymous.post("/auth/passkey/login", { credential });
}

const FAULTS = [
  { origin: "https://phishing.invalid" },
  { rpId: "phishing.invalid" },
  { isUserVerified: false },
  { challenge: "bm90IGlzc3VlZA" },
  { challenge: "\u0000" },
  { challenge: null },
];

describe("passkey sign-up", () => {
  it("creates an account without a password", async () => {
    const client = await createPasskeyUser(server);

    expect((await client.get("/me")).body).toMatchObject({ hasPassword: false, hasPasskey: true });
  });

  it("sends a confirmation code", async () => {
    const client = await createPasskeyUser(server);

    expect((await confirmEmail(server, client)).isEmailConfirmed).toBe(true);
  });

  it("refuses a taken e-mail before the passkey is created", async () => {
    const { user } = await createUser(server);

    const response = await anonymous.post(
      "/auth/passkey/signup/options",
      buildSignUpBody({ email: user.email }),
    );

    expect(response.body.code).toBe("email_taken");
  });

  it.each(FAULTS)("creates no account for a credential with %j", async (fault) => {
    const response = await signUp(createAuthenticator(), fault);

    expect(response.body.code).toBe("passkey_rejected");
    expect(await countRows(server, "users")).toBe(0);
  });

  it("creates no account for another account's credential id", async () => {
    const { authenticator } = await createPasskeyUser(server);

    expect((await signUp(authenticator)).body.code).toBe("passkey_rejected");
    expect(await countRows(server, "users")).toBe(1);
  });

  it("refuses an attestation with a certificate chain before reading it", async () => {
    const statement = new Map([["x5c", [Buffer.of(1)]]]);

    const response = await signUp(createAuthenticator(), { format: "packed", statement });

    expect(response.body.detail).toContain("must not contain certificates");
  });
});

describe("passkey login", () => {
  it("starts a session without an e-mail", async () => {
    const { authenticator, user } = await createPasskeyUser(server);

    const session = await getSuccessBody(logIn(authenticator));

    expect((await createApiClient(server, session).get("/me")).body.id).toBe(user.id);
  });

  it.each(FAULTS)("refuses an assertion with %j", async (fault) => {
    const { authenticator } = await createPasskeyUser(server);

    expect((await logIn(authenticator, fault)).body.code).toBe("passkey_rejected");
  });

  it("refuses an empty credential", async () => {
    expect((await submitAssertion({})).body.code).toBe("passkey_rejected");
  });

  it("refuses an unregistered passkey", async () => {
    expect((await logIn(createAuthenticator())).body.code).toBe("passkey_rejected");
  });

  it("refuses a registered credential id with another key's signature", async () => {
    const { id } = (await createPasskeyUser(server)).authenticator;
    const credential = await createLoginAssertion(createAuthenticator());

    const response = await submitAssertion({ ...credential, id, rawId: id });

    expect(response.body.detail).toBe("The signature is invalid");
  });

  it("accepts one of 3 concurrent requests with the same assertion", async () => {
    const { authenticator } = await createPasskeyUser(server);
    const credential = await createLoginAssertion(authenticator);

    const responses = await Promise.all([1, 2, 3].map(() => submitAssertion(credential)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  it.each([
    [299, 200],
    [300, 422],
  ])("answers a challenge that is %i s old with %i", async (seconds, expectedStatus) => {
    const { authenticator } = await createPasskeyUser(server);
    const credential = await createLoginAssertion(authenticator);

    await server.clock.advance(seconds * 1000);

    expect((await submitAssertion(credential)).status).toBe(expectedStatus);
  });

  it("refuses a signature count that does not increase", async () => {
    const { authenticator } = await createPasskeyUser(server);
    await getSuccessBody(logIn(authenticator, { signatureCount: 5 }));

    expect((await logIn(authenticator, { signatureCount: 5 })).body.code).toBe("passkey_rejected");
  });
});

describe("passkey reauthentication", () => {
  const PATH = "/auth/passkey/reauthenticate";

  it("offers only the user's passkeys", async () => {
    const client = await createPasskeyUser(server);
    await createPasskeyUser(server);

    const response = await client.post(`${PATH}/options`);

    expect(response.body.allowCredentials).toEqual([
      { id: client.authenticator.id, type: "public-key" },
    ]);
  });

  it("renews recent authentication", async () => {
    const client = await createPasskeyUser(server);
    await advanceClock(server, { minutes: 11 });

    await postAssertion(client, PATH, client.authenticator);

    expect((await client.post("/me/passkeys/options")).status).toBe(200);
  });

  it("refuses another user's passkey", async () => {
    const client = await createPasskeyUser(server);
    const { authenticator } = await createPasskeyUser(server);

    expect((await postAssertion(client, PATH, authenticator)).body.code).toBe("passkey_rejected");
  });

  it("refuses a challenge that was issued for a login", async () => {
    const client = await createPasskeyUser(server);
    const credential = await createLoginAssertion(client.authenticator);

    expect((await client.post(PATH, { credential })).body.code).toBe("passkey_rejected");
  });
});
