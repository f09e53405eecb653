import type { Page } from "@meumocho/contracts";
import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { listItems } from "@/api/pagedData";

type PagedQueryOptions<Item> = Omit<
  UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, string | undefined>,
  "initialPageParam" | "getNextPageParam" | "select"
>;

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** Reads a list endpoint. `queryFn` gets the cursor as `pageParam`, and `data` is the loaded items. */
export function usePagedQuery<Item>(options: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: listItems,
  });
}
