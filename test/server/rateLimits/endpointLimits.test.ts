import { describe, expect, it } from "vitest";

import { createApiClient } from "../../support/factories/apiClient";
import { createUser } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer({ MAX_REQUESTS_PER_MINUTE_PER_IP: "6000", TRUST_PROXY: "1" });

function repeatCall(callCount, call) {
  return Promise.all(Array.from({ length: callCount }, call));
}

async function createUserAtExportLimit() {
  const user = await createUser(server);
  for (let index = 0; index < 20; index += 1) await user.get("/me/export");
  return user;
}

describe("the limit of 20 exports in 10 minutes per account", () => {
  it("refuses 2 of 22 concurrent exports", async () => {
    const user = await createUser(server);

    const responses = await repeatCall(22, () => user.get("/me/export"));

    const refusals = responses.filter(({ status }) => status !== 200);
    expect(refusals.map(({ body }) => body.code)).toEqual(["rate_limited", "rate_limited"]);
  });

  it("does not affect another account", async () => {
    await createUserAtExportLimit();

    const otherUser = await createUser(server);

    expect((await otherUser.get("/me/export")).status).toBe(200);
  });

  it("does not affect the account's other calls", async () => {
    const user = await createUserAtExportLimit();

    expect((await user.get("/me")).status).toBe(200);
  });

  it("starts a new window after 10 minutes", async () => {
    const user = await createUserAtExportLimit();

    await server.clock.advance(600_000);

    expect((await user.get("/me/export")).status).toBe(200);
  });
});

describe("the limit of 100 crash reports in 10 minutes per IP address", () => {
  function reportCrash(address) {
    const body = { message: "TypeError", appVersion: "1.0.0", platform: "ios" };
    return createApiClient(server).post("/crash-reports", body, { "x-forwarded-for": address });
  }

  it("refuses only the address that has reached it", async () => {
    await repeatCall(100, () => reportCrash("203.0.113.1"));

    const responses = [await reportCrash("203.0.113.1"), await reportCrash("203.0.113.2")];

    expect(responses.map(({ status }) => status)).toEqual([429, 204]);
  });
});
