import { validateInput, type Endpoint } from "@meumocho/contracts";
import { Router, type Request } from "express";
import helmet from "helmet";
import { z } from "zod";

import type { Dependencies } from "./dependencies";
import { authenticateRequest } from "./modules/auth/authentication";
import { createEndpointLimiter } from "./modules/rateLimits/endpointLimits";
import { assertRecentAuthentication } from "./modules/users/recentAuthentication";
import { createValidationError, ProblemError } from "./http/problem";
import type { CurrentUser, Route } from "./http/route";

const MAX_REPORTED_FIELD_ERRORS = 50;

async function authorizeRequest(
  dependencies: Dependencies,
  endpoint: Endpoint,
  request: Request,
): Promise<CurrentUser | null> {
  if (endpoint.access === "public") return null;

  const user = await authenticateRequest(dependencies, request.headers.authorization);
  if (endpoint.access !== "user" && !user.roles.includes(endpoint.access)) {
    throw new ProblemError("role_required", `This call requires the role "${endpoint.access}"`);
  }
  if (endpoint.requiresRecentAuthentication) assertRecentAuthentication(dependencies, user);
  return user;
}

function parseRequest(endpoint: Endpoint, request: Request): Record<string, unknown> {
  const parsedParts: Record<string, unknown> = {};
  for (const part of ["params", "query", "headers", "body"] as const) {
    const schema = endpoint[part];
    if (!schema) continue;
    const result = validateInput(schema, request[part] ?? {});
    if (!result.success) {
      throw createValidationError(result.errors.slice(0, MAX_REPORTED_FIELD_ERRORS));
    }
    parsedParts[part] = result.value;
  }
  return parsedParts;
}

export function createRouter(dependencies: Dependencies, routes: Route[]): Router {
  const router = Router();
  for (const { endpoint, handle } of routes) {
    const responseSchema = endpoint.response && z.compile(endpoint.response);
    const middleware = endpoint.responseContentType === "text/html" ? [helmet()] : [];
    const limitCall = createEndpointLimiter(dependencies, endpoint);
    router[endpoint.method](endpoint.path, ...middleware, async (request, response) => {
      const user = await authorizeRequest(dependencies, endpoint, request);
      const origin = `${request.protocol}://${request.host}`;
      const context = { user, origin, request, response, ...parseRequest(endpoint, request) };
      const result = await limitCall(user, request, () => handle(dependencies, context));

      if (responseSchema) response.status(endpoint.status).json(responseSchema.parse(result));
      else if (!endpoint.responseContentType) response.status(endpoint.status).end();
    });
  }
  return router;
}
