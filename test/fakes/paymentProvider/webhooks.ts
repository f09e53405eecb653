import { createHmac } from "node:crypto";
import type { IncomingHttpHeaders } from "node:http";

import { endpoints } from "@meumocho/contracts";
import type { WebhookChanges } from "@meumocho/server/modules/payments/paymentGateway";

const SIGNATURE_HEADER = "x-fake-provider-signature";

function signBody(body: Buffer | string): string {
  return createHmac("sha256", "fake provider webhook secret").update(body).digest("hex");
}

export function parseWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): WebhookChanges {
  if (headers[SIGNATURE_HEADER] !== signBody(rawBody)) {
    throw new Error(`Header ${SIGNATURE_HEADER} does not match the body`);
  }
  return JSON.parse(rawBody.toString());
}

export function createWebhook(changes: Partial<WebhookChanges>): {
  body: string;
  headers: Record<string, string>;
} {
  const body = JSON.stringify({ paymentIntentIds: [], payoutAccountIds: [], ...changes });
  return {
    body,
    headers: { "content-type": "application/json", [SIGNATURE_HEADER]: signBody(body) },
  };
}

/** Returns the server's HTTP status. A webhook that fails is not sent again. */
export async function sendWebhook(
  serverUrl: string,
  changes: Partial<WebhookChanges>,
): Promise<number> {
  const response = await fetch(serverUrl + endpoints.receivePaymentWebhook.path, {
    method: "POST",
    ...createWebhook(changes),
  });
  await response.body?.cancel();
  return response.status;
}
