// Hermes has no Intl.PluralRules.
import "intl-pluralrules";

import { DEFAULT_LANGUAGE, type Language } from "@meumocho/contracts";
import { createInstance, type i18n as I18n } from "i18next";

import { en } from "./locales/en";
import { ptBR } from "./locales/pt-BR";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: { en, "pt-BR": ptBR },
    ns: Object.keys(en),
    defaultNS: "common",
    initAsync: false,
    // React Native renders strings as text, never as HTML.
    interpolation: { escapeValue: false },
    // Keys are typed, so one is missing only if it contains a value that a newer server has added.
    parseMissingKeyHandler: (_key, defaultValue) => defaultValue ?? i18n.t("unknownValue"),
  });
  return i18n;
}
