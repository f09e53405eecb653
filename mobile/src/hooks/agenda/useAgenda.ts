import { addDays, type AgendaOffice, type Page } from "@meumocho/contracts";
import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useCallback, useEffect, useRef } from "react";

import type { Api } from "@/api/apiFunctions";
import { queryKeys } from "@/api/queryKeys";
import { HIGH_PRIORITY_PERSISTED_QUERY, PERSISTED_QUERY } from "@/api/queryPersistence";
import {
  buildLoadingOffices,
  getAgendaRange,
  isDateInRange,
  selectRange,
} from "@/helpers/agenda/ranges";
import type { DateRange } from "@/helpers/search/dateRange";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useToday } from "@/hooks/api/useToday";
import { useApi } from "@/providers/ApiContext";

type AgendaOptions = UseQueryOptions<Page<AgendaOffice>>;

/**
 * The query that covers `range`. Persisted queries have no date in their key, so each response
 * replaces the previous one, which is still readable offline after `today` changes.
 */
function getQueryOptions(api: Api, range: DateRange, today: string): AgendaOptions {
  function createOptions(name: string, query: DateRange, storageKey?: string): AgendaOptions {
    return {
      queryKey: queryKeys.offices.agenda(name),
      queryFn: ({ signal }) => api.getAgenda({ query, signal, storageKey }),
    };
  }

  // Three dates, so that the cached response still covers tomorrow after midnight.
  const nextDays = { date: today, endDate: addDays(today, 2) };
  if (isDateInRange(range.date, nextDays) && isDateInRange(range.endDate, nextDays)) {
    return { ...HIGH_PRIORITY_PERSISTED_QUERY, ...createOptions("nextDays", nextDays, "agenda") };
  }
  const week = getAgendaRange("week", range.date);
  return isDateInRange(today, week)
    ? { ...PERSISTED_QUERY, ...createOptions("currentWeek", week) }
    : createOptions(week.date, week);
}

/** `range` lies within one week, or within the next three days. Refetches on focus. */
export function useAgenda(range: DateRange): UseQueryResult<AgendaOffice[] | undefined> {
  const { date, endDate } = range;
  const isOnline = useIsOnline();
  return useQuery({
    ...getQueryOptions(useApi(), range, useToday()),
    enabled: useIsFocused(),
    // The list stays mounted while another range loads, so it keeps its scroll position.
    placeholderData: (previousPage) =>
      previousPage && isOnline
        ? { ...previousPage, items: buildLoadingOffices(previousPage.items, { date, endDate }) }
        : undefined,
    select: useCallback(
      (page: Page<AgendaOffice>) => selectRange(page.items, { date, endDate }),
      [date, endDate],
    ),
  });
}

/** Keeps today and tomorrow cached, whichever tab is open, and refetches when the date changes. */
export function useAgendaPrefetch(): void {
  const queryClient = useQueryClient();
  const today = useToday();
  const previousTodayRef = useRef(today);
  useQuery({
    ...getQueryOptions(useApi(), getAgendaRange("day", today), today),
    notifyOnChangeProps: [],
  });

  useEffect(() => {
    if (today === previousTodayRef.current) return;
    previousTodayRef.current = today;
    // A request in flight has the date range of the previous `today`.
    const filters = { queryKey: queryKeys.offices.agendas };
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  }, [queryClient, today]);
}
