import type { LocationSuggestion, Uf } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { IconButton, SelectField, TextField } from "@/components/ui";
import { UF_OPTIONS } from "@/constants/ufOptions";
import { formatLocationName, type SearchLocation } from "@/helpers/search/filters";
import { addRecentLocation } from "@/stores/searchStore";

import { LocationSuggestions } from "./LocationSuggestions";
import { RecentLocations } from "./RecentLocations";

const ANY_UF = "any";
const MAX_TEXT_LENGTH = 120;

interface LocationFieldsProps {
  location: SearchLocation;
  onChange(changes: Partial<SearchLocation>): void;
}

/** Until a suggestion is picked, the text is the city, which the API matches without case or accents. */
export function LocationFields({ location, onChange }: LocationFieldsProps): ReactNode {
  const { t } = useTranslation("search");
  const [text, setText] = useState(formatLocationName(location));
  const [isTyping, setIsTyping] = useState(false);

  function handleTextChange(newText: string): void {
    setText(newText);
    setIsTyping(true);
    onChange({ city: newText.trim() || null, neighbourhood: null });
  }

  function handleUfChange(option: Uf | typeof ANY_UF): void {
    const uf = option === ANY_UF ? null : option;
    // A change of `uf` clears a selected city, which is in the previous state.
    if (!isTyping && uf !== location.uf) handleTextChange("");
    onChange({ uf });
  }

  function handleSelect(newLocation: LocationSuggestion): void {
    Keyboard.dismiss();
    setText(formatLocationName(newLocation));
    setIsTyping(false);
    addRecentLocation(newLocation);
    onChange(newLocation);
  }

  return (
    <>
      {/* The text field comes first, so that its suggestions fit above the keyboard. */}
      <View className="gap-2">
        <TextField
          icon="location"
          label={t("filters.location")}
          placeholder={t("filters.locationPlaceholder")}
          value={text}
          onChangeText={handleTextChange}
          maxLength={MAX_TEXT_LENGTH}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          trailing={
            text !== "" && (
              <IconButton
                icon="close"
                color="muted"
                label={t("filters.clearLocation")}
                onPress={() => handleTextChange("")}
              />
            )
          }
        />
        {isTyping && location.city !== null ? (
          <LocationSuggestions text={location.city} uf={location.uf} onSelect={handleSelect} />
        ) : (
          <RecentLocations currentLocation={location} onSelect={handleSelect} />
        )}
      </View>
      <SelectField
        icon="map"
        label={t("filters.uf")}
        options={[{ value: ANY_UF, label: t("filters.anyUf") }, ...UF_OPTIONS]}
        value={location.uf ?? ANY_UF}
        onChange={handleUfChange}
      />
    </>
  );
}
