import { z } from "zod";

import type { EndpointTable } from "./endpoint";

export const healthEndpoints = {
  checkHealth: {
    method: "get",
    path: "/health",
    summary: "Answer 200 while the database is reachable",
    access: "public",
    status: 200,
    response: z.object({ status: z.literal("ok") }),
  },
  checkLiveness: {
    method: "get",
    path: "/health/live",
    summary: "Answer 200 while the process serves requests, with or without its database",
    access: "public",
    status: 200,
    response: z.object({ status: z.literal("ok") }),
  },
} as const satisfies EndpointTable;
