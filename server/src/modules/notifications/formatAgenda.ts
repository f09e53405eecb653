import type { ReminderAgenda } from "@meumocho/contracts";

import type { Templates } from "./templates/types";

/** `8 March: Ana Souza (Sala 2, morning and evening); Bruno Reis (Sala 1, full day)`. */
export function formatAgenda(
  { date, visits, omittedVisitCount }: ReminderAgenda,
  templates: Templates,
): string {
  const parts = visits.map(({ dentistName, officeName, periods }) => {
    const periodNames = templates.listFormat.format(
      periods.map((period) => templates.periods[period]),
    );
    return `${dentistName ?? templates.deletedAccountName} (${officeName}, ${periodNames})`;
  });
  if (omittedVisitCount > 0) parts.push(templates.formatOmittedVisits(omittedVisitCount));
  return `${templates.dateFormat.format(new Date(date))}: ${parts.join("; ")}`;
}
