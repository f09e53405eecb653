import type { BasePeriod } from "@meumocho/contracts";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import type { Api } from "@/api/apiFunctions";
import type { OpeningAction } from "@/helpers/calendar/blockPlan";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useApi } from "@/providers/ApiContext";

import { refetchCalendars } from "./useChangeBlocks";

export interface OpeningChange {
  officeId: string;
  date: string;
  action: OpeningAction;
  periods: readonly BasePeriod[];
}

async function changeOpening(api: Api, change: OpeningChange): Promise<void> {
  const { date } = change;
  const params = { id: change.officeId };
  // The cached calendar could lack a period that another phone has opened.
  const { days } = await api.getOfficeCalendar({ params, query: { month: date.slice(0, 7) } });
  const periods = (days.find((day) => day.date === date)?.periods ?? [])
    .filter((slot) =>
      change.periods.includes(slot.period) ? change.action === "open" : slot.hasOpening,
    )
    .map((slot) => slot.period);
  await api.replaceOpenings({ params, body: { days: [{ date, periods }] } });
}

export function useChangeOpening(): UseMutationResult<void, Error, OpeningChange> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    scope: { id: "openings" },
    mutationFn: (change) => changeOpening(api, change),
    onSuccess: () => playSuccessHaptic(),
    onSettled: () => refetchCalendars(queryClient),
  });
}
