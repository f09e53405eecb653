import { randomUUID } from "node:crypto";

import { HOLD_MINUTES } from "@meumocho/contracts";
import type { PaymentGateway, Split } from "@meumocho/server/modules/payments/paymentGateway";

/** An adapter, with the controls of its provider's test environment. */
export interface GatewaySandbox {
  gateway: PaymentGateway;
  verifyPayoutAccount(payoutAccountId: string): Promise<void>;
  /** For OAuth. Grants access at `linkUrl` as the owner would, and returns the redirect's URL. */
  grantAccess?(linkUrl: string): Promise<URL>;
  /** Pays as the payer would, and returns the provider's webhook. `search` is its URL's query. */
  succeedPayment(
    paymentIntentId: string,
  ): Promise<{ body: string; headers: Record<string, string>; search?: string }>;
  refundFromDashboard(paymentIntentId: string, split: Split): Promise<unknown>;
}

export const CUSTOMER = {
  fullName: "Ana Souza",
  email: "ana@example.com",
  phone: "+5511987654321",
  taxId: "52998224725",
};
const RETURN_URL = "https://api.example.com/return";
const WEBHOOK_URL = "https://api.example.com/webhooks/payments";
export const SUBTOTAL_SPLIT = { ownerCents: 20_000, platformCents: 0 };

/** The set-up steps of `paymentGatewayContract.ts`, bound to one sandbox. */
export function createGatewayDriver(
  getSandbox: () => GatewaySandbox,
  onboarding: "hosted" | "oauth",
) {
  const getGateway = () => getSandbox().gateway;

  function createLink({ payoutAccountId = null, state = randomUUID() } = {}) {
    const owner = { id: randomUUID(), ...CUSTOMER };
    return getGateway().createOnboardingLink({
      owner,
      payoutAccountId,
      returnUrl: RETURN_URL,
      state,
    });
  }

  function completeOnboarding(query) {
    return getGateway().completeOnboarding({ returnUrl: RETURN_URL, query });
  }

  async function createPayoutAccount() {
    const link = await createLink();
    if (onboarding === "hosted") return link;
    return completeOnboarding((await getSandbox().grantAccess(link.url)).searchParams);
  }

  async function parseWebhook({ body, headers, search = "" }) {
    return getGateway().parseWebhook(Buffer.from(body), headers, new URL(WEBHOOK_URL + search));
  }

  async function buildPaymentRequest(method = "pix") {
    const { payoutAccountId } = await createPayoutAccount();
    await getSandbox().verifyPayoutAccount(payoutAccountId);
    return {
      idempotencyKey: randomUUID(),
      method,
      payoutAccountId,
      split: { ownerCents: 20_000, platformCents: 2_000 },
      payer: CUSTOMER,
      expiresAt: new Date(Date.now() + HOLD_MINUTES[method] * 60_000),
      returnUrl: RETURN_URL,
    };
  }

  async function createPendingPayment() {
    return (await getGateway().createPayment(await buildPaymentRequest())).paymentIntentId;
  }

  async function createSucceededPayment() {
    const paymentIntentId = await createPendingPayment();
    await getSandbox().succeedPayment(paymentIntentId);
    return paymentIntentId;
  }

  async function buildRefundRequest(split = SUBTOTAL_SPLIT) {
    return { idempotencyKey: randomUUID(), paymentIntentId: await createSucceededPayment(), split };
  }

  return {
    buildPaymentRequest,
    buildRefundRequest,
    completeOnboarding,
    createLink,
    createPendingPayment,
    createSucceededPayment,
    getGateway,
    parseWebhook,
  };
}
