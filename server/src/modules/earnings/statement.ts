import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";

import {
  addMonths,
  formatBrazilianDate,
  formatTaxId,
  getMovementType,
  type Language,
} from "@meumocho/contracts";

import type { Database } from "../../db/database";
import type { ReceiptPartiesRow } from "../receipts/receiptParties";
import { renderCsvHeader, renderCsvRecords, toAmountCell, toTextCell } from "./csv";
import {
  getMovementDates,
  selectMovementRecords,
  type MovementFilter,
  type MovementRecord,
} from "./movements";
import { STATEMENT_TEXT } from "./statementText";

/** The rows rendered in one turn of the event loop, during which other requests wait. */
const ROWS_PER_CHUNK = 100;

type StatementRow = MovementRecord &
  Pick<ReceiptPartiesRow, "ownerName" | "ownerTaxId" | "officeNickname">;

function listStatementRows(db: Database, filter: MovementFilter): Promise<StatementRow[]> {
  return selectMovementRecords(db, filter)
    .leftJoin("receiptParties as parties", "parties.paymentId", "bookings.paymentId")
    .select(["ownerName", "ownerTaxId", "officeNickname"])
    .orderBy("movedAt")
    .orderBy("kind")
    .orderBy("position")
    .orderBy("movements.id")
    .execute();
}

/** Reads one month at a time, so that a year needs no more memory than a month. */
async function* generateCsv(
  db: Database,
  filter: MovementFilter,
  header: string[],
  toRecord: (row: StatementRow) => string[],
): AsyncGenerator<string> {
  yield renderCsvHeader(header);
  for (let month = filter.firstMonth; month <= filter.lastMonth; month = addMonths(month, 1)) {
    const rows = await listStatementRows(db, { ...filter, firstMonth: month, lastMonth: month });
    for (let index = 0; index < rows.length; index += ROWS_PER_CHUNK) {
      await setImmediate();
      yield renderCsvRecords(rows.slice(index, index + ROWS_PER_CHUNK).map(toRecord));
    }
  }
}

function toEarningsRecord(row: StatementRow, language: Language): string[] {
  const text = STATEMENT_TEXT[language];
  const { date, bookingDate } = getMovementDates(row);
  return [
    formatBrazilianDate(date),
    row.kind === "payment" ? text.payout : text[getMovementType(row)],
    toTextCell(row.officeNickname ? `${row.officeNickname} · ${row.officeTitle}` : row.officeTitle),
    toTextCell(row.dentistName ?? text.deletedAccount),
    row.unassignedSeriesId ? text.unassignedDate : formatBrazilianDate(bookingDate),
    row.unassignedSeriesId ?? row.bookingId,
    toAmountCell(row.amountCents),
  ];
}

function toExpenseRecord(row: StatementRow, language: Language): string[] {
  const text = STATEMENT_TEXT[language];
  const { date, bookingDate } = getMovementDates(row);
  return [
    formatBrazilianDate(date),
    text[getMovementType(row)],
    toTextCell(row.officeTitle),
    // The owner is disclosed at confirmation, as on the receipt.
    row.confirmedAt ? toTextCell(row.ownerName ?? text.deletedAccount) : "",
    row.confirmedAt && row.ownerTaxId ? formatTaxId(row.ownerTaxId) : "",
    row.unassignedSeriesId ? text.unassignedDate : formatBrazilianDate(bookingDate),
    row.unassignedSeriesId ?? row.bookingId,
    toAmountCell(row.amountCents),
    toAmountCell(row.platformCents),
    toAmountCell(row.amountCents + row.platformCents),
  ];
}

export function streamEarningsStatement(
  db: Database,
  filter: MovementFilter,
  language: Language,
): Readable {
  const header = STATEMENT_TEXT[language].earningsHeader;
  return Readable.from(generateCsv(db, filter, header, (row) => toEarningsRecord(row, language)));
}

export function streamExpenseStatement(
  db: Database,
  filter: MovementFilter,
  language: Language,
): Readable {
  const header = STATEMENT_TEXT[language].expensesHeader;
  return Readable.from(generateCsv(db, filter, header, (row) => toExpenseRecord(row, language)));
}
