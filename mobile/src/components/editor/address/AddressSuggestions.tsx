import { parseCep, type AddressSuggestion } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  ActionRow,
  ErrorNotice,
  Notice,
  SettingsGroup,
  Skeleton,
  SkeletonList,
} from "@/components/ui";
import { formatLocality } from "@/helpers/office/address";
import { useAddressSuggestions, type AddressSearch } from "@/hooks/editor/useAddressSuggestions";
import { useDebouncedValue } from "@/hooks/ui/useDebouncedValue";

const DEBOUNCE_DELAY_MS = 250;

interface AddressSuggestionsProps {
  search: AddressSearch;
  onSelect(suggestion: AddressSuggestion): void;
}

export function AddressSuggestions({ search, onSelect }: AddressSuggestionsProps): ReactNode {
  const { t } = useTranslation("editor");
  const text = useDebouncedValue(search.text, DEBOUNCE_DELAY_MS);
  const { data, error, isPaused, isPlaceholderData, refetch } = useAddressSuggestions({
    ...search,
    text,
  });

  if (isPaused) return null;
  if (error) return <ErrorNotice error={error} onRetry={refetch} />;
  if (!data) return <SkeletonList count={1} item={<Skeleton className="h-16" />} />;
  if (data.items.length === 0) {
    const isUnknownCep = parseCep(text).success && !isPlaceholderData;
    return isUnknownCep && <Notice tone="neutral" message={t("address.unknownCep")} />;
  }

  return (
    <SettingsGroup>
      {data.items.map((suggestion) => (
        <ActionRow
          key={JSON.stringify(suggestion)}
          icon="location"
          label={suggestion.street}
          description={formatLocality(suggestion, suggestion.cep)}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </SettingsGroup>
  );
}
