import { endpoints } from "@meumocho/contracts";
import type { RequestHandler } from "express";

import type { Dependencies } from "../../dependencies";
import { getClientAddress } from "./clientAddress";
import { consumeRateLimit } from "./counters";

/** Health checks and webhooks come from few addresses, and one screen loads many media files. */
function isExemptPath(path: string): boolean {
  return (
    path === endpoints.checkHealth.path ||
    path === endpoints.checkLiveness.path ||
    path === endpoints.receivePaymentWebhook.path ||
    path.startsWith("/media/")
  );
}

export function createRequestLimiter(dependencies: Dependencies): RequestHandler {
  const maxHits = dependencies.config.MAX_REQUESTS_PER_MINUTE_PER_IP;
  return async (request, _response, next) => {
    if (maxHits > 0 && !isExemptPath(request.path)) {
      await consumeRateLimit(dependencies, dependencies.db, {
        problemCode: "rate_limited",
        description: "requests per IP address",
        key: [getClientAddress(request)],
        maxHits,
        windowMinutes: 1,
      });
    }
    next();
  };
}
