import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from "@meumocho/contracts";
import { useLocales } from "expo-localization";

import { usePreferencesStore } from "@/stores/preferencesStore";

/** The user's choice, or else the first of the phone's languages that the app has. */
export function useLanguage(): Language {
  const preference = usePreferencesStore((state) => state.language);
  const locales = useLocales();
  if (preference !== "system") return preference;

  const [phoneLanguage] = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language.split("-")[0] === languageCode),
  );
  return phoneLanguage ?? DEFAULT_LANGUAGE;
}
