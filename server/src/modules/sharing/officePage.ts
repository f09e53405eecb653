import { formatCompactMoney, SHARED_OFFICE_PATH_PREFIX, type Language } from "@meumocho/contracts";

import type { Config } from "../../config";
import { buildStoreUrls } from "../../http/appVersion";
import { html, type SafeHtml } from "../../http/html";
import { renderHtmlPage } from "../../http/htmlPage";
import { buildFileUrl } from "../media/fileKeys";
import type { SharedOffice } from "./sharedOffice";

const PAGE_TEXT = {
  "pt-BR": {
    pricePrefix: "A partir de",
    priceNote: "por período, mais a taxa de serviço",
    coverDescription: "Foto do consultório",
    openOffice: "Ver datas no Meu Mocho",
    openApp: "Abrir o Meu Mocho",
    installHint: "O Meu Mocho aluga consultórios odontológicos por período. Baixe o app:",
    unavailableTitle: "Consultório indisponível",
    unavailableMessage: "Este consultório não está recebendo reservas. Veja outros no aplicativo.",
  },
  en: {
    pricePrefix: "From",
    priceNote: "per period, plus the service fee",
    coverDescription: "Photo of the office",
    openOffice: "See dates in Meu Mocho",
    openApp: "Open Meu Mocho",
    installHint: "Meu Mocho rents dental offices by the period. Get the app:",
    unavailableTitle: "Office unavailable",
    unavailableMessage: "This office is not taking bookings. See others in the app.",
  },
};

const PAGE_HEAD = html`<meta name="robots" content="noindex" />
  <style>
    body {
      max-width: 28rem;
    }
    h1 {
      margin: 0;
      line-height: 1.25;
    }
    h1 + p {
      margin-top: 4px;
    }
    img {
      display: block;
      width: 100%;
      aspect-ratio: 4 / 3;
      object-fit: cover;
      border-radius: 8px;
    }
    a {
      color: inherit;
    }
    strong {
      display: block;
      font-size: 20px;
    }
    .button {
      display: block;
      font-weight: 600;
    }
    .button,
    footer {
      text-align: center;
    }
    footer p {
      margin: 24px 0 0;
      font-size: 14px;
    }
    footer a {
      display: inline-block;
      padding: 10px 12px;
    }
  </style>`;

function renderStoreLinks(config: Config, language: Language): SafeHtml {
  const { android, ios } = buildStoreUrls(config);
  return html`<footer>
    <p>${PAGE_TEXT[language].installHint}</p>
    <a href="${android}">Google Play</a>
    ${ios ? html`<a href="${ios}">App Store</a>` : ""}
  </footer>`;
}

/** The button uses the URL scheme, because a link to the page's own host stays in the browser. */
export function renderOfficePage(
  config: Config,
  language: Language,
  origin: string,
  office: SharedOffice,
): string {
  const text = PAGE_TEXT[language];
  const pageUrl = origin + SHARED_OFFICE_PATH_PREFIX + office.id;
  const thumbnailUrl = buildFileUrl(origin, office.cover.fileId, "thumbnail");
  const locality = `${office.neighbourhood}, ${office.city} - ${office.uf}`;
  const price = `${text.pricePrefix} ${formatCompactMoney(office.lowestPriceCents, language)}`;
  const head = html`<meta property="og:type" content="website" />
    <meta property="og:site_name" content="Meu Mocho" />
    <meta property="og:url" content="${pageUrl}" />
    <meta property="og:title" content="${office.title}" />
    <meta property="og:description" content="${price} · ${locality}" />
    <meta property="og:image" content="${pageUrl}/cover.jpg" />
    ${PAGE_HEAD}`;
  const body = html`<p>${locality}</p>
    <img src="${thumbnailUrl}" alt="${text.coverDescription}" />
    <p><strong>${price}</strong> ${text.priceNote}</p>
    <a class="button" href="meumocho://offices/${office.id}">${text.openOffice}</a>
    ${renderStoreLinks(config, language)}`;
  return renderHtmlPage(language, office.title, body, head);
}

export function renderUnavailablePage(config: Config, language: Language): string {
  const text = PAGE_TEXT[language];
  const body = html`<p>${text.unavailableMessage}</p>
    <a class="button" href="meumocho://">${text.openApp}</a>
    ${renderStoreLinks(config, language)}`;
  return renderHtmlPage(language, text.unavailableTitle, body, PAGE_HEAD);
}
