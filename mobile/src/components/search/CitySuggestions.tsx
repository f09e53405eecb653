import type { CitySuggestion, Uf } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  ErrorNotice,
  Icon,
  Notice,
  Skeleton,
  SkeletonList,
  Text,
  Touchable,
} from "@/components/ui";
import { formatCity } from "@/helpers/office/address";
import { useCitySuggestions } from "@/hooks/search/useCitySuggestions";

interface CitySuggestionsProps {
  text: string;
  uf: Uf | null;
  onSelect(city: CitySuggestion): void;
  onClearUf(): void;
}

export function CitySuggestions({
  text,
  uf,
  onSelect,
  onClearUf,
}: CitySuggestionsProps): ReactNode {
  const { t } = useTranslation("search");
  const { data, error, isPaused, refetch } = useCitySuggestions(text, uf);

  if (isPaused) return null;
  if (error) return <ErrorNotice error={error} onRetry={refetch} />;
  if (!data) return <SkeletonList count={2} item={<Skeleton className="h-9" />} />;
  if (data.items.length === 0) {
    return uf === null ? (
      <Notice tone="neutral" message={t("filters.noCity")} />
    ) : (
      <Notice
        message={t("filters.noCityInUf", { uf })}
        action={{ label: t("filters.searchAllUfs"), onPress: onClearUf }}
      />
    );
  }

  return (
    <View className="rounded-control border border-divider">
      {data.items.map((city) => (
        <Touchable
          key={city.ibgeCode}
          onPress={() => onSelect(city)}
          className="flex-row items-center gap-2 px-3 py-2"
        >
          <Icon name="location" color="brand-text" />
          <Text className="flex-1">{formatCity(city.name, city.uf)}</Text>
        </Touchable>
      ))}
    </View>
  );
}
