import { endpoints } from "@meumocho/contracts";

import { negotiateLanguage } from "../../http/language";
import { defineRoute } from "../../http/route";
import { buildLegalTexts, buildSupportContact } from "./legalTexts";
import { renderLegalPage } from "./pages";

export const legalRoutes = [
  defineRoute(endpoints.getLegalTexts, async ({ config }, { query, request }) =>
    buildLegalTexts(config, query.language ?? negotiateLanguage(request)),
  ),
  defineRoute(endpoints.getSupportContact, async ({ config }) => buildSupportContact(config)),
  defineRoute(endpoints.getTermsPage, async ({ config }, { query, request, response }) => {
    const language = query.language ?? negotiateLanguage(request);
    response.send(renderLegalPage(config, language, "terms"));
  }),
  defineRoute(endpoints.getPrivacyNoticePage, async ({ config }, { query, request, response }) => {
    const language = query.language ?? negotiateLanguage(request);
    response.send(renderLegalPage(config, language, "privacyNotice"));
  }),
];
