import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

/** The app's timeout. */
const REQUEST_TIMEOUT_MS = 20_000;
const RETRY_DELAY_MS = 250;
/** Far longer than any injected fault, so exceeding it means that the servers did not recover. */
const RECOVERY_TIMEOUT_MS = 120_000;

/** The codes that a valid request can get in a race, or as a retry after a lost response. */
const EXPECTED_PROBLEM_CODES = [
  "invalid_transition",
  "media_limit_reached",
  "not_found",
  "payment_provider_unavailable",
  "refund_blocked",
  "refund_exceeds_balance",
  "service_unavailable",
  "slot_unavailable",
  "too_many_abandoned_checkouts",
  "too_many_unpaid_checkouts",
  "unauthenticated",
];

function recordProblem(run, instance, requestLine, response, problem) {
  if (response.status === 503) run.failureDetails.push(problem.detail);
  if (EXPECTED_PROBLEM_CODES.includes(problem.code)) return;
  const requestId = response.headers.get("x-request-id");
  const logLine = instance.logLines.find((line) => line.includes(requestId));
  run.report.violations.push(
    `${requestLine} returned ${problem.code}: ${logLine ?? problem.detail}`,
  );
}

/** One attempt, at a running instance as a load balancer would choose. Status 0 means no response. */
export async function sendOnce({ run, random }, method, path, { body, headers }) {
  const instance = random.sampleItem(run.instances.filter(({ child }) => child.connected));
  let response;
  let text;
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    response = await fetch(instance.url + path, { method, body, headers, signal });
    text = await response.text();
  } catch (error) {
    run.report.count("Responses", error.name === "TimeoutError" ? "timeout" : "connection lost");
    return { status: 0, ok: false, body: {} };
  }

  const responseBody = JSON.parse(text || "{}");
  run.report.count("Responses", response.ok ? "2xx" : `${response.status} ${responseBody.code}`);
  if (!response.ok) recordProblem(run, instance, `${method} ${path}`, response, responseBody);
  return { status: response.status, ok: response.ok, body: responseBody };
}

/**
 * Retries as the app does: after a lost response or a 5xx with the same Idempotency-Key, and after a
 * 401 with a refreshed token. Returns the first 2xx or 4xx.
 */
export async function sendWithRetries(client, user, method, path, payload = {}) {
  const isJson = !(payload instanceof FormData);
  const body = isJson ? JSON.stringify(payload) : payload;
  const idempotencyKey = randomUUID();
  const deadline = Date.now() + RECOVERY_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const headers = {
      authorization: `Bearer ${user.session.accessToken}`,
      "idempotency-key": idempotencyKey,
      ...(isJson && { "content-type": "application/json" }),
    };
    const response = await sendOnce(client, method, path, { body, headers });
    if (response.body.code === "unauthenticated") await refreshTokens(client, user);
    else if (response.status === 0 || response.status >= 500) await setTimeout(RETRY_DELAY_MS);
    else return response;
  }
  throw new Error(`${method} ${path} still failed after ${RECOVERY_TIMEOUT_MS} ms`);
}

async function refreshTokens(client, user) {
  const { session } = user;
  const body = { refreshToken: session.refreshToken };
  // Concurrent requests of a session share one refresh.
  session.pendingRefresh ??= sendWithRetries(client, user, "POST", "/auth/refresh", body);
  Object.assign(session, (await session.pendingRefresh).body, { pendingRefresh: undefined });
}
