import type { OfficeCalendar } from "@meumocho/contracts";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useState } from "react";

import { queryKeys } from "@/api/queryKeys";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { useApi } from "@/providers/ApiContext";

export type CalendarPosition = Pick<OfficeCalendar, "month" | "today">;

interface OfficeCalendarState {
  query: UseQueryResult<OfficeCalendar>;
  /** Undefined until a response has supplied `today` in the office's time zone. */
  position: CalendarPosition | undefined;
  selectMonth(month: string): void;
}

export function useOfficeCalendar(officeId: string): OfficeCalendarState {
  const api = useApi();
  const [selection, setSelection] = useState<CalendarPosition>();
  const isCurrentMonth = selection?.month === selection?.today.slice(0, 7);
  const month = isCurrentMonth ? undefined : selection?.month;

  const query = useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.offices.calendarMonth(officeId, month),
    queryFn: ({ signal }) =>
      api.getOfficeCalendar({ params: { id: officeId }, query: { month }, signal }),
    // A tab stays mounted, so this is what refetches when the owner returns to it.
    enabled: useIsFocused(),
  });
  const position = query.data ?? selection;

  return {
    query,
    position,
    selectMonth(newMonth) {
      // Another month may come from the saved cache, with the `today` on which it was read.
      const today = isCurrentMonth ? position?.today : selection?.today;
      if (today) setSelection({ month: newMonth, today });
    },
  };
}
