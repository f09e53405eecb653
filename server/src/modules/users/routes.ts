import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { cancelEmailChange } from "./emailChange";
import {
  confirmEmail,
  ensureEmailConfirmationCode,
  requestEmailConfirmationCode,
} from "./emailConfirmation";
import { addRole, removeRole } from "./roles";
import { updateUser } from "./updateUser";
import { getUser } from "./userRows";

export const userRoutes = [
  defineRoute(endpoints.getCurrentUser, ({ db }, { user }) => getUser(db, user.id)),
  defineRoute(endpoints.updateCurrentUser, (dependencies, { user, body }) =>
    updateUser(dependencies, user, body),
  ),
  defineRoute(endpoints.addRole, (dependencies, { user, params }) =>
    addRole(dependencies, user, params.role),
  ),
  defineRoute(endpoints.removeRole, (dependencies, { user, params }) =>
    removeRole(dependencies, user, params.role),
  ),
  defineRoute(endpoints.cancelEmailChange, (dependencies, { user }) =>
    cancelEmailChange(dependencies, user),
  ),
  defineRoute(endpoints.ensureEmailConfirmationCode, (dependencies, { user }) =>
    ensureEmailConfirmationCode(dependencies, user),
  ),
  defineRoute(endpoints.requestEmailConfirmationCode, (dependencies, { user }) =>
    requestEmailConfirmationCode(dependencies, user),
  ),
  defineRoute(endpoints.confirmEmail, (dependencies, { user, body }) =>
    confirmEmail(dependencies, user.id, body.code),
  ),
];
