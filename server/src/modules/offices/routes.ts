import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { createDraft, deleteDraft, duplicateOffice } from "./drafts";
import { getOffice } from "./getOffice";
import { listOwnOffices } from "./listOwnOffices";
import { updateOffice } from "./updateOffice";

export const officeRoutes = [
  defineRoute(endpoints.listOwnOffices, (dependencies, { user, query, origin }) =>
    listOwnOffices(dependencies, user.id, query, origin),
  ),
  defineRoute(endpoints.getOffice, (dependencies, { user, params, origin }) =>
    getOffice(dependencies, user.id, params.id, origin),
  ),
  defineRoute(endpoints.createOffice, async (dependencies, { user, headers, body, origin }) => {
    const draftId = await createDraft(dependencies, user.id, body, headers["idempotency-key"]);
    return getOffice(dependencies, user.id, draftId, origin);
  }),
  defineRoute(endpoints.updateOffice, async (dependencies, { user, params, body, origin }) => {
    await updateOffice(dependencies, user.id, params.id, body);
    return getOffice(dependencies, user.id, params.id, origin);
  }),
  defineRoute(endpoints.deleteOffice, (dependencies, { user, params }) =>
    deleteDraft(dependencies, user.id, params.id),
  ),
  defineRoute(endpoints.duplicateOffice, async (dependencies, request) => {
    const { user, params, headers, body, origin } = request;
    const idempotencyKey = headers["idempotency-key"];
    const draftId = await duplicateOffice(dependencies, user.id, params.id, body, idempotencyKey);
    return getOffice(dependencies, user.id, draftId, origin);
  }),
];
