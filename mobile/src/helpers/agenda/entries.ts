import {
  BASE_PERIODS,
  getOfficeName,
  type AgendaOffice,
  type CalendarPeriod,
  type Period,
} from "@meumocho/contracts";

/** A requested or confirmed booking on one date. */
export interface AgendaEntry {
  bookingId: string;
  officeName: string;
  dentistName: string | null;
  isRequested: boolean;
  periods: Period[];
}

function listBookedSlots(
  offices: AgendaOffice[],
  date: string,
): (CalendarPeriod & { officeName: string })[] {
  return offices.flatMap((office) =>
    (office.days.find((day) => day.date === date)?.periods ?? [])
      .filter((slot) => slot.state === "booked")
      .map((slot) => ({ ...slot, officeName: getOfficeName(office) })),
  );
}

/** Ordered by first period, then as `offices` is. */
export function listEntries(offices: AgendaOffice[], date: string): AgendaEntry[] {
  const slots = listBookedSlots(offices, date);
  const orderedSlots = BASE_PERIODS.flatMap((period) =>
    slots.filter((slot) => slot.period === period),
  );

  const entries = new Map<string, AgendaEntry>();
  for (const { bookingId, officeName, dentistName, isRequested = false, period } of orderedSlots) {
    if (bookingId === null) continue;
    const periods = [...(entries.get(bookingId)?.periods ?? []), period];
    entries.set(bookingId, {
      bookingId,
      officeName,
      dentistName,
      isRequested,
      periods: periods.length === BASE_PERIODS.length ? ["full_day"] : periods,
    });
  }
  return [...entries.values()];
}
