import type { Office, Schedule } from "@meumocho/contracts";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { queryKeys } from "@/api/queryKeys";
import { areWeekdaysEqual } from "@/helpers/calendar/weeklySchedule";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useApi } from "@/providers/ApiContext";

interface ScheduleForm {
  schedule: Schedule;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
  error: unknown;
  changeSchedule(changes: Partial<Schedule>): void;
  saveSchedule(): void;
}

export function useScheduleForm(officeId: string, savedSchedule: Schedule): ScheduleForm {
  const api = useApi();
  const queryClient = useQueryClient();
  // Only the edited fields, so that the others follow a refetch of a cached office.
  const [changes, setChanges] = useState<Partial<Schedule>>({});
  const schedule = { ...savedSchedule, ...changes };

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (body: Schedule) => api.replaceSchedule({ params: { id: officeId }, body }),
    onSuccess(newSchedule) {
      playSuccessHaptic();
      queryClient.setQueryData<Office>(
        queryKeys.offices.detail(officeId),
        (office) => office && { ...office, schedule: newSchedule },
      );
    },
    // Also after an error, because the write may have succeeded and its response been lost.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.offices.all }),
  });

  const isChanged =
    schedule.closedOnHolidays !== savedSchedule.closedOnHolidays ||
    !areWeekdaysEqual(schedule.weekdays, savedSchedule.weekdays);

  return {
    schedule,
    hasUnsavedChanges: isChanged && !isSuccess,
    isSaving: isPending,
    isSaved: isSuccess,
    error,
    changeSchedule: (newChanges) => setChanges({ ...changes, ...newChanges }),
    saveSchedule: () => mutate(schedule),
  };
}
