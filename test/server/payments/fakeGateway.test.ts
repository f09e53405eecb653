import path from "node:path";

import { beforeEach, describe } from "vitest";

import { getFakePayment, succeedPayment } from "../../fakes/paymentProvider/payments";
import {
  setPayoutAccountStatus,
  submitOnboarding,
} from "../../fakes/paymentProvider/payoutAccounts";
import { createRefund } from "../../fakes/paymentProvider/refunds";
import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import { createChargeWebhook, createWebhook } from "../../fakes/paymentProvider/webhooks";
import { describePaymentGatewayContract } from "../../support/server/paymentGatewayContract";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

function getSandbox() {
  return {
    gateway: server.dependencies.paymentGateway,
    verifyPayoutAccount: (id) => setPayoutAccountStatus(server.provider, id, "verified"),
    async succeedPayment(paymentIntentId) {
      await succeedPayment(server.provider, paymentIntentId);
      return createWebhook({ paymentIntentIds: [paymentIntentId] });
    },
    refundFromDashboard: (paymentIntentId, split) =>
      createRefund(server.provider, { idempotencyKey: null, paymentIntentId, split }),
  };
}

function getOAuthSandbox() {
  return {
    ...getSandbox(),
    async grantAccess(linkUrl) {
      const result = await submitOnboarding(server.provider, path.basename(linkUrl), "pending");
      return result.redirectUrl;
    },
    async succeedPayment(paymentIntentId) {
      await succeedPayment(server.provider, paymentIntentId);
      return createChargeWebhook((await getFakePayment(server.provider, paymentIntentId)).chargeId);
    },
  };
}

describePaymentGatewayContract("fake provider", getSandbox);

describe("with OAuth, a required taxId and webhooks that name a charge", () => {
  const options = { onboarding: "oauth", requiresTaxId: true };
  beforeEach(() => setProviderBehaviour(server.provider, options));

  describePaymentGatewayContract("fake provider", getOAuthSandbox, options);
});
