import { z } from "zod";

import { LANGUAGES } from "../rules/languages";
import { dateSchema } from "./common";
import type { EndpointTable } from "./endpoint";

/** Without `language`, the Accept-Language header decides. */
export const languageQuerySchema = z.object({ language: z.enum(LANGUAGES).optional() });

const legalDocumentSchema = z.object({
  title: z.string(),
  sections: z.array(z.object({ heading: z.string(), paragraphs: z.array(z.string()) })),
});

const supportContactSchema = z.object({
  company: z.object({ name: z.string(), taxId: z.string(), address: z.string() }),
  supportEmail: z.string(),
});

const legalTextsSchema = supportContactSchema.extend({
  /** The date of the last change to `terms` or `privacyNotice`. Signing up accepts this version. */
  version: dateSchema,
  terms: legalDocumentSchema,
  privacyNotice: legalDocumentSchema,
  dataCredits: z.array(z.object({ name: z.string(), description: z.string(), url: z.string() })),
});

export type LegalDocument = z.output<typeof legalDocumentSchema>;
export type SupportContact = z.output<typeof supportContactSchema>;
export type LegalTexts = z.output<typeof legalTextsSchema>;

export const legalEndpoints = {
  getLegalTexts: {
    method: "get",
    path: "/legal",
    summary: "Read the terms, the privacy notice, the support contact and the data credits",
    access: "public",
    query: languageQuerySchema,
    status: 200,
    response: legalTextsSchema,
  },
  getSupportContact: {
    method: "get",
    path: "/support-contact",
    summary: "Read the support address and the company's details",
    access: "public",
    status: 200,
    response: supportContactSchema,
  },
  getTermsPage: {
    method: "get",
    path: "/legal/terms",
    summary: "Show the terms of use as a web page",
    access: "public",
    query: languageQuerySchema,
    status: 200,
    responseContentType: "text/html",
  },
  getPrivacyNoticePage: {
    method: "get",
    path: "/legal/privacy",
    summary: "Show the privacy notice as a web page",
    access: "public",
    query: languageQuerySchema,
    status: 200,
    responseContentType: "text/html",
  },
} as const satisfies EndpointTable;
