import { succeedPayment } from "../../fakes/paymentProvider/payments";
import { setPayoutAccountStatus } from "../../fakes/paymentProvider/payoutAccounts";
import { createRefund } from "../../fakes/paymentProvider/refunds";
import { createWebhook } from "../../fakes/paymentProvider/webhooks";
import { describePaymentGatewayContract } from "../../support/server/paymentGatewayContract";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

describePaymentGatewayContract("fake provider", () => ({
  gateway: server.dependencies.paymentGateway,
  verifyPayoutAccount: (id) => setPayoutAccountStatus(server.provider, id, "verified"),
  async succeedPayment(paymentIntentId) {
    await succeedPayment(server.provider, paymentIntentId);
    return createWebhook({ paymentIntentIds: [paymentIntentId] });
  },
  refundFromDashboard: (paymentIntentId, split) =>
    createRefund(server.provider, { idempotencyKey: null, paymentIntentId, split }),
}));
