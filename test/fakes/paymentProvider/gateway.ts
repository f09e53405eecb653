import type { PaymentGateway } from "@meumocho/server/modules/payments/paymentGateway";

import { cancelPayment, createPayment, getPayment } from "./payments";
import { completeOnboarding, createOnboardingLink, getPayoutAccount } from "./payoutAccounts";
import { createRefund } from "./refunds";
import { getProviderBehaviour, type FakeProvider } from "./state";
import { parseWebhook } from "./webhooks";

export function createFakePaymentGateway(provider: FakeProvider): PaymentGateway {
  function applyFaults<Input, Result>(
    operation: (provider: FakeProvider, input: Input) => Promise<Result>,
  ): (input: Input) => Promise<Result> {
    return async (input) => {
      const behaviour = await getProviderBehaviour(provider);
      if (!behaviour.isAvailable) throw new Error(`${operation.name} failed: isAvailable is false`);
      const result = await operation(provider, input);
      if (behaviour.losesResponses) {
        throw new Error(`${operation.name} failed: losesResponses is true`);
      }
      return result;
    };
  }

  return {
    createOnboardingLink: applyFaults(createOnboardingLink),
    completeOnboarding: applyFaults(completeOnboarding),
    getPayoutAccount: applyFaults(getPayoutAccount),
    createPayment: applyFaults(createPayment),
    getPayment: applyFaults(getPayment),
    cancelPayment: applyFaults(cancelPayment),
    createRefund: applyFaults(createRefund),
    parseWebhook: (rawBody, headers, url) => parseWebhook(provider, rawBody, headers, url),
  };
}
