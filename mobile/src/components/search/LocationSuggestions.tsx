import type { LocationSuggestion, Uf } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { formatLocality } from "@/helpers/office/address";
import { useLocationSuggestions } from "@/hooks/search/useLocationSuggestions";

import { SuggestionList } from "./SuggestionList";

interface LocationSuggestionsProps {
  text: string;
  uf: Uf | null;
  onSelect(location: LocationSuggestion): void;
}

export function LocationSuggestions({ text, uf, onSelect }: LocationSuggestionsProps): ReactNode {
  const { t } = useTranslation("search");
  const query = useLocationSuggestions(text, uf);

  return (
    <SuggestionList
      query={query}
      items={query.data}
      getLabel={formatLocality}
      onSelect={onSelect}
      emptyState={<Notice tone="neutral" message={t("filters.noLocation")} />}
    />
  );
}
