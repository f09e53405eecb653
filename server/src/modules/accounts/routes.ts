import { endpoints } from "@meumocho/contracts";

import { setProblemStatus } from "../../http/errorHandler";
import { negotiateLanguage } from "../../http/language";
import { defineRoute } from "../../http/route";
import { sendStream } from "../../http/sendStream";
import { deleteOwnAccount } from "./deleteAccount";
import { EMPTY_DELETION_FORM, submitCodeStep, submitEmailStep } from "./deletionForm";
import {
  renderCodeStep,
  renderDeletedStep,
  renderDeletionPage,
  renderEmailStep,
} from "./deletionPage";
import { exportAccount } from "./exportAccount";

export const accountRoutes = [
  defineRoute(endpoints.exportAccount, async (dependencies, { user, origin, response }) => {
    const content = await exportAccount(dependencies, user, origin);
    await sendStream(response.attachment("meu-mocho.json"), content);
  }),
  defineRoute(endpoints.deleteAccount, (dependencies, { user }) =>
    deleteOwnAccount(dependencies, user),
  ),
  defineRoute(endpoints.getAccountDeletionPage, async ({ config }, context) => {
    const { query, request, response } = context;
    const language = query.language ?? negotiateLanguage(request);
    const step = renderEmailStep(language, EMPTY_DELETION_FORM);
    response.send(renderDeletionPage(config, language, step));
  }),
  defineRoute(endpoints.submitAccountDeletionEmail, async (dependencies, context) => {
    const { query, request, response } = context;
    const language = query.language ?? negotiateLanguage(request);
    const form = await submitEmailStep(dependencies, request.body);
    if (form.problem) setProblemStatus(response, form.problem);
    const step = form.problem ? renderEmailStep(language, form) : renderCodeStep(language, form);
    response.send(renderDeletionPage(dependencies.config, language, step));
  }),
  defineRoute(endpoints.submitAccountDeletionCode, async (dependencies, context) => {
    const { query, request, response } = context;
    const language = query.language ?? negotiateLanguage(request);
    const form = await submitCodeStep(dependencies, request.body);
    if (form.problem) setProblemStatus(response, form.problem);
    const step = form.problem ? renderCodeStep(language, form) : renderDeletedStep(language);
    response.send(renderDeletionPage(dependencies.config, language, step));
  }),
];
