import type { Logger } from "pino";

import { ProblemError } from "../../http/problem";

/** Turns a failure of media storage or of the temporary directory into a 503. */
export async function callStorage<Result>(
  logger: Logger,
  call: () => Promise<Result>,
): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    logger.error({ error }, "media storage call failed");
    throw new ProblemError("service_unavailable", "Media storage is unreachable or full");
  }
}
