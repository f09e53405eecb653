import { z } from "zod";

import { addFieldError } from "../input/fieldErrors";
import { idField, monthField } from "../input/fields";
import { REFUND_CAUSES } from "../rules/bookings";
import { centsSchema, dateSchema, idSchema, instantSchema, pageQuerySchema } from "./common";
import type { EndpointTable } from "./endpoint";

const earningsFilterSchema = z.object({
  month: monthField.optional().describe("YYYY-MM in Brasília time; defaults to the current month"),
  officeId: idField.optional(),
});

const yearField = z.coerce.number<number>().int().min(2000).max(2199);

const statementFilterSchema = earningsFilterSchema
  .extend({ year: yearField.optional().describe("A year in Brasília time, in place of `month`") })
  .superRefine(({ month, year }, context) => {
    if (month && year) addFieldError(context, "invalid", ["year"]);
  });

const monthTotalsSchema = z.object({
  month: z.string(),
  grossCents: centsSchema,
  /** Net of reversals, so it is negative if they exceed the month's refunds. */
  refundedCents: centsSchema,
  netCents: centsSchema,
});

/** One movement of the owner's share of a booking. */
const earningsRowSchema = z.object({
  id: idSchema,
  kind: z.enum(["payment", "refund", "refund_reversal"]),
  /** Null for a payment. */
  refundCause: z.enum(REFUND_CAUSES).nullable(),
  /** Negative for a refund. */
  amountCents: centsSchema,
  movedAt: instantSchema,
  /** The date of `movedAt` in Brasília time. */
  date: dateSchema,
  /** Set for an unassigned refund, whose `bookingId` is then only the series' first booking. */
  unassignedSeriesId: idSchema.nullable(),
  bookingId: idSchema,
  /** The date of the booking's first slot. */
  bookingDate: dateSchema,
  officeTitle: z.string(),
  /** The current one, whereas `officeTitle` is the booking's. */
  officeNickname: z.string().nullable(),
  /** Null once the account is deleted. */
  dentistName: z.string().nullable(),
});

const earningsSchema = monthTotalsSchema.extend({
  currentMonth: z.string(),
  /** The six months that end with `month`, oldest first. */
  history: z.array(monthTotalsSchema),
  /** The month's `netCents` by office, highest first. `name` is the nickname, or else the title. */
  offices: z.array(z.object({ officeId: idSchema, name: z.string(), netCents: centsSchema })),
  /** The month's movements, latest first. The totals cover every page. */
  items: z.array(earningsRowSchema),
  nextCursor: z.string().nullable(),
});

export type EarningsFilter = z.output<typeof earningsFilterSchema>;
export type MonthTotals = z.output<typeof monthTotalsSchema>;
export type EarningsRow = z.output<typeof earningsRowSchema>;
export type Earnings = z.output<typeof earningsSchema>;

/** The row's `kind`, with chargebacks distinguished from other refunds. */
export function getMovementType({
  kind,
  refundCause,
}: Pick<EarningsRow, "kind" | "refundCause">):
  EarningsRow["kind"] | "chargeback" | "chargeback_reversal" {
  if (refundCause !== "chargeback") return kind;
  return kind === "refund" ? "chargeback" : "chargeback_reversal";
}

export const earningsEndpoints = {
  getEarnings: {
    method: "get",
    path: "/me/earnings",
    summary: "Get the owner's share for a month, by the date on which the money moved",
    access: "advertiser",
    query: earningsFilterSchema.extend(pageQuerySchema.shape),
    status: 200,
    response: earningsSchema,
  },
  getEarningsStatement: {
    method: "get",
    path: "/me/earnings/statement",
    summary: "Download a month's or a year's movements as CSV for Brazilian Excel",
    access: "advertiser",
    query: statementFilterSchema,
    status: 200,
    responseContentType: "text/csv",
  },
  getExpenseStatement: {
    method: "get",
    path: "/me/expenses/statement",
    summary: "Download the dentist's payments and refunds of a year as CSV for Brazilian Excel",
    access: "dentist",
    query: z.object({
      year: yearField.optional().describe("In Brasília time; defaults to the current year"),
    }),
    status: 200,
    responseContentType: "text/csv",
  },
} as const satisfies EndpointTable;
