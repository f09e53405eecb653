import type { Earnings, EarningsRow } from "@meumocho/contracts";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";

import { queryKeys } from "@/api/queryKeys";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import type { PagedQuery } from "@/hooks/api/usePagedQuery";
import { useApi } from "@/providers/ApiContext";

type MonthPosition = Pick<Earnings, "month" | "currentMonth">;

interface MonthEarnings {
  query: PagedQuery<Earnings>;
  /** Undefined until a response has supplied the current month. */
  position: MonthPosition | undefined;
  summary: Earnings | undefined;
  rows: EarningsRow[] | undefined;
  selectMonth(month: string): void;
}

/** Without `officeId`, the earnings of every office. */
export function useEarnings(officeId: string | undefined): MonthEarnings {
  const api = useApi();
  const [selection, setSelection] = useState<MonthPosition>();
  const isCurrentMonth = selection?.month === selection?.currentMonth;
  const filter = { month: isCurrentMonth ? undefined : selection?.month, officeId };

  // Not usePagedQuery, which keeps only the items of each page.
  const query = useInfiniteQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.bookings.earnings(filter),
    queryFn: ({ pageParam, signal }) =>
      api.getEarnings({ query: { ...filter, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages,
  });
  const summary = query.data?.[0];
  // Another month may come from the saved cache, with the `currentMonth` in which it was read.
  const position = isCurrentMonth && summary ? summary : selection;

  return {
    query,
    position,
    summary,
    rows: query.data?.flatMap((page) => page.items),
    selectMonth(month) {
      if (position) setSelection({ month, currentMonth: position.currentMonth });
    },
  };
}
