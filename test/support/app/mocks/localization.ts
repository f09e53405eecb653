let locales = [{ languageTag: "en", languageCode: "en" }];

export function setDeviceLanguage(languageTag: string) {
  locales = [{ languageTag, languageCode: languageTag.slice(0, 2) }];
}

export function getLocales() {
  return locales;
}

export const useLocales = () => getLocales();
