import {
  applyScheduleChanges,
  toSchedule,
  toStoredSchedule,
  type Schedule,
  type ScheduleChanges,
} from "@meumocho/contracts";
import { useState } from "react";

import {
  areChangesApplied,
  mergeCellChanges,
  type CellChanges,
} from "@/helpers/calendar/weeklySchedule";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useUpdateOffice } from "@/hooks/editor/useOfficeMutations";

interface ScheduleForm {
  schedule: Schedule;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
  error: unknown;
  changeCells(changes: CellChanges): void;
  setClosedOnHolidays(closedOnHolidays: boolean): void;
  saveSchedule(): void;
}

function areChangesSaved(
  savedSchedule: Schedule,
  { periods = [], closedOnHolidays = savedSchedule.closedOnHolidays }: ScheduleChanges,
): boolean {
  return (
    closedOnHolidays === savedSchedule.closedOnHolidays &&
    areChangesApplied(savedSchedule.weekdays, periods)
  );
}

/** Holds and sends only the edited cells, so that the others keep another phone's edits. */
export function useScheduleForm(officeId: string, savedSchedule: Schedule): ScheduleForm {
  const { mutate, variables, isPending, isSuccess, isError, error } = useUpdateOffice(officeId);
  const [periods, setPeriods] = useState<CellChanges>([]);
  const [closedOnHolidays, setClosedOnHolidays] = useState<boolean>();
  const scheduleChanges = { periods, closedOnHolidays };

  // After a lost response, the refetched schedule has the changes that were sent.
  const isSaved =
    isSuccess || (isError && areChangesSaved(savedSchedule, variables.scheduleChanges ?? {}));

  return {
    schedule: toSchedule(applyScheduleChanges(toStoredSchedule(savedSchedule), scheduleChanges)),
    hasUnsavedChanges: !isSuccess && !areChangesSaved(savedSchedule, scheduleChanges),
    isSaving: isPending,
    isSaved,
    error,
    changeCells: (changes) => setPeriods(mergeCellChanges(periods, changes)),
    setClosedOnHolidays,
    saveSchedule: () => mutate({ scheduleChanges }, { onSuccess: () => playSuccessHaptic() }),
  };
}
