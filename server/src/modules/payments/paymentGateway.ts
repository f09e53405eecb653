import type { IncomingHttpHeaders } from "node:http";

import type {
  PaymentMethod,
  PaymentRejectionReason,
  PayoutAccountStatus,
} from "@meumocho/contracts";

/** An amount, by the party that receives it (a payment) or returns it (a refund). */
export interface Split {
  ownerCents: number;
  platformCents: number;
}

export interface Customer {
  fullName: string;
  email: string;
  /** E.164. */
  phone: string;
  /** CPF or CNPJ. */
  taxId: string | null;
}

export interface OnboardingRequest {
  owner: Customer & { id: string };
  /** Null asks the provider to create the account. */
  payoutAccountId: string | null;
  /** The same for every owner, so it can be registered as an OAuth redirect URI. */
  returnUrl: string;
  /** For OAuth. The provider must return it to `returnUrl` as the query parameter `state`. */
  state: string;
}

export interface OnboardingLink {
  /** Null if it is known only after the return, as with OAuth: see `completeOnboarding`. */
  payoutAccountId: string | null;
  url: string;
}

export interface OnboardingReturn {
  /** As in `OnboardingRequest`. */
  returnUrl: string;
  /** The parameters that the provider added to `returnUrl`. The server has verified `state`. */
  query: URLSearchParams;
}

export interface PaymentRequest {
  idempotencyKey: string;
  method: PaymentMethod;
  payoutAccountId: string;
  split: Split;
  payer: Customer;
  /**
   * The end of the hold, at which the server calls `cancelPayment`. An adapter may extend it by a
   * fixed duration, to reach the provider's minimum.
   */
  expiresAt: Date;
  returnUrl: string;
}

export interface CreatedPayment {
  paymentIntentId: string;
  /** For Pix. */
  pixCode?: string;
  /** For a card. */
  checkoutUrl?: string;
}

/** The provider created nothing, and would refuse the same request again. */
export interface RejectedPayment {
  rejectionReason: PaymentRejectionReason;
}

export interface RefundRequest {
  idempotencyKey: string;
  paymentIntentId: string;
  split: Split;
}

export interface ProviderRefund {
  refundId: string;
  /**
   * The key that `createRefund` received, also after the provider has stopped deduplicating by it
   * (store it in the refund's metadata). Null for a dashboard refund or a chargeback.
   */
  idempotencyKey: string | null;
  /** Defaults to false. */
  isChargeback?: boolean;
  split: Split;
  /** "succeeded" becomes "failed" when the money comes back, as after a won chargeback. */
  status: "pending" | "succeeded" | "failed";
  failureCode: string | null;
  settledAt: Date | null;
}

export interface ProviderPayment {
  /** A declined card is still pending, and a refunded payment is still succeeded. */
  status: "pending" | "succeeded" | "cancelled";
  paidAt: Date | null;
  refunds: ProviderRefund[];
}

export interface WebhookChanges {
  paymentIntentIds: string[];
  payoutAccountIds: string[];
}

/** A method that rejects may or may not have taken effect. */
export interface PaymentGateway {
  /** Returns a new link on every call. */
  createOnboardingLink(request: OnboardingRequest): Promise<OnboardingLink>;
  /** For OAuth only. Resolves with null if the owner denied access or the code is invalid. */
  completeOnboarding?(request: OnboardingReturn): Promise<{ payoutAccountId: string } | null>;
  getPayoutAccount(payoutAccountId: string): Promise<{ status: PayoutAccountStatus }>;
  /** Resolves with `rejectionReason` if the provider refuses; rejects only if a retry can succeed. */
  createPayment(request: PaymentRequest): Promise<CreatedPayment | RejectedPayment>;
  getPayment(paymentIntentId: string): Promise<ProviderPayment>;
  /** Leaves a succeeded payment as it is, and returns it. */
  cancelPayment(paymentIntentId: string): Promise<ProviderPayment>;
  /** Resolves with status "failed" if the provider refuses; rejects only if the outcome is unknown. */
  createRefund(request: RefundRequest): Promise<ProviderRefund>;
  /** Throws or rejects if the signature is invalid. It may call the provider to resolve an id. */
  parseWebhook(
    rawBody: Buffer,
    headers: IncomingHttpHeaders,
    url: URL,
  ): WebhookChanges | Promise<WebhookChanges>;
}
