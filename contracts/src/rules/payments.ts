/** Why a provider refuses to create a payment. */
export const PAYMENT_REJECTION_REASONS = [
  "tax_id_required",
  "payer_rejected",
  "amount_out_of_range",
  "method_unavailable",
  "payout_account_unavailable",
  "other",
] as const;

export type PaymentRejectionReason = (typeof PAYMENT_REJECTION_REASONS)[number];

/** A provider refunds a Pix payment for this long. The operator settles a later refund. */
export const PIX_REFUND_WINDOW_DAYS = 90;
