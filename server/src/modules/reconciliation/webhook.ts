import type { Request } from "express";

import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import type { WebhookChanges } from "../payments/paymentGateway";
import { syncPayoutAccount } from "../payments/payoutAccounts";
import { reconcilePayment } from "./reconcilePayment";

function verifyWebhook({ paymentGateway }: Dependencies, request: Request): WebhookChanges {
  try {
    return paymentGateway.parseWebhook(request.body, request.headers);
  } catch {
    throw new ProblemError("malformed_request", "The webhook signature is missing or invalid");
  }
}

/** Webhooks arrive twice, late or out of order, so one only triggers a read of the current state. */
export async function handleWebhook(dependencies: Dependencies, request: Request): Promise<void> {
  const { paymentIntentIds, payoutAccountIds } = verifyWebhook(dependencies, request);
  for (const paymentIntentId of paymentIntentIds) {
    const payment = await dependencies.db
      .selectFrom("payments")
      .select("id")
      .where("paymentIntentId", "=", paymentIntentId)
      .executeTakeFirst();
    // Unknown if the webhook overtook the response to createPayment. Polling covers that case.
    if (payment) await reconcilePayment(dependencies, payment.id);
  }
  for (const payoutAccountId of payoutAccountIds) {
    await syncPayoutAccount(dependencies, payoutAccountId);
  }
}
