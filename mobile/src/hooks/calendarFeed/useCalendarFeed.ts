import type { CalendarFeedLink, CalendarFeedStatus } from "@meumocho/contracts";
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/providers/ApiContext";

export interface CalendarFeed {
  query: UseQueryResult<CalendarFeedStatus>;
  /** Null unless this hook created the current link. It is a secret, so it is never persisted. */
  url: string | null;
  createLink: UseMutationResult<CalendarFeedLink, Error, void>;
  revokeLink: UseMutationResult<void, Error, void>;
}

export function useCalendarFeed(): CalendarFeed {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: queryKeys.calendarFeed,
    queryFn: ({ signal }) => api.getCalendarFeedStatus({ signal }),
  });

  async function storeStatus({ createdAt }: CalendarFeedStatus): Promise<void> {
    await queryClient.cancelQueries({ queryKey: queryKeys.calendarFeed });
    queryClient.setQueryData(queryKeys.calendarFeed, { createdAt });
  }

  const createLink = useMutation({
    mutationFn: () => api.createCalendarFeed(),
    onSuccess: storeStatus,
  });
  const revokeLink = useMutation({
    mutationFn: () => api.deleteCalendarFeed(),
    onSuccess: () => storeStatus({ createdAt: null }),
  });

  const link = createLink.data;
  const url = link && link.createdAt === query.data?.createdAt ? link.url : null;
  return { query, url, createLink, revokeLink };
}
