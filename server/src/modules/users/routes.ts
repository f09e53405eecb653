import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { updateUser } from "./updateUser";

export const userRoutes = [
  defineRoute(endpoints.getCurrentUser, async (_dependencies, { user }) => user),
  defineRoute(endpoints.updateCurrentUser, (dependencies, { user, body }) =>
    updateUser(dependencies, user, body),
  ),
];
