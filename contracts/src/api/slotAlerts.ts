import { z } from "zod";

import { createPageSchema, idParamsSchema, idSchema, slotField, slotSchema } from "./common";
import type { EndpointTable } from "./endpoint";

export const MAX_SLOT_ALERTS_PER_USER = 20;

const slotAlertSchema = slotSchema.extend({
  id: idSchema,
  officeId: idSchema,
  officeTitle: z.string(),
});

export type SlotAlert = z.output<typeof slotAlertSchema>;

export const slotAlertEndpoints = {
  createSlotAlert: {
    method: "post",
    path: "/offices/:id/slot-alerts",
    summary: "Ask for one notification when a slot is bookable. A repeat returns the same alert",
    access: "dentist",
    params: idParamsSchema,
    body: slotField,
    status: 201,
    response: slotAlertSchema,
  },
  listSlotAlerts: {
    method: "get",
    path: "/me/slot-alerts",
    summary: "List all of the user's active slot alerts in one page, earliest slot first",
    access: "dentist",
    status: 200,
    response: createPageSchema(slotAlertSchema),
  },
  deleteSlotAlert: {
    method: "delete",
    path: "/me/slot-alerts/:id",
    summary: "Remove one of the user's slot alerts, if it still exists",
    access: "dentist",
    params: idParamsSchema,
    status: 204,
  },
} as const satisfies EndpointTable;
