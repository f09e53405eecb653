import { endpoints, type Language, type Problem } from "@meumocho/contracts";

import type { Config } from "../../config";
import { html, type SafeHtml } from "../../http/html";
import { renderHtmlPage } from "../../http/htmlPage";
import { formatLongDate, renderLegalFooter } from "../legal/pages";
import { DELETION_PAGE_TEXT } from "./deletionPageText";

/** A form's values as they were typed, and why it was refused. */
export interface DeletionForm {
  email: string;
  code: string;
  problem?: Problem;
}

function renderProblem(language: Language, field: "email" | "code", problem?: Problem): SafeHtml {
  if (!problem) return html``;

  const text = DELETION_PAGE_TEXT[language];
  const bookingLines = (problem.bookings ?? []).map(
    ({ officeTitle, date }) => html`<p>${officeTitle} · ${formatLongDate(date, language)}</p>`,
  );
  return html`<div role="alert">
    <p><strong>${text.problems[problem.code] ?? text[field].fieldError}</strong></p>
    ${bookingLines}
  </div>`;
}

export function renderEmailStep(language: Language, { email, problem }: DeletionForm): SafeHtml {
  const text = DELETION_PAGE_TEXT[language];
  return html`${text.consequences.map((paragraph) => html`<p>${paragraph}</p>`)}
    <form method="post" action="${endpoints.submitAccountDeletionEmail.path}?language=${language}">
      <label for="email">${text.email.label}</label>
      <input id="email" name="email" type="email" autocomplete="email" value="${email}" required />
      ${renderProblem(language, "email", problem)}
      <button>${text.email.action}</button>
    </form>`;
}

export function renderCodeStep(
  language: Language,
  { email, code, problem }: DeletionForm,
): SafeHtml {
  const text = DELETION_PAGE_TEXT[language];
  return html`<p>${text.describeSentCode(email)}</p>
    <form method="post" action="${endpoints.submitAccountDeletionCode.path}?language=${language}">
      <input name="email" type="hidden" value="${email}" />
      <label for="code">${text.code.label}</label>
      <input
        id="code"
        name="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        value="${code}"
        required
      />
      ${renderProblem(language, "code", problem)}
      <button>${text.code.action}</button>
    </form>
    <p>
      <a href="${endpoints.getAccountDeletionPage.path}?language=${language}">${text.restart}</a>
    </p>`;
}

export function renderDeletedStep(language: Language): SafeHtml {
  return html`<p role="status">${DELETION_PAGE_TEXT[language].deleted}</p>`;
}

export function renderDeletionPage(config: Config, language: Language, step: SafeHtml): string {
  const { title } = DELETION_PAGE_TEXT[language];
  return renderHtmlPage(language, title, html`${step} ${renderLegalFooter(config, language)}`);
}
