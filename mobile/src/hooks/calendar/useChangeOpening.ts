import type { BasePeriod } from "@meumocho/contracts";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { CALENDAR_MUTATION_SCOPE, refetchCalendars, storeChangedDays } from "@/api/calendarCache";
import type { OpeningAction } from "@/helpers/calendar/slotActions";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useApi } from "@/providers/ApiContext";

interface OpeningChange {
  officeId: string;
  date: string;
  action: OpeningAction;
  periods: BasePeriod[];
}

export function useChangeOpening(): UseMutationResult<void, Error, OpeningChange> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    scope: CALENDAR_MUTATION_SCOPE,
    async mutationFn({ officeId, date, action, periods }) {
      const { days } = await api.changeOpening({
        params: { id: officeId },
        body: { date, periods, isOpen: action === "open" },
      });
      storeChangedDays(queryClient, officeId, days);
    },
    onSuccess: () => playSuccessHaptic(),
    onError: () => refetchCalendars(queryClient),
  });
}
