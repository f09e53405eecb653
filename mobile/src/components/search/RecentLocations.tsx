import type { LocationSuggestion } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/ui";
import { formatLocality } from "@/helpers/office/address";
import { formatLocationName, isSameLocation, type SearchLocation } from "@/helpers/search/filters";
import { useSearchPreferencesStore } from "@/stores/searchStore";

interface RecentLocationsProps {
  currentLocation: SearchLocation;
  onSelect(location: LocationSuggestion): void;
}

export function RecentLocations({ currentLocation, onSelect }: RecentLocationsProps): ReactNode {
  const { t } = useTranslation("search");
  const recentLocations = useSearchPreferencesStore((preferences) => preferences.recentLocations);
  const locations = recentLocations.filter(
    (location) => !isSameLocation(location, currentLocation),
  );
  if (locations.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {locations.map((location) => (
        <Chip
          key={formatLocality(location)}
          role="button"
          icon="history"
          label={formatLocationName(location)}
          accessibilityLabel={t("filters.recentLocation", { location: formatLocality(location) })}
          onPress={() => onSelect(location)}
        />
      ))}
    </View>
  );
}
