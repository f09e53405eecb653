import { isValidPixPayload } from "@brazilian-utils/brazilian-utils/is-valid-pix-payload";
import { describe, expect, it } from "vitest";

import {
  createGatewayDriver,
  CUSTOMER,
  SUBTOTAL_SPLIT,
  type GatewaySandbox,
} from "./gatewayDriver";

/** Selects the cases in which providers differ. */
interface ProviderOptions {
  onboarding?: "hosted" | "oauth";
  requiresTaxId?: boolean;
}

/** Declares the tests that every `PaymentGateway` adapter must pass. */
export function describePaymentGatewayContract(
  name: string,
  getSandbox: () => GatewaySandbox,
  { onboarding = "hosted", requiresTaxId = false }: ProviderOptions = {},
) {
  const {
    buildPaymentRequest,
    buildRefundRequest,
    completeOnboarding,
    createLink,
    createPendingPayment,
    createSucceededPayment,
    getGateway,
    parseWebhook,
  } = createGatewayDriver(getSandbox, onboarding);

  describe(`PaymentGateway contract: ${name}`, () => {
    if (onboarding === "hosted") {
      it("creates a pending payout account", async () => {
        const { payoutAccountId } = await createLink();

        expect(await getGateway().getPayoutAccount(payoutAccountId)).toEqual({ status: "pending" });
      });

      it("returns a new link for an existing payout account", async () => {
        const { payoutAccountId, url } = await createLink();

        const secondLink = await createLink({ payoutAccountId });

        expect(secondLink.payoutAccountId).toBe(payoutAccountId);
        expect(secondLink.url).not.toBe(url);
      });
    } else {
      it("returns state to returnUrl", async () => {
        const { url } = await createLink({ state: "state-1" });

        const redirectUrl = await getSandbox().grantAccess(url);

        expect(redirectUrl.searchParams.get("state")).toBe("state-1");
      });

      it("resolves a return without a code as null", async () => {
        expect(await completeOnboarding(new URLSearchParams("error=access_denied"))).toBeNull();
      });
    }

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

    it(`${requiresTaxId ? "rejects" : "accepts"} a payer without a taxId`, async () => {
      const request = { ...(await buildPaymentRequest()), payer: { ...CUSTOMER, taxId: null } };

      const { rejectionReason } = await getGateway().createPayment(request);

      expect(rejectionReason).toBe(requiresTaxId ? "tax_id_required" : undefined);
    });

    it("resolves a payment of 0 cents as rejected with amount_out_of_range", async () => {
      const split = { ownerCents: 0, platformCents: 0 };

      const result = await getGateway().createPayment({ ...(await buildPaymentRequest()), split });

      expect(result).toEqual({ rejectionReason: "amount_out_of_range" });
    });

    it.each(["pix", "card"])(
      "creates and cancels a %s payment that expires in 1 minute",
      async (method) => {
        const expiresAt = new Date(Date.now() + 60_000);
        const request = { ...(await buildPaymentRequest(method)), expiresAt };
        const { paymentIntentId } = await getGateway().createPayment(request);

        expect((await getGateway().cancelPayment(paymentIntentId)).status).toBe("cancelled");
      },
    );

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

      const changes = await parseWebhook(await getSandbox().succeedPayment(paymentIntentId));

      expect(changes.paymentIntentIds).toEqual([paymentIntentId]);
    });

    it("refuses a webhook without the provider's headers and query", async () => {
      const { body } = await getSandbox().succeedPayment(await createPendingPayment());

      await expect(parseWebhook({ body, headers: {} })).rejects.toThrow();
    });

    it("refuses a webhook whose header values were altered", async () => {
      const webhook = await getSandbox().succeedPayment(await createPendingPayment());
      const headers = Object.fromEntries(
        Object.entries(webhook.headers).map(([key, value]) => [
          key,
          `${value.slice(0, -8)}00000000`,
        ]),
      );

      await expect(parseWebhook({ ...webhook, headers })).rejects.toThrow();
    });
  });
}
