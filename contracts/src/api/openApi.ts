import { z } from "zod";

import type { EndpointTable } from "./endpoint";

export const openApiEndpoints = {
  getOpenApiDocument: {
    method: "get",
    path: "/openapi.json",
    summary: "Describe this API in OpenAPI 3.1",
    access: "public",
    status: 200,
    response: z.looseObject({ openapi: z.string() }),
  },
} as const satisfies EndpointTable;
