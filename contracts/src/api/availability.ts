import { z } from "zod";

import { addFieldError } from "../input/fieldErrors";
import { dateField, monthField } from "../input/fields";
import { BOOKING_STATUSES } from "../rules/bookings";
import { countDaysBetween } from "../rules/dates";
import { BASE_PERIODS, PERIODS } from "../rules/periods";
import { ISO_WEEKDAYS } from "../rules/schedule";
import { dateSchema, idParamsSchema, idSchema, periodSchema, slotSchema } from "./common";
import type { EndpointTable } from "./endpoint";

/** The most dates that one call reads, blocks or opens. */
export const MAX_DATES_PER_REQUEST = 366;

/** An owner can block or open dates from today to this many days after it. */
export const BLOCKING_WINDOW_DAYS = 730;

export const CALENDAR_STATES = ["free", "blocked", "closed", "held", "booked"] as const;

const basePeriodSchema = z.enum(BASE_PERIODS);
const periodListField = z.array(periodSchema).max(PERIODS.length);

export function validateDateOrder(
  { date, endDate }: { date?: string | null; endDate?: string | null },
  context: z.RefinementCtx,
): void {
  if (date && endDate && endDate < date) addFieldError(context, "end_before_start", ["endDate"]);
}

/** Reports the field error `duplicate` for each entry that repeats an earlier value of `key`. */
function createUniqueKeyValidator<Key extends string>(
  key: Key,
): (entries: Record<Key, unknown>[], context: z.RefinementCtx) => void {
  return (entries, context) => {
    const seenValues = new Set();
    entries.forEach((entry, index) => {
      if (seenValues.has(entry[key])) addFieldError(context, "duplicate", [index, key]);
      seenValues.add(entry[key]);
    });
  };
}

const availabilityQuerySchema = z
  .object({
    date: dateField.optional().describe("Defaults to the first date of the booking window"),
    endDate: dateField.optional().describe("Defaults to the last date of the booking window"),
  })
  .superRefine(validateDateOrder);

/** The bookings of a series that share a status are one entry, with the first one's `id`. */
const ownBookingSchema = z.object({
  id: idSchema,
  status: z.enum(BOOKING_STATUSES),
  slots: z.array(slotSchema).describe("Includes those that a reschedule request holds"),
});

export const availabilitySchema = z.object({
  firstDate: dateSchema.describe("The first date of the booking window: the office's tomorrow"),
  lastDate: dateSchema.describe("The last date of the booking window"),
  days: z.array(z.object({ date: dateSchema, availablePeriods: z.array(periodSchema) })),
  partlyBookedDates: z
    .array(dateSchema)
    .describe("The dates with an available period and a blocked, held or booked one"),
  ownBookings: z.array(ownBookingSchema).describe("The caller's active bookings, latest first"),
  offersSlotAlerts: z
    .boolean()
    .describe(
      "False for a draft or suspended office, and a deleted owner or one whom the caller blocked",
    ),
});

const blocksBodySchema = z.object({
  days: z
    .array(z.object({ date: dateField, periods: periodListField }))
    .max(MAX_DATES_PER_REQUEST)
    .superRefine(createUniqueKeyValidator("date")),
  keepBookings: z
    .boolean()
    .optional()
    .describe("Accepts held and booked periods too, which stay blocked once released"),
});

const blocksSchema = z.object({
  days: z.array(z.object({ date: dateSchema, periods: z.array(basePeriodSchema) })),
});

const openingsBodySchema = blocksBodySchema.pick({ days: true });

const blockChangeSchema = z
  .object({
    date: dateField.describe("Dates before the office's today are skipped"),
    endDate: dateField,
    periods: periodListField.min(1),
    isBlocked: z.boolean(),
  })
  .superRefine(validateDateOrder)
  .superRefine(({ date, endDate }, context) => {
    if (countDaysBetween(date, endDate) >= MAX_DATES_PER_REQUEST) {
      addFieldError(context, "date_out_of_range", ["endDate"]);
    }
  });

const openingChangeSchema = z.object({
  date: dateField,
  periods: periodListField.min(1),
  isOpen: z.boolean(),
});

const scheduleBodySchema = z.object({
  weekdays: z
    .array(z.object({ weekday: z.int().min(1).max(7), periods: periodListField }))
    .max(ISO_WEEKDAYS.length)
    .superRefine(createUniqueKeyValidator("weekday")),
  closedOnHolidays: z.boolean(),
});

