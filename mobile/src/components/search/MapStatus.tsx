import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Card, ErrorNotice, Notice, Text } from "@/components/ui";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import type { OfficeSearch } from "@/hooks/search/useOfficeSearch";
import type { MapBounds } from "@/services/types";
import { clearFilters, updateSearchArea } from "@/stores/searchStore";

interface MapStatusProps {
  search: OfficeSearch;
  movedBounds: MapBounds | null;
}

/** The map's overlay: "Search this area" if `movedBounds` is set, or else the query's status. */
export function MapStatus({ search, movedBounds }: MapStatusProps): ReactNode {
  const { t } = useTranslation(["search", "common"]);
  const isOnline = useIsOnline();
  const { query, offices, hasFilters } = search;

  if (!isOnline) return null;
  if (movedBounds) {
    return (
      <MapButton
        icon="search"
        label={t("map.searchArea")}
        onPress={() => updateSearchArea({ bounds: movedBounds })}
      />
    );
  }
  if (query.isLoading || query.isFetchingNextPage) {
    return <MapCaption text={t("map.searching")} isBusy />;
  }
  if (query.error) {
    return (
      <Card className="w-full p-0">
        <ErrorNotice
          error={query.error}
          onRetry={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
        />
      </Card>
    );
  }
  if (offices.length === 0) {
    const action = hasFilters ? { label: t("filters.clear"), onPress: clearFilters } : undefined;
    return (
      <Card className="w-full p-0">
        <Notice icon="search" message={t("empty.title")} action={action} />
      </Card>
    );
  }
  if (query.hasNextPage) {
    return <MapButton icon="add" label={t("map.loadMore")} onPress={query.fetchNextPage} />;
  }
  return <MapCaption text={t("map.approximate")} />;
}

function MapButton(props: ComponentProps<typeof Button>): ReactNode {
  return (
    <Button variant="outline" size="compact" className="rounded-full bg-card px-4" {...props} />
  );
}

function MapCaption({ text, isBusy }: { text: string; isBusy?: boolean }): ReactNode {
  return (
    <View aria-busy={isBusy} className="rounded-full border border-divider bg-card px-3 py-1.5">
      <Text variant="caption" color="muted">
        {text}
      </Text>
    </View>
  );
}
