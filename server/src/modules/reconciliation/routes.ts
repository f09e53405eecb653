import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { handleWebhook } from "./webhook";

export const reconciliationRoutes = [
  defineRoute(endpoints.receivePaymentWebhook, (dependencies, { request, origin }) =>
    handleWebhook(dependencies, request, origin),
  ),
];
