import type { Problem } from "@meumocho/contracts";
import type { ErrorRequestHandler, Response } from "express";

import { isDatabaseUnavailableError } from "../db/errors";
import { ProblemError } from "./problem";

export const MAX_JSON_BODY_SIZE = "100kb";

function toProblemError(error: Error & { status?: number }): ProblemError {
  if (error instanceof ProblemError) return error;
  // Express and its body parsers mark the client's errors with a status. Their messages can quote
  // the body, so they are not passed on.
  if (error.status === 413) {
    return new ProblemError("payload_too_large", `The request body exceeds ${MAX_JSON_BODY_SIZE}`);
  }
  if (error.status === 400 || error.status === 415) {
    return new ProblemError("malformed_request", "The request URL or JSON body cannot be decoded");
  }
  if (isDatabaseUnavailableError(error)) {
    return new ProblemError("service_unavailable", "The database is unreachable or overloaded");
  }
  return new ProblemError("internal_error", "The request failed; see the server log");
}

export function setProblemStatus(response: Response, problem: Problem): void {
  response.status(problem.status);
  if (problem.retryAfterSeconds) response.setHeader("retry-after", problem.retryAfterSeconds);
}

export const handleError: ErrorRequestHandler = (error, request, response, _next) => {
  const { problem } = toProblemError(error);
  if (problem.status >= 500) request.log.error({ error }, "request failed");
  if (response.headersSent) {
    response.destroy();
    return;
  }
  setProblemStatus(response, problem);
  response.type("application/problem+json").json(problem);
};
