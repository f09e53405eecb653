import { describe, expect, it } from "vitest";

import { createAuthenticator } from "../../fakes/authenticator";
import { createApiClient, getSuccessBody } from "../../support/factories/apiClient";
import { advanceClock } from "../../support/factories/clock";
import { createUser } from "../../support/factories/users";
import { addPasskey, createPasskeyUser, postAssertion } from "../../support/server/passkeys";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

function logIn({ authenticator }) {
  return postAssertion(createApiClient(server), "/auth/passkey/login", authenticator);
}

async function listPasskeys(client) {
  return (await getSuccessBody(client.get("/me/passkeys"))).items;
}

describe("POST /me/passkeys", () => {
  it("adds a passkey that signs in to a password account", async () => {
    const client = await createUser(server);

    const passkey = await addPasskey(client);

    expect((await logIn(passkey)).body.user).toMatchObject({ id: client.id, hasPasskey: true });
  });

  it("excludes the existing passkey in the options", async () => {
    const client = await createPasskeyUser(server);

    const response = await client.post("/me/passkeys/options");

    expect(response.body.excludeCredentials).toMatchObject([{ id: client.authenticator.id }]);
  });

  it("refuses a challenge that was issued to another user", async () => {
    const [client, otherClient] = [await createUser(server), await createUser(server)];
    const options = await getSuccessBody(otherClient.post("/me/passkeys/options"));
    const credential = createAuthenticator().createCredential(options);

    expect((await client.post("/me/passkeys", { credential })).body.code).toBe("passkey_rejected");
  });

  it("refuses the 21st passkey", async () => {
    const client = await createUser(server);
    const options = await getSuccessBody(client.post("/me/passkeys/options"));
    const credential = createAuthenticator().createCredential(options);

    for (let index = 0; index < 20; index++) await addPasskey(client);

    expect((await client.post("/me/passkeys/options")).body.code).toBe("too_many_passkeys");
    expect((await client.post("/me/passkeys", { credential })).body.code).toBe("too_many_passkeys");
  });
});

describe("GET /me/passkeys", () => {
  it("lists the user's own passkeys with their last use", async () => {
    await createPasskeyUser(server);
    const client = await createUser(server);
    const passkey = await addPasskey(client, { deviceName: "iPhone 15" });
    await advanceClock(server, { hours: 1 });

    await logIn(passkey);

    expect(await listPasskeys(client)).toEqual([
      {
        id: passkey.id,
        deviceName: "iPhone 15",
        createdAt: "2027-03-01T15:00:00.000Z",
        lastUsedAt: "2027-03-01T16:00:00.000Z",
      },
    ]);
  });

  it("continues after the cursor", async () => {
    const client = await createPasskeyUser(server);
    await advanceClock(server, { minutes: 1 });
    const { id } = await addPasskey(client);
    const { nextCursor } = await getSuccessBody(client.get("/me/passkeys?limit=1"));

    const response = await client.get(`/me/passkeys?limit=1&cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ id }], nextCursor: null });
  });
});

describe("DELETE /me/passkeys/:id", () => {
  it("stops the passkey from signing in", async () => {
    const client = await createPasskeyUser(server);
    const passkey = await addPasskey(client);

    await client.delete(`/me/passkeys/${passkey.id}`);

    expect((await logIn(passkey)).body.code).toBe("passkey_rejected");
  });

  it("clears hasPasskey with the last passkey of a password account", async () => {
    const client = await createUser(server);
    const passkey = await addPasskey(client);

    await client.delete(`/me/passkeys/${passkey.id}`);

    expect((await client.get("/me")).body.hasPasskey).toBe(false);
  });

  it("keeps the last passkey of an account without a password", async () => {
    const client = await createPasskeyUser(server);
    const [passkey] = await listPasskeys(client);

    const response = await client.delete(`/me/passkeys/${passkey.id}`);

    expect(response.body).toMatchObject({ status: 409, code: "last_credential" });
    expect((await logIn(client)).status).toBe(200);
  });

  it("keeps one of the last 2 passkeys when both are removed concurrently", async () => {
    const client = await createPasskeyUser(server);
    await addPasskey(client);
    const passkeys = await listPasskeys(client);

    await Promise.all(passkeys.map(({ id }) => client.delete(`/me/passkeys/${id}`)));

    expect(await listPasskeys(client)).toHaveLength(1);
  });

  it("requires recent authentication", async () => {
    const client = await createUser(server);
    const passkey = await addPasskey(client);
    await advanceClock(server, { minutes: 11 });

    const response = await client.delete(`/me/passkeys/${passkey.id}`);

    expect(response.body.code).toBe("reauthentication_required");
  });
});
