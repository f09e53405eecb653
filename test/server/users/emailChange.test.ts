import { beforeEach, describe, expect, it } from "vitest";

import { createApiClient } from "../../support/factories/apiClient";
import { confirmEmail, readEmailCode, requestResetCode } from "../../support/factories/emailCodes";
import { createUser, postLogin } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const OLD_EMAIL = "ana@example.com";
const NEW_EMAIL = "souza@example.com";

const server = setUpTestServer();
const anonymous = createApiClient(server);
let client;

beforeEach(async () => {
  client = await createUser(server, { email: OLD_EMAIL });
  await confirmEmail(server, client);
  await client.patch("/me", { email: NEW_EMAIL });
});

const submitCode = (code) => client.post("/me/email-confirmation", { code });

async function resetPassword(email) {
  const code = await requestResetCode(server, email);
  return anonymous.post("/auth/password-reset", { email, code, password: "a new password" });
}

describe("a pending e-mail", () => {
  it("leaves the old address confirmed", async () => {
    expect((await client.get("/me")).body).toMatchObject({
      email: OLD_EMAIL,
      isEmailConfirmed: true,
      pendingEmail: NEW_EMAIL,
    });
  });

  it.each([
    [OLD_EMAIL, 200],
    [NEW_EMAIL, 401],
  ])("answers a login as %s with %i", async (email, expectedStatus) => {
    expect((await postLogin(server, email)).status).toBe(expectedStatus);
  });

  it.each([
    [OLD_EMAIL, 200],
    [NEW_EMAIL, 422],
  ])("answers a password reset for %s with %i", async (email, expectedStatus) => {
    expect((await resetPassword(email)).status).toBe(expectedStatus);
  });

  it("is discarded by a password reset", async () => {
    expect((await resetPassword(OLD_EMAIL)).body.user.pendingEmail).toBeNull();
  });

  it("is discarded by DELETE /me/pending-email", async () => {
    const code = await readEmailCode(server, NEW_EMAIL);

    await client.delete("/me/pending-email");

    expect((await submitCode(code)).body).toMatchObject({ email: OLD_EMAIL, pendingEmail: null });
  });

  it.each([OLD_EMAIL, NEW_EMAIL])("keeps its code when a save repeats %s", async (email) => {
    const code = await readEmailCode(server, NEW_EMAIL);

    await client.patch("/me", { email });

    expect((await submitCode(code)).body.email).toBe(NEW_EMAIL);
  });

  it("refuses the code of the pending address that it replaced", async () => {
    const code = await readEmailCode(server, NEW_EMAIL);

    await client.patch("/me", { email: "third@example.com" });

    expect((await submitCode(code)).status).toBe(422);
  });

  it("is refused with email_taken once another account has signed up with it", async () => {
    const code = await readEmailCode(server, NEW_EMAIL);

    await createUser(server, { email: NEW_EMAIL });

    expect((await submitCode(code)).body.code).toBe("email_taken");
  });
});

describe("a confirmed change", () => {
  it.each([
    [OLD_EMAIL, 401],
    [NEW_EMAIL, 200],
  ])("answers a login as %s with %i", async (email, expectedStatus) => {
    await confirmEmail(server, client, NEW_EMAIL);

    expect((await postLogin(server, email)).status).toBe(expectedStatus);
  });

  it("answers a retry of the confirmation with the changed user", async () => {
    const code = await readEmailCode(server, NEW_EMAIL);
    await submitCode(code);

    expect((await submitCode(code)).body).toMatchObject({ email: NEW_EMAIL, pendingEmail: null });
  });
});

describe("a change from an unconfirmed address", () => {
  it("refuses the sign-up code", async () => {
    client = await createUser(server);
    const signUpCode = await readEmailCode(server, client.user.email);

    await client.patch("/me", { email: "third@example.com" });

    expect((await submitCode(signUpCode)).status).toBe(422);
  });

  it("needs a new code for that address once it is cancelled", async () => {
    client = await createUser(server);
    await client.patch("/me", { email: "third@example.com" });

    await client.delete("/me/pending-email");

    expect((await client.put("/me/email-confirmation/code")).body).toEqual({ isNewCode: true });
  });
});
