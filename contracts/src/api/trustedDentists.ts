import { z } from "zod";

import { idField } from "../input/fields";
import { createPageSchema, idSchema, instantSchema, pageQuerySchema } from "./common";
import type { EndpointTable } from "./endpoint";

const trustedDentistSchema = z.object({
  /** The dentist's user id. */
  id: idSchema,
  fullName: z.string(),
  /** When the owner started to trust the dentist. */
  createdAt: instantSchema,
});

export type TrustedDentist = z.output<typeof trustedDentistSchema>;

const trustCall = {
  path: "/me/trusted-dentists/:dentistId",
  access: "advertiser",
  params: z.object({ dentistId: idField }),
  status: 204,
} as const;

export const trustedDentistEndpoints = {
  listTrustedDentists: {
    method: "get",
    path: "/me/trusted-dentists",
    summary: "List the owner's trusted dentists, newest first",
    access: "advertiser",
    query: pageQuerySchema,
    status: 200,
    response: createPageSchema(trustedDentistSchema),
  },
  trustDentist: {
    ...trustCall,
    method: "put",
    summary: "Always accept a dentist who has had a confirmed booking with the owner",
  },
  untrustDentist: {
    ...trustCall,
    method: "delete",
    summary: "Stop accepting a dentist's bookings automatically",
  },
} as const satisfies EndpointTable;
