// Subpath imports keep the package's lookup tables out of the phone bundle.
import { isValidCnpj } from "@brazilian-utils/brazilian-utils/is-valid-cnpj";
import { isValidCpf } from "@brazilian-utils/brazilian-utils/is-valid-cpf";

import type { ParseResult } from "./fieldErrors";
import { toSearchText } from "./text";

// As in "CPF/CNPJ nº". The label must be a separate word, because a CNPJ can start with letters.
const LABEL = /^(?:(?:cpf|cnpj) )+(?:mf )?(?:no |n o |n )?/;

/** Returns a CPF (11 digits) or a CNPJ (14 digits or upper-case letters), without punctuation. */
export function parseTaxId(text: string): ParseResult<string> {
  const taxId = toSearchText(text).replace(LABEL, "").replaceAll(" ", "").toUpperCase();
  const isCpf = /^\d{11}$/.test(taxId) && isValidCpf(taxId);
  const isCnpj = taxId.length === 14 && isValidCnpj(taxId, { version: 2 });
  return isCpf || isCnpj
    ? { success: true, value: taxId }
    : { success: false, code: "tax_id_invalid" };
}

export function formatTaxId(taxId: string): string {
  return taxId.length === 11
    ? taxId.replace(/(.{3})(.{3})(.{3})(.{2})/, "$1.$2.$3-$4")
    : taxId.replace(/(.{2})(.{3})(.{3})(.{4})(.{2})/, "$1.$2.$3/$4-$5");
}
