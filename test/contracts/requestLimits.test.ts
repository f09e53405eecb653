import { endpoints } from "@meumocho/contracts";
import { describe, expect, it } from "vitest";
import { z } from "zod";

function listUnboundedArrayPaths(jsonSchema, path) {
  if (typeof jsonSchema !== "object" || jsonSchema === null) return [];
  if (jsonSchema.type === "array" && jsonSchema.maxItems === undefined) return [path];
  return Object.entries(jsonSchema).flatMap(([key, child]) =>
    listUnboundedArrayPaths(child, `${path}.${key}`),
  );
}

describe("request bodies", () => {
  // Without `max`, zod builds an issue for each of the 50,000 invalid items that fit in a body.
  it("declare a maximum length for every array", () => {
    const paths = Object.entries(endpoints).flatMap(([name, { body }]) =>
      body ? listUnboundedArrayPaths(z.toJSONSchema(body, { io: "input" }), name) : [],
    );

    expect(paths).toEqual([]);
  });
});
