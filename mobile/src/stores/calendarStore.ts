import { createAccountStore } from "@/storage/persistedStore";

const useCalendarStore = createAccountStore<{ officeId?: string }>("calendar", {});

/** The office that the owner last chose in the Calendar tab. */
export function useCalendarOfficeId(): string | undefined {
  return useCalendarStore((state) => state.officeId);
}

export function setCalendarOfficeId(officeId: string | undefined): void {
  useCalendarStore.setState({ officeId });
}
