import type { z } from "zod";

/** Causes for refusing one field. The app has a translation for each. */
export const FIELD_ERROR_CODES = [
  "required",
  "invalid",
  "invalid_characters",
  "too_short",
  "too_long",
  "too_small",
  "too_large",
  "too_few_items",
  "too_many_items",

  "email_invalid",
  "email_taken",
  "password_incorrect",
  "code_invalid",
  "code_incorrect",
  "phone_invalid",
  "phone_area_code_required",
  "phone_ninth_digit_required",
  "name_invalid",
  "cro_invalid",
  "cro_required",
  "cro_uf_required",
  "cro_uf_mismatch",
  "tax_id_invalid",

  "uf_invalid",
  "city_unknown",
  "city_ambiguous",
  "cep_invalid",
  "pin_outside_brazil",
  "price_invalid",
  "price_ambiguous",
  "price_out_of_range",
  "refund_out_of_range",
  "file_unsupported",
  "video_codec_unsupported",
  "audio_codec_unsupported",
  "video_trim_unsupported",

  "photos_required",
  "price_required",
  "location_required",
  "payout_required",

  "date_out_of_range",
  "end_before_start",
  "duplicate",
  "slots_overlap",
  "slot_unavailable",
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

export interface FieldError {
  /** Dotted path of the field, such as `slots.2.date`. */
  field: string;
  code: FieldErrorCode;
  /** The bound that the value violates, for the `too_*` codes. */
  limit?: number;
}

export type ParseResult<Value> =
  { success: true; value: Value } | { success: false; code: FieldErrorCode };

/** Refuses the value under validation, or its property at `path`, with `code`. */
export function addFieldError(
  context: z.RefinementCtx,
  code: FieldErrorCode,
  path: PropertyKey[] = [],
): void {
  context.addIssue({ code: "custom", message: code, params: { code }, path });
}

/** `issue` must come from a parse with `reportInput: true`, or every error becomes `required`. */
function toFieldError(issue: z.core.$ZodIssue): FieldError {
  const field = issue.path.join(".");
  if (issue.code === "custom") {
    return { field, code: (issue.params?.code as FieldErrorCode | undefined) ?? "invalid" };
  }
  if (issue.input === undefined || issue.input === null || issue.input === "") {
    return { field, code: "required" };
  }
  if (issue.code === "too_small") {
    const code = MINIMUM_CODES[issue.origin] ?? "too_small";
    return { field, code, limit: Number(issue.minimum) };
  }
  if (issue.code === "too_big") {
    const code = MAXIMUM_CODES[issue.origin] ?? "too_large";
    return { field, code, limit: Number(issue.maximum) };
  }
  return { field, code: "invalid" };
}

const MINIMUM_CODES: Record<string, FieldErrorCode> = {
  string: "too_short",
  array: "too_few_items",
};
const MAXIMUM_CODES: Record<string, FieldErrorCode> = {
  string: "too_long",
  array: "too_many_items",
};

export type ValidationResult<Value> =
  { success: true; value: Value } | { success: false; errors: FieldError[] };

/** Validates a request on the server and a form in the app, with the same error codes. */
export function validateInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): ValidationResult<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  return result.success
    ? { success: true, value: result.data }
    : { success: false, errors: result.error.issues.map(toFieldError) };
}
