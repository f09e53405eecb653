const REMINDER_TYPES = ["response_reminder", "booking_reminder", "review_reminder"] as const;

export const NOTIFICATION_TYPES = [
  // To the owner.
  "booking_requested",
  "request_missed",
  "cancelled_by_dentist",
  // To the dentist.
  "booking_confirmed",
  "booking_declined",
  "request_timed_out",
  "cancelled_by_owner",
  "booking_expired",
  "late_payment_received",
  "refund_succeeded",
  "refund_needs_attention",
  // To both.
  "cancelled_by_refund",
  ...REMINDER_TYPES,
] as const;

export type ReminderType = (typeof REMINDER_TYPES)[number];
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];
