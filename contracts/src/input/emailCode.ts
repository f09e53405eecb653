import { EMAIL_CODE_LENGTH } from "../rules/accounts";
import type { ParseResult } from "./fieldErrors";

/** Accepts the digits with any spaces, hyphens or full stops, such as `1234 5678`. */
export function parseEmailCode(text: string): ParseResult<string> {
  const digits = text.replace(/[\s.-]/g, "");
  return /^\d+$/.test(digits) && digits.length === EMAIL_CODE_LENGTH
    ? { success: true, value: digits }
    : { success: false, code: "code_invalid" };
}
