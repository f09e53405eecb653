import type { IncomingHttpHeaders } from "node:http";

import type { PaymentMethod, PayoutAccountStatus } from "@meumocho/contracts";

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
  returnUrl: string;
}

export interface PaymentRequest {
  idempotencyKey: string;
  method: PaymentMethod;
  payoutAccountId: string;
  split: Split;
  payer: Customer;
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
  split: Split;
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
  createOnboardingLink(
    request: OnboardingRequest,
  ): Promise<{ payoutAccountId: string; url: string }>;
  getPayoutAccount(payoutAccountId: string): Promise<{ status: PayoutAccountStatus }>;
  createPayment(request: PaymentRequest): Promise<CreatedPayment>;
  getPayment(paymentIntentId: string): Promise<ProviderPayment>;
  /** Leaves a succeeded payment as it is, and returns it. */
  cancelPayment(paymentIntentId: string): Promise<ProviderPayment>;
  /** Resolves with status "failed" if the provider refuses; rejects only if the outcome is unknown. */
  createRefund(request: RefundRequest): Promise<ProviderRefund>;
  /** Throws if the signature is invalid. */
  parseWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): WebhookChanges;
}
