import { formatMoney, type Language } from "@meumocho/contracts";

import type { Email } from "../../adapters/mailer";
import { toLocalDate, toLocalTime } from "../../time/timeZones";
import type { NotificationRow } from "./notificationQueries";
import { englishTemplates } from "./templates/en";
import { portugueseTemplates } from "./templates/ptBr";
import type { NotificationText, Templates } from "./templates/types";

const TEMPLATES: Record<Language, Templates> = {
  en: englishTemplates,
  "pt-BR": portugueseTemplates,
};

function formatDate({ language, timeZone }: NotificationRow, instant: Date): string {
  return TEMPLATES[language].dateFormat.format(new Date(toLocalDate(instant, timeZone)));
}

function formatDateTime(row: NotificationRow, instant: Date): string {
  const time = toLocalTime(instant, row.timeZone);
  return TEMPLATES[row.language].formatDateTime(formatDate(row, instant), time);
}

function formatBookingDates(row: NotificationRow): string {
  const templates = TEMPLATES[row.language];
  if (row.bookingCount > 1) return templates.formatDateCount(row.bookingCount);

  const firstDate = formatDate(row, row.startsAt);
  const lastDate = formatDate(row, row.endsAt);
  return firstDate === lastDate ? firstDate : templates.formatDateRange(firstDate, lastDate);
}

/** The row has the amounts of one booking, which would be wrong for several. */
function formatBookingAmount(row: NotificationRow, cents: number | null): string | null {
  return row.bookingCount === 1 && cents ? formatMoney(cents, row.language) : null;
}

/** The one wording of a notification, for the inbox, push and e-mail. */
export function renderNotification(row: NotificationRow): NotificationText {
  return TEMPLATES[row.language].notifications[row.type]({
    office: row.officeTitle,
    dates: formatBookingDates(row),
    start: formatDateTime(row, row.slotStartsAt ?? row.startsAt),
    responseDeadline: row.responseDeadlineAt ? formatDateTime(row, row.responseDeadlineAt) : "",
    refund: formatBookingAmount(row, row.refundCents),
    payout: formatBookingAmount(row, row.subtotalCents - row.ownerRefundCents),
    isSlotTaken: row.statusReason === "slot_unavailable",
  });
}

export function renderNotificationEmail(row: NotificationRow): Omit<Email, "to"> {
  const { title, body } = renderNotification(row);
  return {
    // Without the office's title: mail clients would decode an RFC 2047 encoded word in it.
    subject: `${title} (${formatBookingDates(row)})`,
    text: `${body}\n\n${TEMPLATES[row.language].emailFooter}\n`,
  };
}
