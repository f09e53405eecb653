import { PAYMENT_REJECTION_REASONS } from "@meumocho/contracts";
import { Router } from "express";
import { z } from "zod";

import { getPaymentLedger } from "../../../test/fakes/paymentProvider/ledger";
import { succeedPayment } from "../../../test/fakes/paymentProvider/payments";
import { setPayoutAccountStatus } from "../../../test/fakes/paymentProvider/payoutAccounts";
import { createRefund, reverseLastRefund } from "../../../test/fakes/paymentProvider/refunds";
import { DEFAULT_BEHAVIOUR, setProviderBehaviour } from "../../../test/fakes/paymentProvider/state";
import { sendWebhook } from "../../../test/fakes/paymentProvider/webhooks";
import type { DevServer } from "../types";

const webhookOptionSchema = z.object({ sendWebhook: z.boolean().default(true) }).prefault({});
const refundSchema = z.object({
  ownerCents: z.int32().min(0),
  platformCents: z.int32().min(0),
  isChargeback: z.boolean().optional(),
});
const behaviourSchema = z
  .strictObject({
    isAvailable: z.boolean(),
    losesResponses: z.boolean(),
    refundOutcome: z.enum(["pending", "succeeded", "failed"]),
    rejectionReason: z.enum(PAYMENT_REJECTION_REASONS).nullable(),
    requiresTaxId: z.boolean(),
    onboarding: z.enum(["hosted", "oauth"]),
  })
  .partial();

/** Controls of the fake payment provider. */
export function createProviderRouter({ provider, url }: DevServer): Router {
  const router = Router();

  router.get("/payments/:id", async ({ params }, response) => {
    response.json(await getPaymentLedger(provider, params.id));
  });

  router.post("/payments/:id/succeed", async ({ body, params }, response) => {
    const options = webhookOptionSchema.parse(body);
    await succeedPayment(provider, params.id);
    if (options.sendWebhook) await sendWebhook(url, { paymentIntentIds: [params.id] });
    response.json(await getPaymentLedger(provider, params.id));
  });

  // A refund from the provider's dashboard, or a chargeback.
  router.post("/payments/:id/refund", async ({ body, params }, response) => {
    const { isChargeback, ...split } = refundSchema.parse(body);
    await createRefund(provider, {
      idempotencyKey: null,
      paymentIntentId: params.id,
      split,
      isChargeback,
    });
    await sendWebhook(url, { paymentIntentIds: [params.id] });
    response.json(await getPaymentLedger(provider, params.id));
  });

  router.post("/payments/:id/reverse-refund", async ({ params }, response) => {
    await reverseLastRefund(provider, params.id);
    await sendWebhook(url, { paymentIntentIds: [params.id] });
    response.json(await getPaymentLedger(provider, params.id));
  });

  for (const [action, status] of [
    ["verify", "verified"],
    ["restrict", "restricted"],
  ] as const) {
    router.post<{ id: string }>(`/payout-accounts/:id/${action}`, async ({ params }, response) => {
      await setPayoutAccountStatus(provider, params.id, status);
      await sendWebhook(url, { payoutAccountIds: [params.id] });
      response.json({ status });
    });
  }

  router.put("/payment-gateway", async ({ body }, response) => {
    const behaviour = { ...DEFAULT_BEHAVIOUR, ...behaviourSchema.parse(body) };
    await setProviderBehaviour(provider, behaviour);
    response.json(behaviour);
  });

  return router;
}
