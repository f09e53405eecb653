import type {
  BookingEventType,
  BookingStatus,
  BookingStatusReason,
  NotificationType,
  ReminderType,
  Role,
} from "@meumocho/contracts";

export type RefundRule = "total" | "subtotal_until_deadline";

export interface Transition {
  from: BookingStatus;
  event: BookingEventType;
  to: BookingStatus;
  /** Absent leaves the reason unchanged. */
  statusReason?: BookingStatusReason;
  refund?: RefundRule;
  notify?: Partial<Record<Role, NotificationType>>;
  reminders?: ReminderType[];
}

/** Every allowed status transition. Only `applyTransition` changes a booking's status. */
const TRANSITIONS: Transition[] = [
  {
    from: "pending_payment",
    event: "payment_succeeded",
    to: "requested",
    notify: { advertiser: "booking_requested" },
    reminders: ["response_reminder"],
  },
  {
    from: "pending_payment",
    event: "hold_expired",
    to: "expired",
    statusReason: "hold_expired",
    notify: { dentist: "booking_expired" },
  },
  {
    from: "pending_payment",
    event: "payment_unavailable",
    to: "expired",
    statusReason: "payment_unavailable",
  },
  {
    from: "pending_payment",
    event: "dentist_cancelled",
    to: "cancelled",
    statusReason: "dentist_cancelled",
  },
  {
    from: "pending_payment",
    event: "operator_cancelled",
    to: "cancelled",
    statusReason: "operator_cancelled",
    notify: { dentist: "cancelled_by_operator" },
  },
  {
    from: "pending_payment",
    event: "owner_account_deleted",
    to: "cancelled",
    statusReason: "owner_account_deleted",
    notify: { dentist: "owner_account_deleted" },
  },

  {
    from: "expired",
    event: "late_payment_received",
    to: "expired",
    statusReason: "payment_after_expiry",
    refund: "total",
    notify: { dentist: "late_payment_received" },
  },
  {
    from: "expired",
    event: "late_payment_for_taken_slot",
    to: "expired",
    statusReason: "slot_unavailable",
    refund: "total",
    notify: { dentist: "late_payment_received" },
  },
  {
    from: "expired",
    event: "payment_confirmed_late",
    to: "expired",
    statusReason: "payment_confirmed_late",
    refund: "total",
    notify: { dentist: "payment_confirmed_late" },
  },
  {
    from: "cancelled",
    event: "late_payment_received",
    to: "cancelled",
    refund: "total",
    notify: { dentist: "late_payment_received" },
  },

  {
    from: "requested",
    event: "owner_accepted",
    to: "confirmed",
    notify: { dentist: "booking_confirmed" },
    reminders: ["booking_reminder", "review_reminder", "renewal_reminder"],
  },
  {
    from: "requested",
    event: "auto_accepted",
    to: "confirmed",
    notify: { dentist: "booking_confirmed", advertiser: "booking_auto_accepted" },
    reminders: ["booking_reminder", "review_reminder", "renewal_reminder"],
  },
  {
    from: "requested",
    event: "owner_declined",
    to: "declined",
    statusReason: "owner_declined",
    refund: "total",
    notify: { dentist: "booking_declined" },
  },
  {
    from: "requested",
    event: "owner_account_deleted",
    to: "declined",
    statusReason: "owner_account_deleted",
    refund: "total",
    notify: { dentist: "owner_account_deleted" },
  },
  {
    from: "requested",
    event: "response_timeout",
    to: "declined",
    statusReason: "response_timeout",
    refund: "total",
    notify: { dentist: "request_timed_out", advertiser: "request_missed" },
  },
  {
    from: "requested",
    event: "dentist_cancelled",
    to: "cancelled",
    statusReason: "dentist_cancelled",
    refund: "total",
    notify: { advertiser: "cancelled_by_dentist" },
  },
  {
    from: "requested",
    event: "operator_cancelled",
    to: "cancelled",
    statusReason: "operator_cancelled",
    refund: "total",
    notify: {
      dentist: "cancelled_by_operator",
      advertiser: "office_booking_cancelled_by_operator",
    },
  },
  {
    from: "requested",
    event: "external_refund",
    to: "cancelled",
    statusReason: "external_refund",
    notify: { dentist: "cancelled_by_refund", advertiser: "cancelled_by_refund" },
  },

  {
    from: "confirmed",
    event: "dentist_cancelled",
    to: "cancelled",
    statusReason: "dentist_cancelled",
    refund: "subtotal_until_deadline",
    notify: { advertiser: "cancelled_by_dentist" },
  },
  {
    from: "confirmed",
    event: "owner_cancelled",
    to: "cancelled",
    statusReason: "owner_cancelled",
    refund: "total",
    notify: { dentist: "cancelled_by_owner" },
  },
  {
    from: "confirmed",
    event: "operator_cancelled",
    to: "cancelled",
    statusReason: "operator_cancelled",
    refund: "total",
    notify: {
      dentist: "cancelled_by_operator",
      advertiser: "office_booking_cancelled_by_operator",
    },
  },
  {
    from: "confirmed",
    event: "operator_terminated",
    to: "cancelled",
    statusReason: "operator_terminated",
    refund: "subtotal_until_deadline",
    notify: { advertiser: "office_booking_cancelled_by_operator" },
  },
  {
    from: "confirmed",
    event: "external_refund",
    to: "cancelled",
    statusReason: "external_refund",
    notify: { dentist: "cancelled_by_refund", advertiser: "cancelled_by_refund" },
  },
  { from: "confirmed", event: "completed", to: "completed" },
];

export function findTransition(
  status: BookingStatus,
  event: BookingEventType,
): Transition | undefined {
  return TRANSITIONS.find((transition) => transition.from === status && transition.event === event);
}
