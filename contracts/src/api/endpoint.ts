import type { z } from "zod";

import type { Role } from "./roles";

/** One API call. The Express route, the app's API function and the OpenAPI entry derive from it. */
export interface Endpoint {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** Express syntax, such as `/offices/:id`. */
  path: string;
  summary: string;
  /** Who may call: anyone, any signed-in user, or a signed-in user with that role. */
  access: "public" | "user" | Role;
  /** Requires a password or passkey check in the last 10 minutes. */
  requiresRecentAuthentication?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  /** Keys are lower-case header names. */
  headers?: z.ZodType;
  body?: z.ZodType;
  /** The request is `multipart/form-data` with one field, `file`. */
  isUpload?: true;
  status: 200 | 201 | 204;
  /** The JSON response. Fields that it does not declare are removed. */
  response?: z.ZodType;
  /** The media type of a response that is not JSON. */
  responseContentType?: string;
}

type RequestPart = "params" | "query" | "headers" | "body";

/** What a client sends: one property for each request part that the endpoint declares. */
export type EndpointRequest<Declaration extends Endpoint> = {
  [Part in RequestPart & keyof Declaration]: z.input<Declaration[Part]>;
};

/** `EndpointRequest` after validation and normalisation. */
export type ParsedRequest<Declaration extends Endpoint> = {
  [Part in RequestPart & keyof Declaration]: z.output<Declaration[Part]>;
};

export type EndpointResponse<Declaration extends Endpoint> = Declaration extends {
  response: z.ZodType;
}
  ? z.output<Declaration["response"]>
  : void;

export type EndpointTable = Record<string, Endpoint>;
