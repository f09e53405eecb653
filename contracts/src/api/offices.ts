import {
  createPageSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  pageQuerySchema,
} from "./common";
import type { EndpointTable } from "./endpoint";
import {
  duplicationSchema,
  newOfficeSchema,
  officeChangesSchema,
  officeSchema,
  ownOfficeSchema,
} from "./officeSchemas";

export const officeEndpoints = {
  listOwnOffices: {
    method: "get",
    path: "/me/offices",
    summary: "List the user's own offices, newest first",
    access: "advertiser",
    query: pageQuerySchema,
    status: 200,
    response: createPageSchema(ownOfficeSchema),
  },
  getOffice: {
    method: "get",
    path: "/offices/:id",
    summary: "Read an office with its prices and media",
    access: "user",
    params: idParamsSchema,
    status: 200,
    response: officeSchema,
  },
  createOffice: {
    method: "post",
    path: "/offices",
    summary: "Create a draft",
    access: "advertiser",
    headers: idempotencyHeadersSchema,
    body: newOfficeSchema,
    status: 201,
    response: officeSchema,
  },
  updateOffice: {
    method: "patch",
    path: "/offices/:id",
    summary: "Edit, publish, pause or resume an office",
    access: "advertiser",
    params: idParamsSchema,
    body: officeChangesSchema,
    status: 200,
    response: officeSchema,
  },
  deleteOffice: {
    method: "delete",
    path: "/offices/:id",
    summary: "Delete a draft",
    access: "advertiser",
    params: idParamsSchema,
    status: 204,
  },
  duplicateOffice: {
    method: "post",
    path: "/offices/:id/duplicate",
    summary: "Copy an office with its prices, schedule and media into a new draft",
    access: "advertiser",
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: duplicationSchema,
    status: 201,
    response: officeSchema,
  },
} as const satisfies EndpointTable;
