import type { ParseResult } from "./fieldErrors";
import { toSearchText } from "./text";

/** Returns the eight digits. Seven are refused: the missing digit could be any of them. */
export function parseCep(text: string): ParseResult<string> {
  const digits = toSearchText(text).replaceAll(" ", "").replace(/^cep/, "");
  return /^\d{8}$/.test(digits)
    ? { success: true, value: digits }
    : { success: false, code: "cep_invalid" };
}

export function formatCep(cep: string): string {
  return `${cep.slice(0, 5)}-${cep.slice(5)}`;
}
