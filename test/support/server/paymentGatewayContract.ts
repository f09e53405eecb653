import { randomUUID } from "node:crypto";

import { isValidPixPayload } from "@brazilian-utils/brazilian-utils/is-valid-pix-payload";
import type { PaymentGateway, Split } from "@meumocho/server/modules/payments/paymentGateway";
import { describe, expect, it } from "vitest";

/** An adapter, with the controls of its provider's test environment. */
interface GatewaySandbox {
  gateway: PaymentGateway;
  verifyPayoutAccount(payoutAccountId: string): Promise<void>;
  /** Pays as the payer would, and returns the webhook that the provider sends. */
  succeedPayment(
    paymentIntentId: string,
  ): Promise<{ body: string; headers: Record<string, string> }>;
  refundFromDashboard(paymentIntentId: string, split: Split): Promise<unknown>;
}

const CUSTOMER = {
  fullName: "Ana Souza",
  email: "ana@example.com",
  phone: "+5511987654321",
  taxId: null,
};
const RETURN_URL = "https://api.example.com/return";
const SUBTOTAL_SPLIT = { ownerCents: 20_000, platformCents: 0 };

/** Declares the tests that every `PaymentGateway` adapter must pass. */
export function describePaymentGatewayContract(name: string, getSandbox: () => GatewaySandbox) {
  const getGateway = () => getSandbox().gateway;

  function createLink(payoutAccountId = null) {
    const owner = { id: randomUUID(), ...CUSTOMER };
    return getGateway().createOnboardingLink({ owner, payoutAccountId, returnUrl: RETURN_URL });
  }

  async function buildPaymentRequest(method = "pix") {
    const { payoutAccountId } = await createLink();
    await getSandbox().verifyPayoutAccount(payoutAccountId);
    return {
      idempotencyKey: randomUUID(),
      method,
      payoutAccountId,
      split: { ownerCents: 20_000, platformCents: 2_000 },
      payer: CUSTOMER,
      expiresAt: new Date(Date.now() + 30 * 60_000),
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

  describe(`PaymentGateway contract: ${name}`, () => {
    it("creates a pending payout account", async () => {
      const { payoutAccountId } = await createLink();

      expect(await getGateway().getPayoutAccount(payoutAccountId)).toEqual({ status: "pending" });
    });

    it("returns a new link for an existing payout account", async () => {
      const firstLink = await createLink();

      const secondLink = await createLink(firstLink.payoutAccountId);

      expect(secondLink.payoutAccountId).toBe(firstLink.payoutAccountId);
      expect(secondLink.url).not.toBe(firstLink.url);
    });

    it("reports a verified payout account", async () => {
      const { payoutAccountId } = await buildPaymentRequest();

      expect(await getGateway().getPayoutAccount(payoutAccountId)).toEqual({ status: "verified" });
    });

    it("returns a valid BR Code for Pix", async () => {
      const { pixCode } = await getGateway().createPayment(await buildPaymentRequest("pix"));

      expect(isValidPixPayload(pixCode)).toBe(true);
    });

    it("returns a checkout URL for a card", async () => {
      const { checkoutUrl } = await getGateway().createPayment(await buildPaymentRequest("card"));

      expect(checkoutUrl).toMatch(/^https:\/\//);
    });

    it("returns the same payment for a repeated idempotency key", async () => {
      const request = await buildPaymentRequest();
      const firstPayment = await getGateway().createPayment(request);

      expect(await getGateway().createPayment(request)).toEqual(firstPayment);
    });

    it("reports an unpaid payment as pending", async () => {
      const payment = await getGateway().getPayment(await createPendingPayment());

      expect(payment).toEqual({ status: "pending", paidAt: null, refunds: [] });
    });

    it("reports a paid payment as succeeded, with paidAt", async () => {
      const payment = await getGateway().getPayment(await createSucceededPayment());

      expect(payment).toEqual({ status: "succeeded", paidAt: expect.any(Date), refunds: [] });
    });

    it("answers cancelled to a repeated cancellation", async () => {
      const paymentIntentId = await createPendingPayment();
      await getGateway().cancelPayment(paymentIntentId);

      expect((await getGateway().cancelPayment(paymentIntentId)).status).toBe("cancelled");
    });

    it("answers succeeded to the cancellation of a paid payment", async () => {
      const payment = await getGateway().cancelPayment(await createSucceededPayment());

      expect(payment.status).toBe("succeeded");
    });

    it("lists a repeated refund once, with its key and its explicit split", async () => {
      const request = await buildRefundRequest();
      const { refundId } = await getGateway().createRefund(request);
      await getGateway().createRefund(request);

      const { refunds } = await getGateway().getPayment(request.paymentIntentId);

      expect(refunds).toMatchObject([
        { refundId, idempotencyKey: request.idempotencyKey, split: SUBTOTAL_SPLIT },
      ]);
    });

    it("resolves a refund above the payment as failed, with a code", async () => {
      const request = await buildRefundRequest({ ownerCents: 20_001, platformCents: 2_000 });

      expect(await getGateway().createRefund(request)).toMatchObject({
        status: "failed",
        failureCode: expect.any(String),
      });
    });

    it("lists a dashboard refund without a key, on a payment that is still succeeded", async () => {
      const paymentIntentId = await createSucceededPayment();
      const split = { ownerCents: 20_000, platformCents: 2_000 };

      await getSandbox().refundFromDashboard(paymentIntentId, split);

      expect(await getGateway().getPayment(paymentIntentId)).toMatchObject({
        status: "succeeded",
        refunds: [{ idempotencyKey: null, split }],
      });
    });

    it("reads the payment's id from its webhook", async () => {
      const paymentIntentId = await createPendingPayment();
      const { body, headers } = await getSandbox().succeedPayment(paymentIntentId);

      expect(getGateway().parseWebhook(Buffer.from(body), headers).paymentIntentIds).toEqual([
        paymentIntentId,
      ]);
    });

    it("throws on a webhook whose body was altered", async () => {
      const { body, headers } = await getSandbox().succeedPayment(await createPendingPayment());

      expect(() => getGateway().parseWebhook(Buffer.from(`${body} `), headers)).toThrow();
    });
  });
}
