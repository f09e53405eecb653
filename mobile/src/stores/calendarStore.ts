import { createAccountStore, createMemoryStore } from "@/storage/persistedStore";

export const CALENDAR_MODES = ["day", "week", "month"] as const;

type CalendarMode = (typeof CALENDAR_MODES)[number];

const useCalendarStore = createAccountStore<{ mode: CalendarMode; officeId?: string }>("calendar", {
  mode: "month",
});
const useAgendaDateStore = createMemoryStore<{ date?: string }>({});

/** The office that the owner last chose in the month view. */
export function useCalendarOfficeId(): string | undefined {
  return useCalendarStore((state) => state.officeId);
}

export function setCalendarOfficeId(officeId: string | undefined): void {
  useCalendarStore.setState({ officeId });
}

export function useCalendarMode(): CalendarMode {
  return useCalendarStore((state) => state.mode);
}

export function setCalendarMode(mode: CalendarMode): void {
  useCalendarStore.setState({ mode });
}

/** The date of the day and week views. Undefined follows today. */
export function useAgendaDate(): string | undefined {
  return useAgendaDateStore((state) => state.date);
}

export function setAgendaDate(date: string | undefined): void {
  useAgendaDateStore.setState({ date });
}
