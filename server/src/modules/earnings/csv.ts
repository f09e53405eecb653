import { stringify } from "csv-stringify/sync";

/** Tested on the NFKC form, because spreadsheets also accept full-width signs. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;
/** Digits that Excel would rewrite as a date, a time or another number: `1/2`, `10:30`, `007`. */
const CONVERTED_NUMBER_PATTERN = /^(\d+([/:.e-]\d+)+|0\d+)$/i;

// Semicolons, decimal commas and a byte order mark, as Excel expects them in Brazil.
const CSV_OPTIONS = { delimiter: ";", record_delimiter: "windows" } as const;

/** csv-stringify's `escape_formulas` would also escape the negative amounts, which are strings. */
export function toTextCell(text: string): string {
  const needsEscape =
    FORMULA_PATTERN.test(text.normalize("NFKC")) || CONVERTED_NUMBER_PATTERN.test(text);
  return needsEscape ? `'${text}` : text;
}

export function toAmountCell(cents: number): string {
  return (cents / 100).toFixed(2).replace(".", ",");
}

export function renderCsvHeader(columnNames: string[]): string {
  return stringify([columnNames], { ...CSV_OPTIONS, bom: true });
}

export function renderCsvRecords(records: string[][]): string {
  return stringify(records, CSV_OPTIONS);
}
