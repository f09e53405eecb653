import type { Endpoint, EndpointResponse, ParsedRequest, User } from "@meumocho/contracts";
import type { Request, Response } from "express";

import type { Dependencies } from "../dependencies";

/** Read on every request. `getUser` reads the whole profile. */
export interface CurrentUser extends Pick<
  User,
  "id" | "authSubject" | "email" | "roles" | "language"
> {
  sessionId: string;
  /** The session's last password or passkey check. */
  authenticatedAt: Date;
}

export type RouteContext<Declaration extends Endpoint> = ParsedRequest<Declaration> & {
  user: Declaration["access"] extends "public" ? null : CurrentUser;
  /** The scheme and host by which the client reached the server, for URLs that it must open. */
  origin: string;
  request: Request;
  /** Only a route with a `responseContentType` writes to it. */
  response: Response;
};

export interface Route {
  endpoint: Endpoint;
  handle(dependencies: Dependencies, context: object): Promise<unknown>;
}

/** The router authenticates and validates before `handle`, and serialises what it returns. */
export function defineRoute<Declaration extends Endpoint>(
  endpoint: Declaration,
  handle: (
    dependencies: Dependencies,
    context: RouteContext<Declaration>,
  ) => Promise<EndpointResponse<Declaration>>,
): Route {
  return { endpoint, handle };
}
