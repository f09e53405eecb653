import fc from "fast-check";

export const PARSER_PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 1000 };

const SEPARATORS = ["", "", " ", " ", " ", ".", ",", "-", "/", "\u00a0", "\u200b", "\n"];

/** Sequences of `tokens`, digit runs and arbitrary code points, which reach a parser's accepting paths. */
export function createTypedTextArbitrary(tokens: string[]): fc.Arbitrary<string> {
  const token = fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...tokens) },
    { weight: 2, arbitrary: fc.stringMatching(/^\d{1,5}$/) },
    { weight: 1, arbitrary: fc.string({ unit: "binary", maxLength: 3 }) },
  );
  return fc
    .array(fc.tuple(token, fc.constantFrom(...SEPARATORS)), { maxLength: 5 })
    .map((pairs) => pairs.flat().join(""));
}
