import { endpoints } from "@meumocho/contracts";
import type { RequestHandler } from "express";

import type { Dependencies } from "../../dependencies";
import { addMilliseconds, MINUTE_MS } from "../../time/durations";
import { getClientAddress } from "./clientAddress";
import { createRateLimitError, type RateLimitRule } from "./counters";

/** Health checks and webhooks come from few addresses, and one screen loads many media files. */
function isExemptPath(path: string): boolean {
  return (
    path === endpoints.checkHealth.path ||
    path === endpoints.checkLiveness.path ||
    path === endpoints.receivePaymentWebhook.path ||
    path.startsWith("/media/")
  );
}

/**
 * Counts in this instance's memory, so that a refused request costs the database nothing. All
 * addresses share one window, whose end empties `hitCounts`.
 */
export function createRequestLimiter({ clock, config }: Dependencies): RequestHandler {
  const rule: RateLimitRule = {
    problemCode: "rate_limited",
    description: "requests per IP address",
    maxHits: config.MAX_REQUESTS_PER_MINUTE_PER_IP,
    windowMinutes: 1,
  };
  const hitCounts = new Map<string, number>();
  let expiresAt = new Date(0);

  function countHit(address: string): void {
    const now = clock.now();
    if (now >= expiresAt) {
      hitCounts.clear();
      expiresAt = addMilliseconds(now, rule.windowMinutes * MINUTE_MS);
    }
    const hitCount = (hitCounts.get(address) ?? 0) + 1;
    hitCounts.set(address, hitCount);
    if (hitCount > rule.maxHits) throw createRateLimitError(rule, now, expiresAt);
  }

  return (request, _response, next) => {
    if (rule.maxHits > 0 && !isExemptPath(request.path)) countHit(getClientAddress(request));
    next();
  };
}
