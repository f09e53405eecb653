import { z } from "zod";

import { parseCep } from "./cep";
import { parseEmail } from "./email";
import { parseEmailCode } from "./emailCode";
import { addFieldError, type ParseResult } from "./fieldErrors";
import { parsePhone } from "./phone";
import { parseTaxId } from "./taxId";
import { composeAccents, hasInvalidCharacters, normalizeLine, normalizeText } from "./text";
import { parseUf } from "./uf";

const MAX_PARSED_FIELD_LENGTH = 320;

/** For a list with no smaller limit. zod checks an array's `max` before it parses the items. */
export const MAX_LIST_FIELD_LENGTH = 100;

function validateCharacters(text: string, context: z.RefinementCtx): void {
  if (hasInvalidCharacters(text)) addFieldError(context, "invalid_characters");
}

/** Single-line text of at most `maxLength` code points. Add `.min(1)` to require it. */
export function createLineField(maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeLine).max(maxLength).superRefine(validateCharacters);
}

/** Multi-line text of at most `maxLength` code points. */
export function createTextField(maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeText).max(maxLength).superRefine(validateCharacters);
}

/** A text field whose output is the result of `parse`. */
export function createParsedField<Value>(
  parse: (text: string) => ParseResult<Value>,
): z.ZodType<Value, string> {
  return createLineField(MAX_PARSED_FIELD_LENGTH)
    .min(1)
    .transform((text, context) => {
      const result = parse(text);
      if (result.success) return result.value;
      addFieldError(context, result.code);
      return z.NEVER;
    });
}

/** Reads null and blank text as null, so that an emptied form field clears the value. */
export function allowBlank<Value>(
  field: z.ZodType<Value, string>,
): z.ZodType<Value | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => (text === null || normalizeText(text) === "" ? null : text))
    .pipe(field.nullable());
}

export const fullNameField = createLineField(120)
  .min(1)
  .superRefine((name, context) => {
    if (name !== "" && !/\p{L}/u.test(name)) addFieldError(context, "name_invalid");
  });

export const emailField = createParsedField(parseEmail);
export const emailCodeField = createParsedField(parseEmailCode);
export const phoneField = createParsedField(parsePhone);
export const ufField = createParsedField(parseUf);
export const cepField = createParsedField(parseCep);
export const taxIdField = createParsedField(parseTaxId);

// NFC, because keyboards differ in how they encode an accented letter. Spaces are significant.
export const passwordField = z
  .string()
  .overwrite(composeAccents)
  .max(128)
  .superRefine(validateCharacters);
export const newPasswordField = passwordField.min(8);

export const idField = z.guid().toLowerCase();

/** A calendar date in the office's time zone. The year bounds keep date arithmetic in range. */
export const dateField = z.iso.date({ abort: true }).superRefine((date, context) => {
  if (date < "2000-01-01" || date > "2199-12-31") addFieldError(context, "date_out_of_range");
});

/** `YYYY-MM`, within the years of `dateField`. */
export const monthField = z.string().regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/);
