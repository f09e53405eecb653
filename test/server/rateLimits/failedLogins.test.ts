import { beforeEach, describe, expect, it, onTestFinished } from "vitest";

import { startDevServer } from "../../../dev/server/devServer";
import { createApiClient } from "../../support/factories/apiClient";
import { advanceClock } from "../../support/factories/clock";
import { createUser, PASSWORD } from "../../support/factories/users";
import { findTablesContaining } from "../../support/server/databaseScan";
import { setUpTestServer } from "../../support/server/testServer";

const EMAIL = "ana@example.com";
const ADDRESS = "203.0.113.1";

const server = setUpTestServer({ TRUST_PROXY: "1" });
let client;

beforeEach(async () => {
  client = await createUser(server, { email: EMAIL });
});

function logIn({ email = EMAIL, password = PASSWORD, address = ADDRESS, instance = server } = {}) {
  return createApiClient(instance).post(
    "/auth/login",
    { email, password },
    { "x-forwarded-for": address },
  );
}

function failLogins(count, overrides = {}) {
  return Promise.all(
    Array.from({ length: count }, () => logIn({ ...overrides, password: "wrong" })),
  );
}

describe("failed login limit", () => {
  it.each([
    [9, 200],
    [10, 429],
  ])("answers the correct password after %i failures with %i", async (count, expectedStatus) => {
    await failLogins(count);

    expect((await logIn()).status).toBe(expectedStatus);
  });

  it("names the limit and the 600 s that remain after 5 minutes", async () => {
    await failLogins(10);
    await advanceClock(server, { minutes: 5 });

    const response = await logIn();

    expect(response.headers["retry-after"]).toBe("600");
    expect(response.body).toMatchObject({
      code: "too_many_failed_logins",
      detail: "The limit is 10 failed logins per account and IP address in 15 min",
    });
  });

  it("ends after 15 minutes, before the clean-up has run", async () => {
    await failLogins(10);

    await server.clock.advance(15 * 60_000);

    expect((await logIn({ password: "wrong" })).status).toBe(401);
  });

  it("reveals the outcome of 10 out of 25 concurrent guesses", async () => {
    const responses = await failLogins(25);

    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(401),
      ...Array(15).fill(429),
    ]);
  });

  it("does not count 12 concurrent successful logins", async () => {
    const responses = await Promise.all(Array.from({ length: 12 }, () => logIn()));

    expect(responses.map(({ status }) => status)).toEqual(Array(12).fill(200));
  });

  it("does not affect another account at the same address", async () => {
    await failLogins(10, { email: "other@example.com" });

    expect((await logIn()).status).toBe(200);
  });

  it.each([
    ["203.0.113.1", "203.0.113.2", 200],
    ["203.0.113.1", "::ffff:203.0.113.1", 429],
    ["203.0.113.1", "198.51.100.7, 203.0.113.1", 429],
    ["2001:db8:0:1::1", "2001:db8:0:1::2", 429],
    ["2001:db8:0:1::1", "2001:db8:0:2::1", 200],
  ])(
    "after failures forwarded for %s answers %s with %i",
    async (failedAddress, address, expectedStatus) => {
      await failLogins(10, { address: failedAddress });

      expect((await logIn({ address })).status).toBe(expectedStatus);
    },
  );

  it("is shared with reauthentication", async () => {
    const headers = { "x-forwarded-for": ADDRESS };
    await failLogins(9);
    await client.post("/auth/reauthenticate", { password: "wrong" }, headers);

    const response = await client.post("/auth/reauthenticate", { password: PASSWORD }, headers);

    expect(response.status).toBe(429);
  });

  it("adds up the failures on 2 instances", async () => {
    const instance = await startDevServer({
      settings: {
        DATABASE_URL: server.dependencies.config.DATABASE_URL,
        PORT: "0",
        TRUST_PROXY: "1",
      },
      mediaDirectory: server.mediaDirectory,
      baseClock: server.clock,
      logger: server.dependencies.logger,
    });
    onTestFinished(instance.stop);

    await Promise.all([failLogins(5), failLogins(5, { instance })]);

    expect((await logIn()).status).toBe(429);
  });

  it("stores neither the e-mail nor the IP address", async () => {
    await failLogins(1, { email: "nobody@example.com" });

    expect(await findTablesContaining(server, ["nobody@example.com", ADDRESS])).toEqual([]);
  });
});
