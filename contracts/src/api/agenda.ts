import { z } from "zod";

import { addFieldError } from "../input/fieldErrors";
import { dateField } from "../input/fields";
import { countDaysBetween } from "../rules/dates";
import { calendarDaySchema, validateDateOrder } from "./availability";
import { createPageSchema, idSchema } from "./common";
import type { EndpointTable } from "./endpoint";
import { officeStatusSchema } from "./officeSchemas";

const MAX_AGENDA_DAYS = 7;

const agendaQuerySchema = z
  .object({
    date: dateField,
    endDate: dateField
      .optional()
      .describe(`Defaults to \`date\`; ${MAX_AGENDA_DAYS} dates at most`),
  })
  .superRefine(validateDateOrder)
  .superRefine(({ date, endDate = date }, context) => {
    if (countDaysBetween(date, endDate) >= MAX_AGENDA_DAYS) {
      addFieldError(context, "date_out_of_range", ["endDate"]);
    }
  });

const agendaOfficeSchema = z.object({
  officeId: idSchema,
  nickname: z.string().nullable(),
  title: z.string(),
  status: officeStatusSchema,
  isSuspended: z.boolean(),
  days: z.array(calendarDaySchema),
});

export type AgendaQuery = z.output<typeof agendaQuerySchema>;
export type AgendaOffice = z.output<typeof agendaOfficeSchema>;

export const agendaEndpoints = {
  getAgenda: {
    method: "get",
    path: "/me/agenda",
    summary: "Get the state of each period of all the user's offices, ordered by name",
    access: "advertiser",
    query: agendaQuerySchema,
    status: 200,
    response: createPageSchema(agendaOfficeSchema),
  },
} as const satisfies EndpointTable;
