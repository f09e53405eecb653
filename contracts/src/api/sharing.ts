import { z } from "zod";

import { idParamsSchema } from "./common";
import type { EndpointTable } from "./endpoint";

/** Followed by an office id. The installed app opens these links in place of the browser. */
export const SHARED_OFFICE_PATH_PREFIX = "/share/offices/";

export const sharingEndpoints = {
  getSharedOfficePage: {
    method: "get",
    path: `${SHARED_OFFICE_PATH_PREFIX}:id`,
    summary: "Show a bookable office's cover, title, neighbourhood and price as a web page",
    access: "public",
    // Not `idParamsSchema`: a truncated link gets the 404 page, not a JSON problem.
    params: z.object({ id: z.string() }),
    status: 200,
    responseContentType: "text/html",
  },
  getSharedOfficeCover: {
    method: "get",
    path: `${SHARED_OFFICE_PATH_PREFIX}:id/cover.jpg`,
    summary: "Download a bookable office's cover in the size and format of a link preview",
    access: "public",
    params: idParamsSchema,
    status: 200,
    responseContentType: "image/jpeg",
  },
} as const satisfies EndpointTable;
