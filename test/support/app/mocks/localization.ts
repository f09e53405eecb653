let locales = [{ languageTag: "en", languageCode: "en" }];

export function setDeviceLanguage(languageTag: string) {
  locales = [{ languageTag, languageCode: languageTag.slice(0, 2) }];
}

export function getLocales() {
  return locales;
}

export const useLocales = () => getLocales();

let timeZone: string | null = null;

export function setDeviceTimeZone(newTimeZone: string | null) {
  timeZone = newTimeZone;
}

export const useCalendars = () => [{ timeZone }];
