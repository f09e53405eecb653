import type { BookingStatusReason, NotificationType, Period } from "@meumocho/contracts";

export interface NotificationText {
  title: string;
  body: string;
}

/** Formatted for the recipient. E-mail and push use them too, so none is an address or a contact. */
export interface TemplateValues {
  /** The office's title. */
  office: string;
  /** The dates with their periods. */
  dates: string;
  /** The dates that a reschedule asks for in place of `dates`. */
  newDates: string;
  /** A date, with its dentists and their offices and periods. */
  agenda: string;
  /** The start of the first period, in the office's time zone. */
  startTime: string;
  deadline: string;
  /** Null when `amountCents` is 0 or absent. */
  amount: string | null;
  statusReason: BookingStatusReason | null;
}

export interface Templates {
  dateFormat: Intl.DateTimeFormat;
  listFormat: Intl.ListFormat;
  periods: Record<Period, string>;
  formatDateTime(date: string, time: string): string;
  formatOmittedDates(dateCount: number): string;
  formatOmittedVisits(visitCount: number): string;
  deletedAccountName: string;
  officeTimeLabel: string;
  emailFooter: string;
  /** Replaces the body and the footer in an e-mail to an unconfirmed address. */
  unconfirmedAddressText: string;
  /** Only a type that follows a succeeded refund may say that money was returned. */
  notifications: Record<NotificationType, (values: TemplateValues) => NotificationText>;
}
