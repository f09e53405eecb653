import type { Language, LegalTexts, SupportContact } from "@meumocho/contracts";

import type { Config } from "../../config";
import * as english from "./texts/en";
import * as portuguese from "./texts/ptBr";

/**
 * Identifies the texts in `terms_acceptances`, so it must be a later date after each change to a
 * text, or to a constant that a text quotes.
 */
export const LEGAL_TEXTS_VERSION = "2027-01-09";

const TRANSLATIONS = { "pt-BR": portuguese, en: english };

export function buildSupportContact(config: Config): SupportContact {
  return {
    company: {
      name: config.COMPANY_NAME,
      taxId: config.COMPANY_TAX_ID,
      address: config.COMPANY_ADDRESS,
    },
    supportEmail: config.SUPPORT_EMAIL,
  };
}

export function buildLegalTexts(config: Config, language: Language): LegalTexts {
  const translation = TRANSLATIONS[language];
  return {
    version: LEGAL_TEXTS_VERSION,
    ...buildSupportContact(config),
    terms: translation.buildTerms(config),
    privacyNotice: translation.buildPrivacyNotice(config),
    dataCredits: translation.DATA_CREDITS,
  };
}
