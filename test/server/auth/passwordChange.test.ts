import { describe, expect, it } from "vitest";

import { advanceClock } from "../../support/factories/clock";
import { createUser, logIn, PASSWORD, postLogin } from "../../support/factories/users";
import { createPasskeyUser } from "../../support/server/passkeys";
import { setUpTestServer } from "../../support/server/testServer";

const NEW_PASSWORD = "a new password";

const server = setUpTestServer();

describe("PUT /me/password", () => {
  it("replaces the password", async () => {
    const client = await createUser(server);

    await client.put("/me/password", { password: NEW_PASSWORD });

    expect((await postLogin(server, client.user.email, PASSWORD)).status).toBe(401);
    expect((await postLogin(server, client.user.email, NEW_PASSWORD)).status).toBe(200);
  });

  it("revokes every session but the caller's", async () => {
    const client = await createUser(server);
    const otherClient = await logIn(server, client.user.email);

    await client.put("/me/password", { password: NEW_PASSWORD });

    expect((await client.get("/me")).status).toBe(200);
    expect((await otherClient.get("/me")).status).toBe(401);
  });

  it("sets the first password of a passkey account", async () => {
    const client = await createPasskeyUser(server);

    await client.put("/me/password", { password: NEW_PASSWORD });

    expect((await postLogin(server, client.user.email, NEW_PASSWORD)).body.user).toMatchObject({
      hasPassword: true,
      hasPasskey: true,
    });
  });

  it("requires recent authentication", async () => {
    const client = await createUser(server);
    await advanceClock(server, { minutes: 11 });

    const response = await client.put("/me/password", { password: NEW_PASSWORD });

    expect(response.body.code).toBe("reauthentication_required");
  });
});
