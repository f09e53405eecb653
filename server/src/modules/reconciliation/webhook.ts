import type { Request } from "express";

import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import type { WebhookChanges } from "../payments/paymentGateway";
import { syncPayoutAccount } from "../payments/payoutAccounts";
import { callProvider } from "../payments/providerCall";
import { reconcilePayment } from "./reconcilePayment";
import { reportUnknownPayment } from "./unknownRecords";

/** A failed lookup in the adapter also answers 400. Providers resend after any error status. */
async function verifyWebhook(
  dependencies: Dependencies,
  request: Request,
  origin: string,
): Promise<WebhookChanges> {
  // Express leaves `body` undefined if the request has none.
  const { body = Buffer.alloc(0), headers, originalUrl } = request;
  try {
    return await callProvider(dependencies, async (gateway) =>
      gateway.parseWebhook(body, headers, new URL(originalUrl, origin)),
    );
  } catch {
    throw new ProblemError("malformed_request", "The payment adapter could not verify the webhook");
  }
}

/**
 * Reports a payment that has no row, unless it is unpaid: its webhook can arrive before, or
 * without, the `createPayment` response.
 */
async function handleUnknownPayment(
  dependencies: Dependencies,
  paymentIntentId: string,
): Promise<void> {
  const isUnpaid = await callProvider(dependencies, (gateway) =>
    gateway.getPayment(paymentIntentId),
  )
    .then(({ status }) => status !== "succeeded")
    // No poll will retry this read, so the operator checks the payment instead.
    .catch(() => false);
  if (isUnpaid) return;
  await reportUnknownPayment(dependencies.db, paymentIntentId, dependencies.clock.now());
}

/** Webhooks arrive twice, late or out of order, so one only triggers a read of the current state. */
export async function handleWebhook(
  dependencies: Dependencies,
  request: Request,
  origin: string,
): Promise<void> {
  const { paymentIntentIds, payoutAccountIds } = await verifyWebhook(dependencies, request, origin);
  for (const paymentIntentId of paymentIntentIds) {
    const payment = await dependencies.db
      .selectFrom("payments")
      .select("id")
      .where("paymentIntentId", "=", paymentIntentId)
      .executeTakeFirst();
    if (payment) await reconcilePayment(dependencies, payment.id);
    else await handleUnknownPayment(dependencies, paymentIntentId);
  }
  for (const payoutAccountId of payoutAccountIds) {
    await syncPayoutAccount(dependencies, payoutAccountId);
  }
}
