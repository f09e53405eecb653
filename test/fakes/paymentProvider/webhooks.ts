import { createHmac } from "node:crypto";
import type { IncomingHttpHeaders } from "node:http";

import { endpoints } from "@meumocho/contracts";
import type { WebhookChanges } from "@meumocho/server/modules/payments/paymentGateway";

import type { FakeProvider } from "./state";

const SIGNATURE_HEADER = "x-fake-provider-signature";

interface Webhook {
  /** The URL's query string with its "?", or empty. */
  search: string;
  body: string;
  headers: Record<string, string>;
}

function computeSignature(search: string, body: Buffer | string): string {
  return createHmac("sha256", "fake provider webhook secret")
    .update(search)
    .update(body)
    .digest("hex");
}

function signWebhook(search: string, body: string): Webhook {
  const signature = computeSignature(search, body);
  return {
    search,
    body,
    headers: { "content-type": "application/json", [SIGNATURE_HEADER]: signature },
  };
}

export async function parseWebhook(
  { db }: FakeProvider,
  rawBody: Buffer,
  headers: IncomingHttpHeaders,
  url: URL,
): Promise<WebhookChanges> {
  if (headers[SIGNATURE_HEADER] !== computeSignature(url.search, rawBody)) {
    throw new Error(`Header ${SIGNATURE_HEADER} does not match the query and the body`);
  }
  const chargeId = url.searchParams.get("chargeId");
  if (chargeId === null) return JSON.parse(rawBody.toString());

  const payments = await db
    .selectFrom("payments")
    .select("id")
    .where("chargeId", "=", chargeId)
    .execute();
  return { paymentIntentIds: payments.map(({ id }) => id), payoutAccountIds: [] };
}

export function createWebhook(changes: Partial<WebhookChanges>): Webhook {
  return signWebhook(
    "",
    JSON.stringify({ paymentIntentIds: [], payoutAccountIds: [], ...changes }),
  );
}

/** A webhook whose signed query names only a charge, so that `parseWebhook` needs a lookup. */
export function createChargeWebhook(chargeId: string): Webhook {
  return signWebhook(`?chargeId=${chargeId}`, "");
}

/** Returns the server's HTTP status. A webhook that fails is not sent again. */
export async function sendWebhook(
  serverUrl: string,
  changes: Partial<WebhookChanges>,
): Promise<number> {
  const { body, headers } = createWebhook(changes);
  const url = serverUrl + endpoints.receivePaymentWebhook.path;
  const response = await fetch(url, { method: "POST", body, headers });
  await response.body?.cancel();
  return response.status;
}
