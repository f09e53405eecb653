import { endpoints } from "@meumocho/contracts";
import type { Request } from "express";

import { html } from "../../http/html";
import { renderHtmlPage } from "../../http/htmlPage";
import { negotiateLanguage } from "../../http/language";

// Providers accept only HTTP(S) return URLs, so the server renders a page that opens the app.

const RETURN_PAGE_TEXT = {
  "pt-BR": {
    title: "Continue no aplicativo",
    action: "Abrir o Meu Mocho",
    closeHint: "Você também pode fechar esta página. O aplicativo se atualiza sozinho.",
    failures: {
      invalid_state:
        "Este link expirou ou já foi usado. Veja no aplicativo se a sua conta de recebimento está conectada.",
      access_denied: "A conexão com a sua conta de recebimento não foi autorizada. Nada mudou.",
      account_in_use:
        "Esta conta de recebimento já está conectada a outro cadastro do Meu Mocho. Conecte uma conta diferente.",
      service_unavailable:
        "Não foi possível conectar a sua conta de recebimento agora. Tente de novo pelo aplicativo.",
    },
  },
  en: {
    title: "Continue in the app",
    action: "Open Meu Mocho",
    closeHint: "You can also close this page. The app refreshes by itself.",
    failures: {
      invalid_state:
        "This link has expired or was already used. Check in the app whether your payout account is connected.",
      access_denied:
        "The connection to your payout account was not authorised. Nothing has changed.",
      account_in_use:
        "This payout account is already connected to another Meu Mocho account. Connect a different one.",
      service_unavailable:
        "We could not connect your payout account just now. Try again from the app.",
    },
  },
};

export type OnboardingFailure = keyof typeof RETURN_PAGE_TEXT.en.failures;

export function buildBookingReturnUrl(origin: string, bookingId: string): string {
  return origin + endpoints.returnToBooking.path.replace(":id", bookingId);
}

export function buildPayoutReturnUrl(origin: string): string {
  return origin + endpoints.returnToPayout.path;
}

/**
 * Links to the app at `appPath`. Without a `failure` to show, the page also redirects there, which
 * some browsers block. Where neither opens the app, closing the page returns to it.
 */
export function renderReturnPage(
  request: Request,
  appPath: string,
  failure: OnboardingFailure | null = null,
): string {
  const language = negotiateLanguage(request);
  const { title, action, closeHint, failures } = RETURN_PAGE_TEXT[language];
  const appLink = `meumocho://${appPath}`;
  const content = failure
    ? html`<p role="alert">${failures[failure]}</p>`
    : html`<meta http-equiv="refresh" content="0; url=${appLink}" />`;
  return renderHtmlPage(
    language,
    title,
    html`${content} <a class="button" href="${appLink}">${action}</a>
      <p>${closeHint}</p>`,
  );
}
