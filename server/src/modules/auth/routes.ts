import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { issueAnonymousCode } from "../emailCodes/issueCode";
import { getClientAddress } from "../rateLimits/clientAddress";
import { resetPassword, setPassword } from "./passwordChange";
import { logIn, reauthenticateWithPassword, signUp } from "./passwordLogin";
import { refreshSession, revokeSession } from "./sessions";

export const authRoutes = [
  defineRoute(endpoints.signUp, (dependencies, { body }) => signUp(dependencies, body)),
  defineRoute(endpoints.logIn, (dependencies, { body, request }) =>
    logIn(dependencies, { ...body, clientAddress: getClientAddress(request) }),
  ),
  defineRoute(endpoints.refreshSession, (dependencies, { body }) =>
    refreshSession(dependencies, body.refreshToken),
  ),
  defineRoute(endpoints.logOut, ({ db }, { body }) => revokeSession(db, body.refreshToken)),
  defineRoute(endpoints.reauthenticate, (dependencies, { user, body, request }) =>
    reauthenticateWithPassword(dependencies, user.sessionId, {
      email: user.email,
      password: body.password,
      clientAddress: getClientAddress(request),
    }),
  ),
  defineRoute(endpoints.requestPasswordResetCode, (dependencies, { body }) =>
    issueAnonymousCode(dependencies, "password_reset", body.email),
  ),
  defineRoute(endpoints.resetPassword, (dependencies, { body, request }) =>
    resetPassword(dependencies, body, getClientAddress(request)),
  ),
  defineRoute(endpoints.setPassword, (dependencies, { user, body }) =>
    setPassword(dependencies, user, body.password),
  ),
];
