import { endpoints, type Endpoint } from "@meumocho/contracts";
import type { Request } from "express";

import type { Dependencies } from "../../dependencies";
import type { CurrentUser } from "../../http/route";
import { getClientAddress } from "./clientAddress";
import { consumeRateLimit } from "./counters";
import { createKeyedLimiter } from "./keyedLimiter";

const WINDOW_MINUTES = 10;

interface EndpointLimit {
  /** Calls per caller in `WINDOW_MINUTES`, across instances. Further calls get a 429. */
  maxHits: number;
  /** Calls per caller that an instance handles at once. Further calls wait. */
  concurrency: number;
  /** The pause before a call that had to wait. */
  queueDelayMs?: number;
}

/** A document is rendered on the event loop. The pause lets other users' requests finish. */
const DOCUMENT_PACING = { concurrency: 1, queueDelayMs: 100 };

/** The calls that cost far more than a lookup. A caller is an account, or a signed-out IP address. */
const ENDPOINT_LIMITS = new Map<Endpoint, EndpointLimit>([
  // Documents and file conversions.
  [endpoints.getCalendarFeed, { maxHits: 1_000, ...DOCUMENT_PACING }],
  [endpoints.getBookingReceipt, { maxHits: 100, ...DOCUMENT_PACING }],
  [endpoints.getEarningsStatement, { maxHits: 100, ...DOCUMENT_PACING }],
  [endpoints.getExpenseStatement, { maxHits: 100, ...DOCUMENT_PACING }],
  [endpoints.exportAccount, { maxHits: 20, ...DOCUMENT_PACING }],
  [endpoints.uploadMedia, { maxHits: 200, concurrency: 4 }],
  [endpoints.uploadVideoThumbnail, { maxHits: 200, concurrency: 4 }],
  [endpoints.getSharedOfficeCover, { maxHits: 300, concurrency: 1 }],
  // Password hashes.
  [endpoints.signUp, { maxHits: 300, concurrency: 2 }],
  [endpoints.logIn, { maxHits: 1000, concurrency: 2 }],
  [endpoints.reauthenticate, { maxHits: 50, concurrency: 2 }],
  [endpoints.setPassword, { maxHits: 20, concurrency: 2 }],
  // Aggregates over a city, or over 60 days of up to 200 offices.
  [endpoints.listMedianPrices, { maxHits: 300, concurrency: 1 }],
  [endpoints.getOwnerStatistics, { maxHits: 300, concurrency: 1 }],
  // Calls to the payment provider.
  [endpoints.createPayoutLink, { maxHits: 50, concurrency: 4 }],
  [endpoints.syncPayoutAccount, { maxHits: 200, concurrency: 4 }],
  // E-mails, log lines, and the 20 file deletion jobs of a deleted duplicate.
  [endpoints.signUpWithPasskey, { maxHits: 300, concurrency: 4 }],
  [endpoints.requestPasswordResetCode, { maxHits: 300, concurrency: 4 }],
  [endpoints.submitAccountDeletionEmail, { maxHits: 300, concurrency: 4 }],
  [endpoints.createSlotAlert, { maxHits: 100, concurrency: 4 }],
  [endpoints.reportCrash, { maxHits: 100, concurrency: 4 }],
  [endpoints.duplicateOffice, { maxHits: 200, concurrency: 4 }],
]);

export type EndpointLimiter = <Result>(
  user: CurrentUser | null,
  request: Request,
  handle: () => Promise<Result>,
) => Promise<Result>;

/** The returned function calls `handle` within the limit of `endpoint`, if it has one. */
export function createEndpointLimiter(
  dependencies: Dependencies,
  endpoint: Endpoint,
): EndpointLimiter {
  const limit = ENDPOINT_LIMITS.get(endpoint);
  const areAddressLimitsOff = dependencies.config.MAX_REQUESTS_PER_MINUTE_PER_IP === 0;
  if (!limit || (endpoint.access === "public" && areAddressLimitsOff)) {
    return (_user, _request, handle) => handle();
  }

  const limitConcurrency = createKeyedLimiter(limit.concurrency, limit.queueDelayMs);
  return async (user, request, handle) => {
    const caller = user ? user.id : getClientAddress(request);
    await consumeRateLimit(dependencies, dependencies.db, {
      problemCode: "rate_limited",
      description: `calls of this endpoint per ${user ? "account" : "IP address"}`,
      key: [endpoint.method, endpoint.path, caller],
      maxHits: limit.maxHits,
      windowMinutes: WINDOW_MINUTES,
    });
    return limitConcurrency(caller, handle);
  };
}
