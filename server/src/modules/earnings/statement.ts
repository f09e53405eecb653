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

/**
 * Excel can read a cell that does not start with a letter as a formula, a number or a date.
 * csv-stringify's `escape_formulas` is no use here: it would turn negative amounts into text too.
 */
function toTextCell(text: string): string {
  return /^\p{L}/u.test(text) ? text : `'${text}`;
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
