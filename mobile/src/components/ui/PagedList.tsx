import { useScrollToTop } from "expo-router";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { FlatList, useWindowDimensions } from "react-native";

import { useIsOnline } from "@/hooks/api/useIsOnline";
import type { PagedQuery } from "@/hooks/api/usePagedQuery";
import { useRefreshControl } from "@/hooks/ui/useRefreshControl";
import { useScrollContentStyle } from "@/hooks/ui/useScrollContentStyle";

import { ErrorBanner, ErrorNotice } from "./ErrorNotice";
import { LIST_SPACING } from "./listSpacing";
import { QueryFallback } from "./QueryState";
import { SkeletonList } from "./Skeleton";

interface PagedListProps<Item> {
  query: PagedQuery<unknown>;
  /** `query.data`, or rows derived from it. */
  items: readonly Item[] | undefined;
  renderItem(item: Item): ReactElement;
  /** Names the list for screen readers. */
  label: string;
  emptyState: ReactElement;
  /** Scrolls with the items. */
  header?: ReactElement;
  itemSkeleton?: ReactNode;
  /** Extra padding after the last item, for a control that floats over the list. */
  bottomOffset?: number;
  /** Replaces `query.refetch` on a pull, for a `header` that shows other queries. */
  onRefresh?(): Promise<unknown>;
}

/** The body of a list screen, with every state of its query, pull to refresh and endless paging. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  label,
  emptyState,
  header,
  itemSkeleton,
  bottomOffset,
  onRefresh,
}: PagedListProps<Item>): ReactNode {
  const { data, dataUpdatedAt, error, isFetching, isRefetchError } = query;
  const { hasNextPage, fetchNextPage, isFetchNextPageError } = query;
  const isOnline = useIsOnline();
  const contentStyle = useScrollContentStyle(0, bottomOffset);
  const refreshControl = useRefreshControl(onRefresh ?? query.refetch);
  const { height: windowHeight } = useWindowDimensions();
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);

  // FlatList calls `onEndReached` once per content length. Storing the item count lets paging
  // resume after a refetch, and continue after a page that adds no row.
  const [itemCountAtEnd, setItemCountAtEnd] = useState(0);
  const itemCount = items?.length ?? 0;
  const needsNextPage = itemCountAtEnd === itemCount && hasNextPage && !isFetching && !error;

  useEffect(() => {
    if (needsNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [needsNextPage, fetchNextPage, dataUpdatedAt]);

  // FlatList can defer `onEndReached` to the first scroll event, which short content never causes.
  function handleContentSizeChange(_width: number, height: number): void {
    if (height <= windowHeight) setItemCountAtEnd(itemCount);
  }

  function renderFooter(): ReactElement | null {
    if (!hasNextPage || !isOnline || isRefetchError) return null;
    if (isFetchNextPageError && !isFetching) {
      return <ErrorNotice error={error} onRetry={fetchNextPage} />;
    }
    return <SkeletonList count={1} item={itemSkeleton} />;
  }

  return (
    <>
      {isRefetchError && isOnline && <ErrorBanner error={error} onRetry={query.refetch} />}
      <FlatList
        ref={listRef}
        {...LIST_SPACING}
        accessibilityLabel={label}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={header}
        ListEmptyComponent={
          data ? (
            emptyState
          ) : (
            <QueryFallback query={query} skeleton={<SkeletonList item={itemSkeleton} />} />
          )
        }
        ListFooterComponent={renderFooter()}
        onEndReached={() => setItemCountAtEnd(itemCount)}
        onContentSizeChange={handleContentSizeChange}
        refreshControl={refreshControl}
        contentContainerStyle={{ ...contentStyle, flexGrow: itemCount === 0 ? 1 : 0 }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
