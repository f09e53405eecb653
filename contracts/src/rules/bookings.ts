export const PAYMENT_METHODS = ["pix", "card"] as const;

export const BOOKING_STATUSES = [
  "pending_payment",
  "requested",
  "confirmed",
  "declined",
  "cancelled",
  "completed",
  "expired",
] as const;

export const BOOKING_STATUS_REASONS = [
  "hold_expired",
  "payment_unavailable",
  "slot_unavailable",
  "payment_after_expiry",
  "payment_confirmed_late",
  "owner_declined",
  "response_timeout",
  "dentist_cancelled",
  "owner_cancelled",
  "owner_account_deleted",
  "operator_cancelled",
  "operator_terminated",
  "external_refund",
] as const;

/** The entries of a booking's timeline. */
export const BOOKING_EVENT_TYPES = [
  "created",
  "payment_succeeded",
  "payment_unavailable",
  "late_payment_received",
  "late_payment_for_taken_slot",
  "payment_confirmed_late",
  "hold_expired",
  "owner_accepted",
  "auto_accepted",
  "owner_declined",
  "response_timeout",
  "dentist_cancelled",
  "owner_cancelled",
  "owner_account_deleted",
  "operator_cancelled",
  "operator_terminated",
  "external_refund",
  "completed",
  "reschedule_requested",
  "reschedule_accepted",
  "reschedule_auto_accepted",
  "reschedule_declined",
  "reschedule_withdrawn",
  "reschedule_timed_out",
  "owner_refunded",
  "operator_refunded",
  "refund_succeeded",
  "refund_failed",
  "refund_settled_manually",
  "refund_on_hold",
  "refund_assigned",
  "refund_reversed",
  "chargeback_received",
  "chargeback_reversed",
] as const;

export const REFUND_STATUSES = ["pending", "succeeded", "manual_action_required"] as const;

/** "on_hold" is owed, and waits until the operator has assigned another refund of the payment. */
export const REFUND_ITEM_STATUSES = [...REFUND_STATUSES, "on_hold", "reversed"] as const;

/** "unknown" is a refund that the server sent and has no record of, as after a restore. */
export const EXTERNAL_REFUND_CAUSES = ["dashboard", "chargeback", "unknown"] as const;
export const REFUND_CAUSES = [
  "booking_rules",
  "owner",
  "operator",
  ...EXTERNAL_REFUND_CAUSES,
] as const;

/** The state of the owner's share. */
export const PAYOUT_STATUSES = [
  "paid",
  "reversal_pending",
  "partially_reversed",
  "reversed",
] as const;

export const BOOKING_REPORT_REASONS = [
  "no_access",
  "broken_equipment",
  "not_as_listed",
  "no_show",
  "damage",
  "other",
] as const;

export type BookingReportReason = (typeof BOOKING_REPORT_REASONS)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type BookingStatus = (typeof BOOKING_STATUSES)[number];
export type BookingStatusReason = (typeof BOOKING_STATUS_REASONS)[number];
export type BookingEventType = (typeof BOOKING_EVENT_TYPES)[number];
export type RefundStatus = (typeof REFUND_STATUSES)[number];
export type RefundItemStatus = (typeof REFUND_ITEM_STATUSES)[number];
export type RefundCause = (typeof REFUND_CAUSES)[number];
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

/** A booking in one of these holds its slots and can still change status. */
export const ACTIVE_BOOKING_STATUSES: readonly BookingStatus[] = [
  "pending_payment",
  "requested",
  "confirmed",
];

export const HOLD_MINUTES: Record<PaymentMethod, number> = { pix: 30, card: 10 };
export const RESPONSE_WINDOW_HOURS = 24;
/** A dentist's cancellation more than this long before `startsAt` refunds the subtotal. */
export const REFUND_NOTICE_HOURS = 48;
export const REVIEW_WINDOW_DAYS = 30;
export const REPORT_WINDOW_DAYS = 7;
/** Per booking: one for each of the slots that a checkout can have. */
export const MAX_OWNER_REFUNDS = 30;
export const MAX_UNPAID_CHECKOUTS = 3;
/** Per booking. Each request holds slots and notifies the owner. */
export const MAX_RESCHEDULE_REQUESTS = 20;

/** Returns `endsAt` plus `REVIEW_WINDOW_DAYS`. A review at or after it is refused. */
export function getReviewDeadline(endsAt: Date): Date {
  return new Date(endsAt.getTime() + REVIEW_WINDOW_DAYS * 24 * 60 * 60 * 1000);
}
