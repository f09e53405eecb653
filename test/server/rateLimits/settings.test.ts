import { configSchema, readSettings } from "@meumocho/server/config";
import { describe, expect, it } from "vitest";

const schema = configSchema.pick({ TRUST_PROXY: true, MAX_REQUESTS_PER_MINUTE_PER_IP: true });

describe("rate limit settings", () => {
  it("requires TRUST_PROXY", () => {
    expect(() => readSettings(schema, {})).toThrow("TRUST_PROXY: is required");
  });

  it.each([
    ["0", 0],
    ["2", 2],
    ["10.0.0.0/8, ::1", ["10.0.0.0/8", "::1"]],
  ])("reads TRUST_PROXY=%s as %j", (text, expected) => {
    expect(readSettings(schema, { TRUST_PROXY: text }).TRUST_PROXY).toEqual(expected);
  });

  it("refuses TRUST_PROXY=true, which would let a client forge its address", () => {
    expect(() => readSettings(schema, { TRUST_PROXY: "true" })).toThrow(
      "must be the number of reverse proxies",
    );
  });

  it("allows 6,000 requests a minute by default", () => {
    expect(readSettings(schema, { TRUST_PROXY: "0" }).MAX_REQUESTS_PER_MINUTE_PER_IP).toBe(6000);
  });
});
