import { z } from "zod";

import { centsSchema, idParamsSchema, idSchema, periodPriceSchema } from "./common";
import type { EndpointTable } from "./endpoint";

export const OCCUPANCY_WINDOW_DAYS = 30;

/** Counts of base periods, so a full day is three. */
const occupancyRateSchema = z.object({
  /** Periods of confirmed and completed bookings. */
  bookedPeriodCount: z.int(),
  /** Periods that are booked, held or free. Blocked and closed ones are excluded. */
  offeredPeriodCount: z.int(),
});

const officeOccupancySchema = z.object({
  officeId: idSchema,
  /** The 30 days that end today in Brasília time, from the office's creation on. */
  past: occupancyRateSchema,
  /** The 30 days from tomorrow. */
  upcoming: occupancyRateSchema,
});

const ownerStatisticsSchema = z.object({
  /** The current month in Brasília time. */
  earnings: z.object({ month: z.string(), netCents: centsSchema }),
  /** Drafts are omitted. */
  occupancies: z.array(officeOccupancySchema),
});

export type OwnerStatistics = z.output<typeof ownerStatisticsSchema>;
export type OccupancyRate = z.output<typeof occupancyRateSchema>;
export type OfficeOccupancy = z.output<typeof officeOccupancySchema>;

export const officeStatisticsEndpoints = {
  getOwnerStatistics: {
    method: "get",
    path: "/me/statistics",
    summary: "Get the owner's earnings of the current month, and the occupancy of each office",
    access: "advertiser",
    status: 200,
    response: ownerStatisticsSchema,
  },
  listMedianPrices: {
    method: "get",
    path: "/offices/:id/median-prices",
    summary: "List the median price of each period that five or more other owners in the city sell",
    access: "advertiser",
    params: idParamsSchema,
    status: 200,
    response: z.object({ items: z.array(periodPriceSchema) }),
  },
} as const satisfies EndpointTable;