export const scheduleSchema = z.object({
  weekdays: z.array(z.object({ weekday: z.int(), periods: z.array(basePeriodSchema) })),
  closedOnHolidays: z.boolean(),
});

const calendarPeriodSchema = z.object({
  period: basePeriodSchema,
  state: z.enum(CALENDAR_STATES).describe("`closed` by the schedule, a holiday or a missing price"),
  bookingId: idSchema
    .nullable()
    .describe("Null unless `booked`, or `held` by a reschedule request"),
  dentistName: z.string().nullable().describe("Null if `bookingId` is"),
  isBlockedOnRelease: z
    .literal(true)
    .optional()
    .describe("Present on a held or booked period that the owner has also blocked"),
  isRequested: z
    .literal(true)
    .optional()
    .describe("Present on a booked period whose booking awaits the owner's answer"),
  hasOpening: z.literal(true).optional().describe("Present if the date's opening lists the period"),
  periodToOpen: periodSchema
    .optional()
    .describe("Present on a closed period if an opening of this period would make it free"),
});

export const calendarDaySchema = z.object({
  date: dateSchema,
  holidayName: z.string().nullable().describe("In Portuguese, also if the office stays open"),
  periods: z.array(calendarPeriodSchema),
});

const calendarSchema = z.object({
  month: z.string(),
  today: dateSchema.describe("In the office's time zone"),
  days: z.array(calendarDaySchema),
});

const changedDaysSchema = calendarSchema.pick({ days: true });

export type AvailabilityQuery = z.output<typeof availabilityQuerySchema>;
export type OwnBooking = z.output<typeof ownBookingSchema>;
export type Availability = z.output<typeof availabilitySchema>;
export type BlocksBody = z.output<typeof blocksBodySchema>;
export type Blocks = z.output<typeof blocksSchema>;
export type BlockChangeBody = z.output<typeof blockChangeSchema>;
export type OpeningChangeBody = z.output<typeof openingChangeSchema>;
export type OpeningsBody = z.output<typeof openingsBodySchema>;
export type Openings = Blocks;
export type CalendarState = (typeof CALENDAR_STATES)[number];
export type CalendarPeriod = z.output<typeof calendarPeriodSchema>;
export type CalendarDay = z.output<typeof calendarDaySchema>;
export type OfficeCalendar = z.output<typeof calendarSchema>;

export const availabilityEndpoints = {
  getAvailability: {
    method: "get",
    path: "/offices/:id/availability",
    summary: "List the periods that can be booked on each date",
    access: "user",
    params: idParamsSchema,
    query: availabilityQuerySchema,
    status: 200,
    response: availabilitySchema,
  },
  replaceBlocks: {
    method: "put",
    path: "/offices/:id/blocks",
    summary: "Replace the blocked periods of the listed dates",
    access: "advertiser",
    params: idParamsSchema,
    body: blocksBodySchema,
    status: 200,
    response: blocksSchema,
  },
  changeBlocks: {
    method: "patch",
    path: "/offices/:id/blocks",
    summary: "Block or unblock periods of a date range; other periods and all bookings stay",
    access: "advertiser",
    params: idParamsSchema,
    body: blockChangeSchema,
    status: 200,
    response: changedDaysSchema,
  },
  replaceOpenings: {
    method: "put",
    path: "/offices/:id/openings",
    summary: "Replace the listed dates' periods that are open despite the schedule or a holiday",
    access: "advertiser",
    params: idParamsSchema,
    body: openingsBodySchema,
    status: 200,
    response: blocksSchema,
  },
  changeOpening: {
    method: "patch",
    path: "/offices/:id/openings",
    summary: "Add periods to a date's opening, or remove them; its other periods stay",
    access: "advertiser",
    params: idParamsSchema,
    body: openingChangeSchema,
    status: 200,
    response: changedDaysSchema,
  },
  replaceSchedule: {
    method: "put",
    path: "/offices/:id/schedule",
    summary: "Replace the weekly schedule; existing bookings stay",
    access: "advertiser",
    params: idParamsSchema,
    body: scheduleBodySchema,
    status: 200,
    response: scheduleSchema,
  },
  getOfficeCalendar: {
    method: "get",
    path: "/offices/:id/calendar",
    summary: "Get the state of each period of a month, as the owner",
    access: "advertiser",
    params: idParamsSchema,
    query: z.object({
      month: monthField
        .optional()
        .describe("YYYY-MM; defaults to the current month in the office's time zone"),
    }),
    status: 200,
    response: calendarSchema,
  },
} as const satisfies EndpointTable;
