import {
  createParsedField,
  parseAmount,
  sumCents,
  type Booking,
  type ParseResult,
} from "@meumocho/contracts";
import { z } from "zod";

export type RefundFormSchema = z.ZodType<{ amount: number }, { amount: string }>;

/** An owner declines a request instead of refunding it. */
export function canRefund({ viewerRole, status, payoutCents }: Booking): boolean {
  return viewerRole === "advertiser" && status !== "requested" && (payoutCents ?? 0) > 0;
}

export function parseRefundAmount(text: string, maxCents: number): ParseResult<number> {
  const amount = parseAmount(text);
  if (!amount.success || (amount.value > 0 && amount.value <= maxCents)) return amount;
  return { success: false, code: "refund_out_of_range" };
}

export function createRefundFormSchema(maxCents: number): RefundFormSchema {
  return z.object({ amount: createParsedField((text) => parseRefundAmount(text, maxCents)) });
}

/** The sum of each date's slots, in chronological order. */
export function listDatePrices({ slots }: Booking): { date: string; priceCents: number }[] {
  return [...new Set(slots.map(({ date }) => date))].map((date) => ({
    date,
    priceCents: sumCents(slots.filter((slot) => slot.date === date).map((slot) => slot.priceCents)),
  }));
}
