import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { DehydratedState, QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from "@tanstack/react-query-persist-client";

import { migrateCache } from "./cacheMigration";
import { listItems, type PagedData } from "./pagedData";

/** A new value discards the saved cache. A change to a response belongs in `migrateCache` instead. */
const CACHE_VERSION = 1;
/** Android cannot read an AsyncStorage value over 2 MB, and an accented letter takes two bytes. */
const MAX_CACHE_LENGTH = 900_000;
const MAX_SAVED_PAGE_COUNT = 5;
/** Longer than the 180-day booking window. */
const MAX_QUERY_AGE_MS = 200 * 24 * 60 * 60 * 1000;

/** Spread into a query's options to keep its data across restarts, while the cache has room. */
export const PERSISTED_QUERY = { gcTime: Infinity, meta: { persistencePriority: 1 } };
/** `PERSISTED_QUERY` for data that must be readable offline: it is the last to be evicted. */
export const HIGH_PRIORITY_PERSISTED_QUERY = { gcTime: Infinity, meta: { persistencePriority: 2 } };

type SavedQuery = DehydratedState["queries"][number];

interface MeasuredQuery {
  query: SavedQuery;
  /** Of `query` as JSON. */
  length: number;
}

function measureQuery(query: SavedQuery): MeasuredQuery {
  return { query, length: JSON.stringify(query).length };
}

function getPriority(query: Pick<SavedQuery, "meta">): number {
  return Number(query.meta?.persistencePriority ?? 0);
}

/**
 * High-priority queries come first, shortest first, so that a long list is truncated instead of
 * evicting the others. The rest follow, latest first.
 */
function sortByRetention(queries: MeasuredQuery[]): MeasuredQuery[] {
  const filterByPriority = ({ meta }: typeof PERSISTED_QUERY): MeasuredQuery[] =>
    queries.filter(({ query }) => getPriority(query) === meta.persistencePriority);
  return [
    ...filterByPriority(HIGH_PRIORITY_PERSISTED_QUERY).sort(
      (first, second) => first.length - second.length,
    ),
    ...filterByPriority(PERSISTED_QUERY).sort(
      (first, second) => second.query.state.dataUpdatedAt - first.query.state.dataUpdatedAt,
    ),
  ];
}

function isPagedData(data: unknown): data is PagedData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

function truncatePages(data: unknown): unknown {
  if (!isPagedData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_SAVED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_SAVED_PAGE_COUNT),
  };
}

/** A query whose last refetch failed is saved with its data, and without the error. */
function toSavedQuery(query: SavedQuery): SavedQuery {
  const data = truncatePages(query.state.data);
  return {
    ...query,
    state: { ...query.state, data, status: "success", error: null, fetchFailureReason: null },
  };
}

/** Halves a list until it fits `maxLength`. It keeps the first items: the earliest bookings. */
function truncateToLength(
  { query, length }: MeasuredQuery,
  maxLength: number,
): MeasuredQuery | null {
  if (length <= maxLength) return { query, length };

  const { state } = query;
  const items = isPagedData(state.data) ? listItems(state.data) : [];
  if (items.length < 2) return null;

  const page = { items: items.slice(0, Math.floor(items.length / 2)), nextCursor: null };
  const data = { pages: [page], pageParams: [undefined] };
  return truncateToLength(measureQuery({ ...query, state: { ...state, data } }), maxLength);
}

function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .filter((query) => client.timestamp - query.state.dataUpdatedAt <= MAX_QUERY_AGE_MS)
    .map(toSavedQuery)
    .map(measureQuery);

  const queries: SavedQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const candidate of sortByRetention(candidates)) {
    const truncated = truncateToLength(candidate, remainingLength);
    if (truncated === null) continue;
    queries.push(truncated.query);
    remainingLength -= truncated.length;
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export interface QueryPersistence {
  /** Ignores a cache that is unreadable, or that was saved for another user. */
  restoreCache(userId: string): Promise<void>;
  /** Saves every change, at most once a second. Returns the unsubscribe function. */
  startSaving(userId: string): () => void;
  clearCache(): Promise<void>;
}

export function createQueryPersistence(queryClient: QueryClient): QueryPersistence {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "queryCache",
    serialize: serializeCache,
    deserialize: (text) => migrateCache(JSON.parse(text)),
  });

  return {
    restoreCache: (userId) =>
      persistQueryClientRestore({
        queryClient,
        persister,
        buster: `${CACHE_VERSION}:${userId}`,
        maxAge: MAX_QUERY_AGE_MS,
        hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
      }).catch(() => undefined),
    startSaving: (userId) =>
      persistQueryClientSubscribe({
        queryClient,
        persister,
        buster: `${CACHE_VERSION}:${userId}`,
        dehydrateOptions: {
          shouldDehydrateQuery: (query) => getPriority(query) > 0 && query.state.data !== undefined,
        },
      }),
    async clearCache() {
      queryClient.clear();
      await persister.removeClient();
    },
  };
}
