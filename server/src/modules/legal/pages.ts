import { endpoints, type Language } from "@meumocho/contracts";

import type { Config } from "../../config";
import { html, type SafeHtml } from "../../http/html";
import { renderHtmlPage } from "../../http/htmlPage";
import { buildLegalTexts } from "./legalTexts";

const PAGE_TEXT = {
  "pt-BR": {
    version: "Versão de",
    terms: "Termos de uso",
    privacyNotice: "Aviso de privacidade",
    support: "Suporte",
  },
  en: {
    version: "Version of",
    terms: "Terms of use",
    privacyNotice: "Privacy notice",
    support: "Support",
  },
};

/** `date` is `YYYY-MM-DD`, which `Date` reads as midnight in UTC. */
export function formatLongDate(date: string, language: Language): string {
  return new Date(date).toLocaleDateString(language, { dateStyle: "long", timeZone: "UTC" });
}

export function renderLegalFooter(config: Config, language: Language): SafeHtml {
  const text = PAGE_TEXT[language];
  return html`<footer style="margin-top: 48px; font-size: 14px">
    <hr />
    <p><a href="${endpoints.getTermsPage.path}?language=${language}">${text.terms}</a></p>
    <p>
      <a href="${endpoints.getPrivacyNoticePage.path}?language=${language}"
        >${text.privacyNotice}</a
      >
    </p>
    <p>${text.support}: <a href="mailto:${config.SUPPORT_EMAIL}">${config.SUPPORT_EMAIL}</a></p>
    <p>${config.COMPANY_NAME} · CNPJ ${config.COMPANY_TAX_ID}</p>
  </footer>`;
}

export function renderLegalPage(
  config: Config,
  language: Language,
  documentName: "terms" | "privacyNotice",
): string {
  const texts = buildLegalTexts(config, language);
  const { title, sections } = texts[documentName];
  const versionDate = formatLongDate(texts.version, language);
  const sectionMarkup = sections.map(
    ({ heading, paragraphs }) =>
      html`<h2>${heading}</h2>
        ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}`,
  );
  return renderHtmlPage(
    language,
    title,
    html`<p>Meu Mocho · ${PAGE_TEXT[language].version} ${versionDate}</p>
      ${sectionMarkup} ${renderLegalFooter(config, language)}`,
  );
}
