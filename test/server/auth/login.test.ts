import { describe, expect, it } from "vitest";

import { advanceClock } from "../../support/factories/clock";
import { createUser, PASSWORD, postLogin } from "../../support/factories/users";
import { createPasskeyUser } from "../../support/server/passkeys";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

function callProtectedEndpoint(client) {
  return client.post("/me/passkeys/options");
}

describe("POST /auth/login", () => {
  it("accepts the e-mail in another case and with a trailing space", async () => {
    const { id } = await createUser(server, { email: "ana@example.com" });

    expect((await postLogin(server, "Ana@Example.com ", PASSWORD)).body.user.id).toBe(id);
  });

  it("accepts an accented password in decomposed form", async () => {
    const { user } = await createUser(server, { password: "conceição" });

    expect((await postLogin(server, user.email, "conceição".normalize("NFD"))).status).toBe(200);
  });

  it("refuses a wrong password with 401 invalid_credentials", async () => {
    const { user } = await createUser(server);

    expect((await postLogin(server, user.email, "wrong")).body).toMatchObject({
      status: 401,
      code: "invalid_credentials",
    });
  });

  it.each([
    ["a password", createUser],
    ["only a passkey", createPasskeyUser],
  ])("refuses an account with %s exactly as an unknown e-mail", async (_name, createAccount) => {
    const { user } = await createAccount(server);

    const response = await postLogin(server, user.email, "wrong");

    expect(response.body).toEqual((await postLogin(server, "nobody@example.com", "wrong")).body);
  });
});

describe("recent authentication", () => {
  it.each([
    [600, 200],
    [601, 401],
  ])("answers a protected call %i s after sign-up with %i", async (seconds, expectedStatus) => {
    const client = await createUser(server);

    await advanceClock(server, { seconds });

    expect((await callProtectedEndpoint(client)).status).toBe(expectedStatus);
  });

  it("is not renewed by a token refresh", async () => {
    const client = await createUser(server);

    await advanceClock(server, { minutes: 16 });

    expect((await callProtectedEndpoint(client)).body.code).toBe("reauthentication_required");
  });

  it("is renewed by the correct password", async () => {
    const client = await createUser(server);
    await advanceClock(server, { minutes: 11 });

    await client.post("/auth/reauthenticate", { password: PASSWORD });

    expect((await callProtectedEndpoint(client)).status).toBe(200);
  });

  it("is not renewed by a wrong password", async () => {
    const client = await createUser(server);
    await advanceClock(server, { minutes: 11 });

    const response = await client.post("/auth/reauthenticate", { password: "wrong" });

    expect(response.body.errors).toEqual([{ field: "password", code: "password_incorrect" }]);
    expect((await callProtectedEndpoint(client)).status).toBe(401);
  });

  it("is not renewed by a login in another session", async () => {
    const client = await createUser(server);
    await advanceClock(server, { minutes: 11 });

    await postLogin(server, client.user.email, PASSWORD);

    expect((await callProtectedEndpoint(client)).status).toBe(401);
  });
});
