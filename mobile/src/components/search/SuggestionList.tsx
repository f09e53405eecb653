import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorNotice, Icon, Skeleton, SkeletonList, Text, Touchable } from "@/components/ui";

interface SuggestionListProps<Item> {
  query: UseQueryResult<unknown>;
  /** The items of `query.data`. */
  items: Item[] | undefined;
  getLabel(item: Item): string;
  onSelect(item: Item): void;
  emptyState: ReactNode;
}

/** The locations of a type-ahead, with every state of its query. */
export function SuggestionList<Item>({
  query,
  items,
  getLabel,
  onSelect,
  emptyState,
}: SuggestionListProps<Item>): ReactNode {
  const { t } = useTranslation("search");

  if (query.isPaused) return null;
  if (query.error) return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  if (!items) return <SkeletonList count={2} item={<Skeleton className="h-9" />} />;
  if (items.length === 0) return emptyState;

  return (
    <View
      role="list"
      aria-label={t("filters.suggestions")}
      className="rounded-control border border-divider bg-card"
    >
      {items.map((item) => (
        <Touchable
          key={getLabel(item)}
          onPress={() => onSelect(item)}
          className="flex-row items-center gap-2 px-3 py-2"
        >
          <Icon name="location" color="brand-text" />
          <Text className="flex-1">{getLabel(item)}</Text>
        </Touchable>
      ))}
    </View>
  );
}
