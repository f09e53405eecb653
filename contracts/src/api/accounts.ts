import type { EndpointTable } from "./endpoint";
import { languageQuerySchema } from "./legal";

/** The posts take an HTML form, and answer a refusal with a page as well. */
const deletionPage = {
  access: "public",
  query: languageQuerySchema,
  status: 200,
  responseContentType: "text/html",
} as const;

export const accountEndpoints = {
  exportAccount: {
    method: "get",
    path: "/me/export",
    summary: "Download all of the user's data as a JSON file",
    access: "user",
    status: 200,
    responseContentType: "application/json",
  },
  deleteAccount: {
    method: "delete",
    path: "/me",
    summary: "Delete the account, unless it has a confirmed future booking",
    access: "user",
    requiresRecentAuthentication: true,
    status: 204,
  },
  getAccountDeletionPage: {
    ...deletionPage,
    method: "get",
    path: "/account-deletion",
    summary: "Show the web page that deletes an account without the app",
  },
  submitAccountDeletionEmail: {
    ...deletionPage,
    method: "post",
    path: "/account-deletion/code",
    summary: "E-mail a deletion code to the form field `email`, if it has an account",
  },
  submitAccountDeletionCode: {
    ...deletionPage,
    method: "post",
    path: "/account-deletion",
    summary: "Delete the account that the form fields `email` and `code` identify",
  },
} as const satisfies EndpointTable;
