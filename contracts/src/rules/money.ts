import type { Language } from "./languages";

// Intl's currency output differs between Node, iOS and Android; these formats are the same on all.
const MONEY_FORMATS: Record<Language, { prefix: string; thousands: string; decimal: string }> = {
  "pt-BR": { prefix: "R$\u00a0", thousands: ".", decimal: "," },
  en: { prefix: "R$", thousands: ",", decimal: "." },
};

/** `R$ 1.200,00` in Portuguese, `R$1,200.00` in English. */
export function formatMoney(cents: number, language: Language): string {
  const { prefix, thousands, decimal } = MONEY_FORMATS[language];
  const digits = String(Math.abs(cents)).padStart(3, "0");
  const reais = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, thousands);
  return `${cents < 0 ? "-" : ""}${prefix}${reais}${decimal}${digits.slice(-2)}`;
}

/** `formatMoney` without the centavos when they are zero, as in "from R$200". */
export function formatCompactMoney(cents: number, language: Language): string {
  const amount = formatMoney(cents, language);
  return cents % 100 === 0 ? amount.slice(0, -3) : amount;
}
