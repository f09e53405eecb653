import { router, useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, CompactTextScope, IconButton, Screen, TabHeader } from "@/components/ui";
import { useOfficeSearch } from "@/hooks/search/useOfficeSearch";
import { useHardwareBack } from "@/hooks/ui/useHardwareBack";

import { ResultsList } from "./ResultsList";
import { ResultsMap } from "./ResultsMap";
import { SearchControls } from "./SearchControls";
import { UnknownCity } from "./UnknownCity";

/** The height of the floating map toggle, with its margins. */
const TOGGLE_CLEARANCE = 68;

export function SearchScreen(): ReactNode {
  const { t } = useTranslation(["search", "common"]);
  const search = useOfficeSearch();
  const { query, offices, filters, unknownCity } = search;
  const isFocused = useIsFocused();
  const [isMapShown, setIsMapShown] = useState(false);
  const Results = isMapShown ? ResultsMap : ResultsList;
  // On a small phone the toggle would cover the button of an empty or failed list.
  const hasToggle = unknownCity === null && (isMapShown || query.isLoading || offices.length > 0);

  useHardwareBack(isFocused && isMapShown, () => setIsMapShown(false));

  return (
    <Screen>
      <TabHeader title={t("common:tabs.search")}>
        <IconButton
          icon="favourite"
          label={t("favourites.title")}
          onPress={() => router.navigate("/favourites")}
        />
      </TabHeader>
      <CompactTextScope>
        <SearchControls search={search} />
      </CompactTextScope>
      <View className="flex-1">
        {unknownCity === null ? (
          <Results search={search} bottomOffset={TOGGLE_CLEARANCE} />
        ) : (
          <UnknownCity city={unknownCity} uf={filters.uf} />
        )}
        {hasToggle && (
          <CompactTextScope>
            <Button
              label={t(isMapShown ? "map.hide" : "map.show")}
              icon={isMapShown ? "list" : "map"}
              size="compact"
              onPress={() => setIsMapShown(!isMapShown)}
              className="absolute bottom-3 self-center rounded-full px-5"
            />
          </CompactTextScope>
        )}
      </View>
    </Screen>
  );
}
