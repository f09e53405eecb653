import type { OwnOffice } from "@meumocho/contracts";
import { useEffect } from "react";

import type { PagedQuery } from "@/hooks/api/usePagedQuery";
import { useOwnOffices } from "@/hooks/editor/useOwnOffices";

/** `useOwnOffices`, which goes on to load every page so that a picker can search all of them. */
export function useAllOwnOffices(): PagedQuery<OwnOffice> {
  const query = useOwnOffices();
  const { hasNextPage, isFetching, isError, fetchNextPage, dataUpdatedAt } = query;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, isFetching, isError, fetchNextPage, dataUpdatedAt]);

  return query;
}
