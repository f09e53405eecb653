import { z } from "zod";

import { idParamsSchema, idSchema, periodPriceSchema } from "./common";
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

export type OccupancyRate = z.output<typeof occupancyRateSchema>;
export type OfficeOccupancy = z.output<typeof officeOccupancySchema>;

export const officeStatisticsEndpoints = {
  listOfficeOccupancies: {
    method: "get",
    path: "/me/occupancy",
    summary: "Count the booked and offered periods of each of the owner's offices, except drafts",
    access: "advertiser",
    status: 200,
    response: z.object({ items: z.array(officeOccupancySchema) }),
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
