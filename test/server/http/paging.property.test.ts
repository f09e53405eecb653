import { decodeCursor, instantKeySchema, toPage } from "@meumocho/server/http/paging";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { PARSER_PROPERTY_OPTIONS } from "../../support/typedText";

function encodeKey(key) {
  return toPage([key, key], 1, (item) => item).nextCursor;
}

describe("decodeCursor", () => {
  it("returns the key that toPage encoded", () => {
    const instant = fc.date({ min: new Date("2000"), max: new Date("2999"), noInvalidDate: true });
    const property = fc.property(instant, fc.uuid(), (date, id) => {
      expect(decodeCursor(encodeKey([date, id]), instantKeySchema)).toEqual([
        date.toISOString(),
        id,
      ]);
    });

    fc.assert(property, PARSER_PROPERTY_OPTIONS);
  });

  it("throws only a validation error for arbitrary text or JSON", () => {
    const encodedJson = fc.json().map((json) => Buffer.from(json).toString("base64url"));
    const property = fc.property(
      fc.oneof(fc.string({ unit: "binary", minLength: 1 }), encodedJson),
      (cursor) => {
        expect(() => decodeCursor(cursor, instantKeySchema)).toThrow("cursor: invalid");
      },
    );

    fc.assert(property, PARSER_PROPERTY_OPTIONS);
  });
});
