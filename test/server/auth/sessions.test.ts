import { describe, expect, it } from "vitest";

import { createApiClient, getSuccessBody } from "../../support/factories/apiClient";
import { advanceClock } from "../../support/factories/clock";
import { createUser, postLogin } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();
const anonymous = createApiClient(server);

function getCurrentUser({ accessToken }) {
  return anonymous.get("/me", { authorization: `Bearer ${accessToken}` });
}

function refreshSession({ refreshToken }) {
  return anonymous.post("/auth/refresh", { refreshToken });
}

describe("access token", () => {
  it("names the user's authSubject", async () => {
    const { session, user } = await createUser(server);

    const payload = Buffer.from(session.accessToken.split(".")[1], "base64url").toString();

    expect(JSON.parse(payload).sub).toBe(user.authSubject);
  });

  it.each([
    [899, 200],
    [900, 401],
  ])("at the age of %i s gets %i", async (seconds, expectedStatus) => {
    const { session } = await createUser(server);

    await advanceClock(server, { seconds });

    expect((await getCurrentUser(session)).status).toBe(expectedStatus);
  });

  it("is required", async () => {
    expect((await anonymous.get("/me")).body).toMatchObject({
      status: 401,
      code: "unauthenticated",
    });
  });

  it("is refused with the algorithm none", async () => {
    const { session } = await createUser(server);
    const header = Buffer.from('{"alg":"none"}').toString("base64url");

    const accessToken = `${header}.${session.accessToken.split(".")[1]}.`;

    expect((await getCurrentUser({ accessToken })).status).toBe(401);
  });
});

describe("POST /auth/refresh", () => {
  it("returns a different refresh token and a valid access token", async () => {
    const { session } = await createUser(server);

    const tokens = await getSuccessBody(refreshSession(session));

    expect(tokens.refreshToken).not.toBe(session.refreshToken);
    expect((await getCurrentUser(tokens)).status).toBe(200);
  });

  it("returns the current user", async () => {
    const { session, patch } = await createUser(server);
    const changedUser = await getSuccessBody(patch("/me", { fullName: "Ana Prado" }));

    const response = await refreshSession(session);

    expect(response.body.user).toEqual(changedUser);
  });

  it("returns the same refresh token to a retry one day after a lost response", async () => {
    const { session } = await createUser(server);
    const lostTokens = await getSuccessBody(refreshSession(session));
    await advanceClock(server, { days: 1 });

    const response = await refreshSession(session);

    expect(response.body.refreshToken).toBe(lostTokens.refreshToken);
  });

  it("accepts 3 concurrent requests with the same token", async () => {
    const { session } = await createUser(server);

    const responses = await Promise.all([1, 2, 3].map(() => refreshSession(session)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  it("revokes the session when a token is replayed after its successor was used", async () => {
    const { session } = await createUser(server);
    const secondTokens = await getSuccessBody(refreshSession(session));
    const thirdTokens = await getSuccessBody(refreshSession(secondTokens));

    const response = await refreshSession(session);

    expect(response.body.code).toBe("invalid_refresh_token");
    expect((await getCurrentUser(thirdTokens)).status).toBe(401);
    expect((await refreshSession(thirdTokens)).status).toBe(401);
  });

  it("refuses a token that was unused for 180 days, before the clean-up has run", async () => {
    const { session } = await createUser(server);

    await server.clock.advance(180 * 24 * 3_600_000);

    expect((await refreshSession(session)).status).toBe(401);
  });

  it("counts the 180 days from the last refresh", async () => {
    const { session } = await createUser(server);
    await advanceClock(server, { days: 179 });
    const tokens = await getSuccessBody(refreshSession(session));

    await advanceClock(server, { days: 179 });

    expect((await refreshSession(tokens)).status).toBe(200);
  });
});

describe("POST /auth/logout", () => {
  it("revokes both tokens", async () => {
    const { session } = await createUser(server);

    await anonymous.post("/auth/logout", session);

    expect((await getCurrentUser(session)).status).toBe(401);
    expect((await refreshSession(session)).status).toBe(401);
  });

  it("keeps the user's other session", async () => {
    const { session, user } = await createUser(server);
    const otherSession = await getSuccessBody(postLogin(server, user.email));

    await anonymous.post("/auth/logout", session);

    expect((await getCurrentUser(otherSession)).status).toBe(200);
  });

  it("answers 204 for an unknown token", async () => {
    expect((await anonymous.post("/auth/logout", { refreshToken: "unknown" })).status).toBe(204);
  });
});
