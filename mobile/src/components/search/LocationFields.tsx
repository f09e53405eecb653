import type { CitySuggestion, Uf } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { IconButton, SelectField, TextField } from "@/components/ui";
import { UF_OPTIONS } from "@/constants/ufOptions";
import type { Filters } from "@/helpers/search/filters";

import { CitySuggestions } from "./CitySuggestions";

const ANY_UF = "any";
const MAX_CITY_LENGTH = 120;

type Location = Pick<Filters, "uf" | "city">;

interface LocationFieldsProps extends Location {
  onChange(location: Location): void;
}

/** A typed city counts without picking a suggestion, because the API ignores case and accents. */
export function LocationFields({ uf, city, onChange }: LocationFieldsProps): ReactNode {
  const { t } = useTranslation("search");
  const [cityText, setCityText] = useState(city ?? "");
  const [isSuggesting, setIsSuggesting] = useState(false);
  // A UF that came with a city does not restrict the next city that the user types.
  const [isUfFromCity, setIsUfFromCity] = useState(uf !== null && city !== null);

  function changeLocation(newUf: Uf | null, newCityText: string): void {
    setCityText(newCityText);
    onChange({ uf: newUf, city: newCityText.trim() || null });
  }

  function handleUfChange(option: Uf | typeof ANY_UF): void {
    const newUf = option === ANY_UF ? null : option;
    setIsUfFromCity(false);
    changeLocation(newUf, isSuggesting || newUf === uf ? cityText : "");
  }

  function handleTextChange(text: string): void {
    setIsSuggesting(true);
    changeLocation(isUfFromCity ? null : uf, text);
  }

  function handleSuggestionPress(suggestion: CitySuggestion): void {
    Keyboard.dismiss();
    setIsSuggesting(false);
    setIsUfFromCity(true);
    changeLocation(suggestion.uf, suggestion.name);
  }

  return (
    <>
      {/* The city comes first, so that its suggestions fit above the keyboard. */}
      <View className="gap-2">
        <TextField
          icon="location"
          label={t("filters.city")}
          placeholder={t("filters.cityPlaceholder")}
          value={cityText}
          onChangeText={handleTextChange}
          maxLength={MAX_CITY_LENGTH}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          trailing={
            cityText !== "" && (
              <IconButton
                icon="close"
                color="muted"
                label={t("filters.clearCity")}
                onPress={() => changeLocation(uf, "")}
              />
            )
          }
        />
        {isSuggesting && city !== null && (
          <CitySuggestions
            text={city}
            uf={uf}
            onSelect={handleSuggestionPress}
            onClearUf={() => handleUfChange(ANY_UF)}
          />
        )}
      </View>
      <SelectField
        icon="map"
        label={t("filters.uf")}
        options={[{ value: ANY_UF, label: t("filters.anyUf") }, ...UF_OPTIONS]}
        value={uf ?? ANY_UF}
        onChange={handleUfChange}
      />
    </>
  );
}
