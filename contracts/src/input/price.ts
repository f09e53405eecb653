import { MAX_PRICE_CENTS, MIN_PRICE_CENTS } from "../rules/pricing";
import type { ParseResult } from "./fieldErrors";
import { normalizeLine } from "./text";

// Each pattern captures the reais and the centavos.
const AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/, // 200, 199,9 and 200.00
  /^([1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d{0,2}))?$/, // 1.200, 1.200,00 and 1 200,00
  /^([1-9]\d{0,2}(?:[., ]\d{3})+)[.,](\d{1,2})$/, // 1,200.00, and 1.200.00 from a keypad with one separator
];

const CURRENCY_LABEL = /^(?:r?\$|rs|brl):? ?| ?(?:r\$|reais|brl)$/gi;

// 1,200 is R$1.20 in Portuguese and R$1,200 in English.
const AMBIGUOUS_AMOUNT_PATTERN = /^\d{1,3},\d{3}$/;

/** Reads an amount typed in reais, and returns cents. */
export function parseAmount(text: string): ParseResult<number> {
  const amount = normalizeLine(text)
    .replace(CURRENCY_LABEL, "")
    .replace(/ ?([.,]) ?/g, "$1");
  if (AMBIGUOUS_AMOUNT_PATTERN.test(amount)) return { success: false, code: "price_ambiguous" };

  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amount)).find(Boolean);
  if (!match) return { success: false, code: "price_invalid" };

  const [, reais = "", centavos = ""] = match;
  const cents = Number(reais.replace(/\D/g, "")) * 100 + Number(centavos.padEnd(2, "0"));
  return { success: true, value: cents };
}

/** `parseAmount` within the limits of a period's price. */
export function parsePrice(text: string): ParseResult<number> {
  const amount = parseAmount(text);
  if (!amount.success) return amount;
  return amount.value >= MIN_PRICE_CENTS && amount.value <= MAX_PRICE_CENTS
    ? amount
    : { success: false, code: "price_out_of_range" };
}
