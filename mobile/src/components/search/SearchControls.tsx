import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useNearMe } from "@/hooks/search/useNearMe";
import type { OfficeSearch } from "@/hooks/search/useOfficeSearch";

import { FilterChips } from "./FilterChips";
import { FilterSheet } from "./FilterSheet";
import { NearMeChip } from "./NearMeChip";
import { SearchSummaryButton } from "./SearchSummaryButton";
import { SortChip } from "./SortChip";

/** The filter and sort controls. They are disabled offline, which keeps the cached results. */
export function SearchControls({ search }: { search: OfficeSearch }): ReactNode {
  const { filters, area, sort } = search;
  const nearMe = useNearMe();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View className="gap-1 border-b border-divider pb-1">
      <SearchSummaryButton
        criteria={search}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        <NearMeChip nearMe={nearMe} isDisabled={!isOnline} />
        <SortChip sort={sort} nearMe={nearMe} isDisabled={!isOnline} />
        <FilterChips filters={filters} area={area} isDisabled={!isOnline} />
      </ScrollView>
      <FilterSheet search={search} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}
