import { parseRegistration } from "@meumocho/server/modules/passkeys/credentials";
import { expect, it } from "vitest";

it("refuses an attestationObject of 8,193 characters before decoding it", () => {
  const response = { clientDataJSON: "", attestationObject: "A".repeat(8193) };

  expect(() => parseRegistration({ id: "AA", rawId: "AA", type: "public-key", response })).toThrow(
    "too_big",
  );
});
