import {
  allowBlank,
  cepField,
  countCharacters,
  createLineField,
  createTextField,
  dateField,
  fullNameField,
  passwordField,
  personalDataFields,
  validateInput,
} from "@meumocho/contracts";
import { describe, expect, it, vi } from "vitest";
import { z } from "zod";

describe("text fields", () => {
  it("leaves the name Maria D'Ávila-Conceição unchanged", () => {
    expect(personalDataFields.fullName.parse("Maria D'Ávila-Conceição")).toBe(
      "Maria D'Ávila-Conceição",
    );
  });

  it.each(["=SUM(A1)", "<b>Sala 2</b>", "100% _nova_", "Sala 👩\u200d⚕️"])(
    "keeps the line %j as text",
    (text) => {
      expect(createLineField(80).parse(text)).toBe(text);
    },
  );

  it.each([
    ["  Ana \u00a0 Souza\n", "Ana Souza"],
    ["Jose\u0301", "José"],
    ["Jose\u200b\u0301", "José"],
    ["\u200eAna\u200b", "Ana"],
  ])("normalises the line %j to %j", (text, expected) => {
    expect(createLineField(80).parse(text)).toBe(expected);
  });

  it("keeps the line breaks of multi-line text, as LF", () => {
    expect(createTextField(80).parse("Ótima.\r\n\r\nVolto.")).toBe("Ótima.\n\nVolto.");
  });

  it.each(["\v", "\f", "\r", "\u0085", "\u2028", "\u2029"])(
    "converts the line terminator %j to LF",
    (terminator) => {
      expect(createTextField(80).parse(`Cadeira nova${terminator}Sala ampla`)).toBe(
        "Cadeira nova\nSala ampla",
      );
    },
  );

  it("converts Word's private-use bullet to U+2022", () => {
    expect(createTextField(80).parse("\uf0b7 Autoclave")).toBe("• Autoclave");
  });

  it.each(["1", "...", "🦷"])("refuses the name %j, which has no letter", (name) => {
    expect(validateInput(fullNameField, name).errors).toEqual([
      { field: "", code: "name_invalid" },
    ]);
  });

  it("refuses 31 consecutive combining marks as invalid_characters", () => {
    expect(validateInput(createLineField(80), `a${"\u0316".repeat(31)}`).errors).toEqual([
      { field: "", code: "invalid_characters" },
    ]);
  });

  it.each([
    ["line", createLineField(80)],
    ["optional", allowBlank(createTextField(4000))],
    ["parsed", cepField],
    ["password", passwordField],
  ])("refuses 48,000 combining marks in a %s field without normalising them", (_kind, field) => {
    const normalize = vi.spyOn(String.prototype, "normalize");

    const { errors } = validateInput(field, `a${"\u0301\u0316".repeat(24_000)}`);

    expect([errors[0].code, normalize.mock.calls.length]).toEqual(["too_long", 0]);
  });

  it("accepts 1,000 characters of which 500 are emoji", () => {
    expect(validateInput(createTextField(1000), "é🦷".repeat(500)).success).toBe(true);
  });

  it("refuses 1,001 characters as too_long", () => {
    expect(validateInput(createTextField(1000), "🦷".repeat(1001)).errors).toEqual([
      { field: "", code: "too_long", limit: 1000 },
    ]);
  });

  it("counts an emoji and a decomposed letter as one character each", () => {
    expect(countCharacters("🦷e\u0301")).toBe(2);
  });

  it.each(["Ana\u0000", "Ana\ud83e"])("refuses %j, which PostgreSQL cannot store", (text) => {
    expect(validateInput(createLineField(80), text).errors[0].code).toBe("invalid_characters");
  });

  it.each(["", "  ", null])("reads %j in an optional field as null", (text) => {
    expect(allowBlank(cepField).parse(text)).toBeNull();
  });
});

describe("password field", () => {
  it("keeps surrounding spaces", () => {
    expect(passwordField.parse(" minha senha ")).toBe(" minha senha ");
  });

  it("composes accents", () => {
    expect(passwordField.parse("cafe\u0301")).toBe("caf\u00e9");
  });
});

describe("date field", () => {
  it("accepts the leap day 2028-02-29", () => {
    expect(dateField.parse("2028-02-29")).toBe("2028-02-29");
  });

  it.each([
    ["2027-02-29", "invalid"],
    ["02/03/2027", "invalid"],
    ["2027-03-02T00:00:00Z", "invalid"],
    ["0027-03-02", "date_out_of_range"],
  ])("refuses %s as %s", (text, code) => {
    expect(validateInput(dateField, text).errors).toEqual([{ field: "", code }]);
  });
});

describe("validateInput", () => {
  it.each([
    [undefined, { code: "required" }, cepField],
    ["  ", { code: "required" }, cepField],
    [1310100, { code: "invalid" }, cepField],
    ["1310100", { code: "cep_invalid" }, cepField],
    ["a", { code: "too_short", limit: 8 }, z.string().min(8)],
    [0, { code: "too_small", limit: 1 }, z.int().min(1)],
    [6, { code: "too_large", limit: 5 }, z.int().max(5)],
    [[], { code: "too_few_items", limit: 1 }, z.array(z.int()).min(1)],
    [[1, 2], { code: "too_many_items", limit: 1 }, z.array(z.int()).max(1)],
  ])("reports the value %j as %j", (value, expected, schema) => {
    expect(validateInput(z.object({ value: schema }), { value }).errors).toEqual([
      { field: "value", ...expected },
    ]);
  });

  it("names a nested field by its dotted path", () => {
    const schema = z.object({ slots: z.array(z.object({ date: dateField })) });

    const { errors } = validateInput(schema, { slots: [{ date: "2027-03-02" }, {}] });

    expect(errors).toEqual([{ field: "slots.1.date", code: "required" }]);
  });
});
