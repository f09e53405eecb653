import {
  formatBrazilianDate,
  getMovementType,
  type EarningsRow,
  type Language,
} from "@meumocho/contracts";
import { stringify } from "csv-stringify/sync";

const STATEMENT_TEXT = {
  "pt-BR": {
    header: ["Data", "Tipo", "Consultório", "Dentista", "Data da reserva", "Reserva", "Valor (R$)"],
    payment: "Repasse",
    refund: "Reembolso",
    refund_reversal: "Reembolso revertido",
    chargeback: "Contestação",
    chargeback_reversal: "Contestação revertida",
    unassignedDate: "Em verificação",
    deletedAccount: "Conta excluída",
  },
  en: {
    header: ["Date", "Type", "Office", "Dentist", "Booking date", "Booking", "Amount (R$)"],
    payment: "Payout",
    refund: "Refund",
    refund_reversal: "Refund reversed",
    chargeback: "Chargeback",
    chargeback_reversal: "Chargeback reversed",
    unassignedDate: "Being checked",
    deletedAccount: "Deleted account",
  },
};

/** Tested on the NFKC form, because spreadsheets also accept full-width signs. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;
/** Digits that Excel would rewrite as a date, a time or another number: `1/2`, `10:30`, `007`. */
const CONVERTED_NUMBER_PATTERN = /^(\d+([/:.e-]\d+)+|0\d+)$/i;

/** csv-stringify's `escape_formulas` would also escape the negative amounts, which are strings. */
function toTextCell(text: string): string {
  const needsEscape =
    FORMULA_PATTERN.test(text.normalize("NFKC")) || CONVERTED_NUMBER_PATTERN.test(text);
  return needsEscape ? `'${text}` : text;
}

/** Semicolons, decimal commas and a byte order mark, as Excel expects them in Brazil. */
export function renderStatement(rows: EarningsRow[], language: Language): string {
  const text = STATEMENT_TEXT[language];
  const records = rows.map((row) => [
    formatBrazilianDate(row.date),
    text[getMovementType(row)],
    toTextCell(row.officeTitle),
    toTextCell(row.dentistName ?? text.deletedAccount),
    row.unassignedSeriesId ? text.unassignedDate : formatBrazilianDate(row.bookingDate),
    row.unassignedSeriesId ?? row.bookingId,
    (row.amountCents / 100).toFixed(2).replace(".", ","),
  ]);
  return stringify([text.header, ...records], {
    bom: true,
    delimiter: ";",
    record_delimiter: "windows",
  });
}
