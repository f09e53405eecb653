import type { CitySuggestion, Uf } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { formatCity } from "@/helpers/office/address";
import { useCitySuggestions } from "@/hooks/search/useCitySuggestions";

import { SuggestionList } from "./SuggestionList";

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
  const query = useCitySuggestions(text, uf);
  const emptyState =
    uf === null ? (
      <Notice tone="neutral" message={t("filters.noCity")} />
    ) : (
      <Notice
        message={t("filters.noCityInUf", { uf })}
        action={{ label: t("filters.searchAllUfs"), onPress: onClearUf }}
      />
    );

  return (
    <SuggestionList
      query={query}
      items={query.data?.items}
      getLabel={(city) => formatCity(city.name, city.uf)}
      onSelect={onSelect}
      emptyState={emptyState}
    />
  );
}
