import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { confirmEmail, requestEmailConfirmationCode } from "./emailConfirmation";
import { updateUser } from "./updateUser";

export const userRoutes = [
  defineRoute(endpoints.getCurrentUser, async (_dependencies, { user }) => user),
  defineRoute(endpoints.updateCurrentUser, (dependencies, { user, body }) =>
    updateUser(dependencies, user, body),
  ),
  defineRoute(endpoints.requestEmailConfirmationCode, (dependencies, { user }) =>
    requestEmailConfirmationCode(dependencies, user),
  ),
  defineRoute(endpoints.confirmEmail, (dependencies, { user, body }) =>
    confirmEmail(dependencies, user, body.code),
  ),
];
