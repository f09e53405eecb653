import { createApp } from "@meumocho/server/app";
import { startHttpServer } from "@meumocho/server/httpServer";
import { beforeEach, describe, expect, it } from "vitest";

import { createApiClient } from "../../support/factories/apiClient";
import { collectSqlStatements } from "../../support/server/sqlStatements";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer({ MAX_REQUESTS_PER_MINUTE_PER_IP: "3" });
let anonymous;

// The counts are in the app's memory, so each test needs its own app.
beforeEach(async () => {
  const { port, stop } = await startHttpServer(createApp(server.dependencies), 0, "127.0.0.1");
  anonymous = createApiClient({ url: `http://127.0.0.1:${port}` });
  return stop;
});

function sendRequests(count) {
  return Promise.all(Array.from({ length: count }, () => anonymous.get("/legal")));
}

describe("a limit of 3 requests a minute per IP address", () => {
  it("allows 3 of 5 concurrent requests", async () => {
    const responses = await sendRequests(5);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 429, 429]);
  });

  it("names the limit and sets Retry-After", async () => {
    await sendRequests(3);

    const response = await anonymous.get("/legal");

    expect(response.body.detail).toBe("The limit is 3 requests per IP address in 1 min");
    expect(response.headers["retry-after"]).toBe("60");
  });

  it("refuses a request without an SQL statement", async () => {
    await sendRequests(3);

    expect(await collectSqlStatements(() => anonymous.get("/legal"))).toEqual([]);
  });

  it("starts a new window after 60 s", async () => {
    await sendRequests(4);

    await server.clock.advance(60_000);

    expect((await anonymous.get("/legal")).status).toBe(200);
  });

  it("ignores X-Forwarded-For when TRUST_PROXY is 0", async () => {
    await sendRequests(3);

    expect((await anonymous.get("/legal", { "x-forwarded-for": "203.0.113.1" })).status).toBe(429);
  });

  it.each([
    ["get", "/health"],
    ["post", "/webhooks/payments"],
    ["get", "/media/photo.webp"],
  ])("exempts %s %s", async (method, path) => {
    await sendRequests(3);

    expect((await anonymous[method](path)).status).not.toBe(429);
  });
});
