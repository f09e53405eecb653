import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { logIn, reauthenticateWithPassword, signUp } from "./passwordLogin";
import { refreshSession, revokeSession } from "./sessions";

export const authRoutes = [
  defineRoute(endpoints.signUp, (dependencies, { body }) => signUp(dependencies, body)),
  defineRoute(endpoints.logIn, (dependencies, { body }) => logIn(dependencies, body)),
  defineRoute(endpoints.refreshSession, (dependencies, { body }) =>
    refreshSession(dependencies, body.refreshToken),
  ),
  defineRoute(endpoints.logOut, ({ db }, { body }) => revokeSession(db, body.refreshToken)),
  defineRoute(endpoints.reauthenticate, (dependencies, { user, body }) =>
    reauthenticateWithPassword(dependencies, user, body.password),
  ),
];
