import { formatMoney, PERIOD_HOURS, type Language } from "@meumocho/contracts";

import type { Email } from "../../adapters/mailer";
import { toLocalDate, toLocalTime } from "../../time/timeZones";
import { formatAgenda } from "./formatAgenda";
import { formatSlots } from "./formatSlots";
import type { NotificationRow } from "./notificationQueries";
import { englishTemplates } from "./templates/en";
import { portugueseTemplates } from "./templates/ptBr";
import type { NotificationText, Templates } from "./templates/types";

const TEMPLATES: Record<Language, Templates> = {
  en: englishTemplates,
  "pt-BR": portugueseTemplates,
};

/** Uses the phone's time zone, as Booking detail does. Without one, it names the zone that it uses. */
function formatDeadline(row: NotificationRow): string {
  const timeZone = row.deviceTimeZone ?? row.officeTimeZone;
  if (!row.deadlineAt || !timeZone) return "";

  const { dateFormat, formatDateTime, officeTimeLabel } = TEMPLATES[row.language];
  const date = dateFormat.format(new Date(toLocalDate(row.deadlineAt, timeZone)));
  const text = formatDateTime(date, toLocalTime(row.deadlineAt, timeZone));
  return row.deviceTimeZone ? text : `${text} (${officeTimeLabel})`;
}

/** The inbox, push messages and e-mails all use this text. */
export function renderNotification(row: NotificationRow): NotificationText {
  const templates = TEMPLATES[row.language];
  const [firstSlot] = row.slots;
  return templates.notifications[row.type]({
    office: row.officeTitle ?? "",
    dates: formatSlots(row.slots, templates),
    newDates: formatSlots(row.newSlots ?? [], templates),
    agenda: row.agenda ? formatAgenda(row.agenda, templates) : "",
    startTime: firstSlot ? PERIOD_HOURS[firstSlot.period].start : "",
    deadline: formatDeadline(row),
    amount: row.amountCents ? formatMoney(row.amountCents, row.language) : null,
    statusReason: row.statusReason,
  });
}

export function renderNotificationEmail(row: NotificationRow): Omit<Email, "to"> {
  const templates = TEMPLATES[row.language];
  const { title, body } = renderNotification(row);
  const slots = row.newSlots ?? row.slots;
  return {
    // Without `officeTitle`: mail clients would decode an RFC 2047 encoded word in it.
    subject: slots.length > 0 ? `${title} (${formatSlots(slots, templates)})` : title,
    text: `${body}\n\n${templates.emailFooter}\n`,
  };
}

/** Has none of the stored values, because an unconfirmed address can belong to someone else. */
export function renderUnconfirmedAddressEmail(row: NotificationRow): Omit<Email, "to"> {
  const { title } = renderNotification(row);
  return {
    subject: title,
    text: `${title}.\n\n${TEMPLATES[row.language].unconfirmedAddressText}\n`,
  };
}
