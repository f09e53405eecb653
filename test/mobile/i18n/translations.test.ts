import { EQUIPMENT, FIELD_ERROR_CODES, PROBLEM_STATUS } from "@meumocho/contracts";

import { en } from "@/i18n/locales/en";
import { ptBR } from "@/i18n/locales/pt-BR";

function listEntries(resource: object, prefix = ""): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value] as [string, string]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(resource: object) {
  return listEntries(resource)
    .map(([key]) => key)
    .sort();
}

/** Leaves out `count`, which a plural form may spell as a word. */
function listPlaceholders(resource: object) {
  return new Set(
    listEntries(resource).flatMap(([key, text]) =>
      (text.match(/{{(?!count}})\w+}}/g) ?? []).map((placeholder) => `${key} ${placeholder}`),
    ),
  );
}

it("has the same keys in both languages", () => {
  expect(listKeys(ptBR)).toEqual(listKeys(en));
});

it("has the same placeholders in both languages", () => {
  expect(listPlaceholders(ptBR)).toEqual(listPlaceholders(en));
});

it("has a _zero form for each plural, because Portuguese treats 0 as singular", () => {
  const keys = listKeys(ptBR);
  const zeroKeys = keys
    .filter((key) => key.endsWith("_one"))
    .map((key) => key.replace(/_one$/, "_zero"));

  expect(zeroKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

it.each([
  ["problem code", Object.keys(PROBLEM_STATUS), en.errors.request],
  ["field error code", FIELD_ERROR_CODES, en.errors.field],
  ["equipment code", EQUIPMENT, en.common.equipment],
])("translates every %s", (_kind, codes, translations) => {
  expect(codes.filter((code) => !(code in translations))).toEqual([]);
});
