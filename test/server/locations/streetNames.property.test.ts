import { toProperCase } from "@meumocho/server/modules/locations/import/properCase";
import { toTsQuery } from "@meumocho/server/modules/locations/streetLexemes";
import {
  listCandidateNames,
  parseStreetName,
  toNameKey,
} from "@meumocho/server/modules/locations/streetNames";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createTypedTextArbitrary, PARSER_PROPERTY_OPTIONS } from "../../support/typedText";

const streetText = createTypedTextArbitrary([
  ...["Rua", "R.", "Av", "Pça", "Dr.", "N.", "S.", "Sra", "de", "da", "E", "SE", "Marco"],
  ...["São", "Conceicao", "d'Ávila", "XV", "1º", "007", "BR040", "km", "s/n", "nº", "&", ":*", "'"],
]);

function assertForStreetTexts(assertion) {
  fc.assert(fc.property(streetText, assertion), PARSER_PROPERTY_OPTIONS);
}

describe("street names", () => {
  it("parseStreetName is idempotent on its output", () => {
    assertForStreetTexts((text) => {
      const name = parseStreetName(text);

      expect(parseStreetName([name.streetType, ...name.words].join(" "))).toEqual(name);
    });
  });

  it("toNameKey is idempotent on its output", () => {
    assertForStreetTexts((text) => {
      const key = toNameKey(parseStreetName(text));

      expect(toNameKey({ streetType: "", words: key.split(" ") })).toBe(key);
    });
  });

  it("toProperCase is idempotent on its output", () => {
    assertForStreetTexts((text) => {
      expect(toProperCase(toProperCase(text))).toBe(toProperCase(text));
    });
  });

  it("toTsQuery passes no typed operator or quote to PostgreSQL", () => {
    assertForStreetTexts((text) => {
      for (const name of listCandidateNames(text)) {
        expect(toTsQuery(1, name)).toMatch(/^(\(?1[_#][a-z0-9]+(:\*)?\)?( [&|] |$))+$/);
      }
    });
  });
});
