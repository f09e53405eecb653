import { randomUUID } from "node:crypto";

import { endpoints } from "@meumocho/contracts";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createApiClient } from "../../support/factories/apiClient";
import {
  buildSampleRequest,
  createSampleResources,
  sendEndpointRequest,
} from "../../support/server/sampleRequests";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const SEED = 20_270_302;
const RUNS_PER_FIELD = 12;

const malformedText = fc.constantFrom(
  "a\u0000b",
  "a\ud800b",
  "2027-02-30",
  "0000-01-01",
  "9999-12-31",
  "1e309",
  "-1",
  "",
  "%_\\'\":*&|!(",
  "__proto__",
  "a".repeat(5_000),
);
const extremeNumber = fc.constantFrom(-1, 0, 0.5, 5e-324, 2 ** 31, 2 ** 53, 1e308);
const malformedValue = fc.oneof(
  { weight: 5, arbitrary: malformedText },
  { weight: 2, arbitrary: extremeNumber },
  fc.constantFrom(null, true, [], {}, [null], Array(2_000).fill("a")),
  fc.string({ unit: "binary" }),
);

/** Cursors with the shape of a real sort key, and a value that a client could not have received. */
const forgedCursor = fc
  .tuple(
    fc.constantFrom([], ["rating"], ["distance"]),
    fc.oneof(
      malformedText,
      extremeNumber,
      fc.constantFrom("2027-02-30T00:00:00Z", "0000-01-01T00:00:00Z"),
    ),
    fc.oneof(fc.uuid(), malformedText),
  )
  .chain(([order, value, id]) => fc.constantFrom([...order, value, id], value))
  .map((key) => Buffer.from(JSON.stringify(key)).toString("base64url"));

/** The path of every value inside `value`, at any depth. */
function listValuePaths(value, path = []) {
  const entries = typeof value === "object" && value !== null ? Object.entries(value) : [];
  return entries.flatMap(([key, child]) => [
    [...path, key],
    ...listValuePaths(child, [...path, key]),
  ]);
}

function replaceValue(container, [key, ...path], value) {
  const child = path.length === 0 ? value : replaceValue(container[key], path, value);
  return Object.assign(structuredClone(container), { [key]: child });
}

describe("malformed input", () => {
  it("gets no 5xx from any field of any endpoint", { timeout: 600_000 }, async () => {
    const resources = await createSampleResources(server);
    let seed = SEED;

    for (const [name, { access }] of Object.entries(endpoints)) {
      const client = access === "advertiser" ? resources.owner : resources.dentist;
      const fieldPaths = listValuePaths(buildSampleRequest(name, resources)).filter(
        (path) => path.length > 1,
      );
      for (const path of fieldPaths) {
        const arbitrary =
          path.at(-1) === "cursor" ? fc.oneof(forgedCursor, malformedValue) : malformedValue;
        const property = fc.asyncProperty(arbitrary, async (value) => {
          const request = replaceValue(buildSampleRequest(name, resources), path, value);

          const response = await sendEndpointRequest(client, name, request);

          expect
            .soft(
              response.status,
              `${name} ${path.join(".")} = ${fc.stringify(value).slice(0, 200)}`,
            )
            .toBeLessThan(500);
        });
        await fc.assert(property, { seed: (seed += 1), numRuns: RUNS_PER_FIELD, unbiased: true });
      }
    }
  });

  it("answers a cursor whose instant has 200 fractional digits with 422 on every list", async () => {
    const resources = await createSampleResources(server);
    const key = [`2027-03-01T00:00:00.${"1".repeat(200)}Z`, randomUUID()];
    const cursor = Buffer.from(JSON.stringify(key)).toString("base64url");

    for (const [name, { access }] of Object.entries(endpoints)) {
      const request = buildSampleRequest(name, resources);
      if (!request.query || !("cursor" in request.query)) continue;
      const client = access === "advertiser" ? resources.owner : resources.dentist;

      const response = await sendEndpointRequest(
        client,
        name,
        replaceValue(request, ["query", "cursor"], cursor),
      );

      expect.soft(response.body.errors, name).toEqual([{ field: "cursor", code: "invalid" }]);
    }
    expect.hasAssertions();
  });

  it("answers a JSON body over 100 kB with a 413 that names the limit", async () => {
    const response = await createApiClient(server).post("/auth/login", {
      email: "a".repeat(103_000),
    });

    expect(response.body).toMatchObject({ status: 413, detail: "The request body exceeds 100kb" });
  });

  it("answers invalid JSON with a 400 problem", async () => {
    const response = await createApiClient(server).post("/auth/login", '{"email":', {
      "content-type": "application/json",
    });

    expect([response.type, response.body.code]).toEqual([
      "application/problem+json",
      "malformed_request",
    ]);
  });

  it("answers invalid percent-encoding in the path with 400", async () => {
    const response = await createApiClient(server).get("/offices/%E0%A4%A");

    expect(response.status).toBe(400);
  });
});
