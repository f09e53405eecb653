import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useIsOnline } from "@/hooks/api/useIsOnline";
import type { SearchCriteria } from "@/hooks/search/useSearchCriteria";

import { FilterChips } from "./FilterChips";
import { FilterSheet } from "./FilterSheet";
import { NearMeChip } from "./NearMeChip";
import { SearchSummaryButton } from "./SearchSummaryButton";

/** Everything that changes the search. It is disabled offline, so the last results stay. */
export function SearchControls({ filters, area }: SearchCriteria): ReactNode {
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View className="gap-1 border-b border-divider pb-1">
      <SearchSummaryButton
        filters={filters}
        area={area}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        <NearMeChip isDisabled={!isOnline} />
        <FilterChips filters={filters} area={area} isDisabled={!isOnline} />
      </ScrollView>
      <FilterSheet filters={filters} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}
