import { endpoints } from "@meumocho/contracts";
import { describe, expect, it } from "vitest";

import { createApiClient } from "../../support/factories/apiClient";
import { createDentist } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

it.each(["gzip", "br"])("compresses a JSON response with %s", async (encoding) => {
  const response = await createApiClient(server).get("/openapi.json", {
    "accept-encoding": encoding,
  });

  expect(response.headers["content-encoding"]).toBe(encoding);
});

it("sends Content-Security-Policy with an HTML page", async () => {
  const response = await createApiClient(server).get(endpoints.getAccountDeletionPage.path);

  expect(response.headers["content-security-policy"]).toContain("default-src 'self'");
});

it("sends only the listed headers with JSON", async () => {
  const dentist = await createDentist(server);

  const response = await dentist.get("/me");

  expect(Object.keys(response.headers).sort()).toEqual([
    "cache-control",
    "connection",
    "content-length",
    "content-type",
    "date",
    "etag",
    "keep-alive",
    "strict-transport-security",
    "vary",
    "x-content-type-options",
    "x-request-id",
    "x-server-time",
  ]);
});

describe("a request with If-None-Match", () => {
  async function readUser() {
    const dentist = await createDentist(server);
    const { headers } = await dentist.get("/me");
    return { dentist, headers: { "if-none-match": headers.etag } };
  }

  it("answers 304 with no-store while the resource is unchanged", async () => {
    const { dentist, headers } = await readUser();

    const response = await dentist.get("/me", headers);

    expect(response).toMatchObject({ status: 304, headers: { "cache-control": "no-store" } });
  });

  it("answers with the new body after a change", async () => {
    const { dentist, headers } = await readUser();
    await dentist.patch("/me", { fullName: "Ana Prado" });

    const response = await dentist.get("/me", headers);

    expect(response.body.fullName).toBe("Ana Prado");
  });

  it("answers 401 without a session", async () => {
    const { headers } = await readUser();

    const response = await createApiClient(server).get("/me", headers);

    expect(response.status).toBe(401);
  });
});
