import { endpoints } from "@meumocho/contracts";
import type { Request } from "express";

import { html } from "../../http/html";
import { renderHtmlPage } from "../../http/htmlPage";
import { negotiateLanguage } from "../../http/language";

// Providers accept only web addresses as return URLs, so the return goes through a page of ours.

const RETURN_PAGE_TEXT = {
  "pt-BR": { title: "Continue no aplicativo", action: "Abrir o Meu Mocho" },
  en: { title: "Continue in the app", action: "Open Meu Mocho" },
};

export function buildBookingReturnUrl(origin: string, bookingId: string): string {
  return origin + endpoints.returnToBooking.path.replace(":id", bookingId);
}

export function buildPayoutReturnUrl(origin: string): string {
  return origin + endpoints.returnToPayout.path;
}

/** Opens the app at `appPath`. The button is for browsers that block the automatic redirect. */
export function renderReturnPage(request: Request, appPath: string): string {
  const language = negotiateLanguage(request);
  const { title, action } = RETURN_PAGE_TEXT[language];
  const appLink = `meumocho://${appPath}`;
  return renderHtmlPage(
    language,
    title,
    html`<meta http-equiv="refresh" content="0; url=${appLink}" />
      <a class="button" href="${appLink}">${action}</a>`,
  );
}
