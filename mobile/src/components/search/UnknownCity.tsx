import type { LocationSuggestion, Uf } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, ScrollArea, Text } from "@/components/ui";
import { addRecentLocation, clearFilters, updateFilters } from "@/stores/searchStore";

import { LocationSuggestions } from "./LocationSuggestions";

interface UnknownCityProps {
  city: string;
  uf: Uf | null;
}

function selectLocation(location: LocationSuggestion): void {
  addRecentLocation(location);
  updateFilters(location);
}

/** Replaces the results when the typed `city` is not the name of a municipality in `uf`. */
export function UnknownCity({ city, uf }: UnknownCityProps): ReactNode {
  const { t } = useTranslation("search");

  return (
    <ScrollArea>
      <View className="gap-3 pt-4">
        <View className="gap-1">
          <Text variant="heading">
            {t(uf ? "unknownCity.titleInUf" : "unknownCity.title", { city, uf })}
          </Text>
          <Text color="muted">{t("unknownCity.message")}</Text>
        </View>
        <LocationSuggestions key={city} text={city} uf={uf} onSelect={selectLocation} />
      </View>
      <Button label={t("filters.clear")} variant="tinted" requiresNetwork onPress={clearFilters} />
    </ScrollArea>
  );
}
