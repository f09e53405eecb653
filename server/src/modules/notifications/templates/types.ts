import type { NotificationType } from "@meumocho/contracts";

export interface NotificationText {
  title: string;
  body: string;
}

/** Formatted for the recipient. E-mail and push use them too, so none is an address or a contact. */
export interface TemplateValues {
  /** The office's title. */
  office: string;
  /** The booking's date or date range, or the number of dates of a series. */
  dates: string;
  /** When the booked day starts. */
  start: string;
  responseDeadline: string;
  /** Null when the notification stands for several bookings, whose amounts can differ. */
  refund: string | null;
  /** What the owner keeps of a single booking. Null when that is nothing. */
  payout: string | null;
  /** True when another dentist took the slot before a late payment arrived. */
  isSlotTaken: boolean;
}

export interface Templates {
  dateFormat: Intl.DateTimeFormat;
  formatDateTime(date: string, time: string): string;
  formatDateRange(firstDate: string, lastDate: string): string;
  formatDateCount(dateCount: number): string;
  emailFooter: string;
  /** Only `refund_succeeded` and `cancelled_by_refund` may say that money was returned. */
  notifications: Record<NotificationType, (values: TemplateValues) => NotificationText>;
}
