import { z } from "zod";

import { createLineField } from "../input/fields";
import type { EndpointTable } from "./endpoint";

/** Truncates to `maxLength` instead of failing, because a refused crash report would be lost. */
function createTruncatedField(maxLength: number): z.ZodString {
  return z.string().overwrite((text) => text.slice(0, maxLength));
}

export const crashReportSchema = z.object({
  message: createTruncatedField(1000),
  stack: createTruncatedField(8000).optional(),
  appVersion: createLineField(40).min(1),
  platform: createLineField(20).min(1),
});

export type CrashReport = z.output<typeof crashReportSchema>;

export const diagnosticEndpoints = {
  reportCrash: {
    method: "post",
    path: "/crash-reports",
    summary: "Write an app crash to the server's log, with the user id if the token is valid",
    access: "public",
    headers: z.object({ authorization: z.string().optional() }),
    body: crashReportSchema,
    status: 204,
  },
} as const satisfies EndpointTable;
