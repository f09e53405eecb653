import type { Request } from "express";

import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import type { WebhookChanges } from "../payments/paymentGateway";
import { syncPayoutAccount } from "../payments/payoutAccounts";

function verifyWebhook({ paymentGateway }: Dependencies, request: Request): WebhookChanges {
  try {
    return paymentGateway.parseWebhook(request.body, request.headers);
  } catch {
    throw new ProblemError("malformed_request", "The webhook signature is missing or invalid");
  }
}

/** Webhooks arrive twice, late or out of order, so one only triggers a read of the current state. */
export async function handleWebhook(dependencies: Dependencies, request: Request): Promise<void> {
  const { payoutAccountIds } = verifyWebhook(dependencies, request);
  for (const payoutAccountId of payoutAccountIds)
    await syncPayoutAccount(dependencies, payoutAccountId);
}
