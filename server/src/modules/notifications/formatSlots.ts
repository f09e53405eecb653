import type { Slot } from "@meumocho/contracts";

import { groupBy } from "../../groupBy";
import type { Templates } from "./templates/types";

/** Keeps a push message short enough for a lock screen to show its amount or deadline. */
const MAX_NAMED_DATES = 6;

/** `8 and 15 March and 5 April`: each month is named once. */
function formatDates(dates: string[], { listFormat, dateFormat }: Templates): string {
  const months = [...groupBy(dates, (date) => date.slice(0, 7)).values()].map((monthDates) =>
    monthDates.map((date) =>
      date === monthDates.at(-1)
        ? dateFormat.format(new Date(date))
        : String(new Date(date).getUTCDate()),
    ),
  );
  return listFormat.format(months.map((days) => listFormat.format(days)));
}

/** `8 and 15 March, afternoon; 9 March, morning and evening`. `slots` is in chronological order. */
export function formatSlots(slots: Slot[], templates: Templates): string {
  const days = [...groupBy(slots, (slot) => slot.date)].map(([date, dateSlots]) => ({
    date,
    periods: templates.listFormat.format(dateSlots.map((slot) => templates.periods[slot.period])),
  }));
  const text = [...groupBy(days.slice(0, MAX_NAMED_DATES), (day) => day.periods)]
    .map(([periods, group]) => {
      const dates = group.map((day) => day.date);
      return `${formatDates(dates, templates)}, ${periods}`;
    })
    .join("; ");

  const omittedCount = days.length - MAX_NAMED_DATES;
  return omittedCount > 0 ? `${text}, ${templates.formatOmittedDates(omittedCount)}` : text;
}
