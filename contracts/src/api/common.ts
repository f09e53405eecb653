import { z } from "zod";

import { dateField, idField } from "../input/fields";
import { UFS } from "../input/uf";
import { EQUIPMENT } from "../rules/equipment";
import { PERIODS } from "../rules/periods";

/** Every response carries the server's clock in this header, as an ISO 8601 instant. */
export const SERVER_TIME_HEADER = "x-server-time";
/** Every request of the app carries its version in this header, such as `1.4.0`. */
export const APP_VERSION_HEADER = "x-app-version";

export const MAX_PAGE_SIZE = 100;

// Response schemas select and document fields. Formats are annotations: the server wrote the values.
export const idSchema = z.string().meta({ format: "uuid" });
export const dateSchema = z.string().meta({ format: "date" });
export const instantSchema = z.string().meta({ format: "date-time" });
export const centsSchema = z.int();
export const ufSchema = z.enum(UFS);
export const periodSchema = z.enum(PERIODS);
export const slotSchema = z.object({ date: dateSchema, period: periodSchema });
export const periodPriceSchema = z.object({ period: periodSchema, priceCents: centsSchema });
export const equipmentSchema = z.enum(EQUIPMENT);

export type PeriodPrice = z.output<typeof periodPriceSchema>;

/** `slotSchema` for a request, whose date is validated. */
export const slotField = z.object({ date: dateField, period: periodSchema });

export const idParamsSchema = z.object({ id: idField });

/** A request that repeats a key gets the first request's result. */
export const idempotencyHeadersSchema = z.object({
  "idempotency-key": z.string().min(1).max(255).optional(),
});

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(20),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
