import type { User, UserChanges } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import type { CurrentUser } from "../../http/route";
import { requireRecentAuthentication } from "./recentAuthentication";
import { rethrowUserConstraintError, toUser } from "./userRows";

export async function updateUser(
  dependencies: Dependencies,
  user: CurrentUser,
  changes: UserChanges,
): Promise<User> {
  if (Object.keys(changes).length === 0) return user;

  const isEmailChanged = changes.email !== undefined && changes.email !== user.email;
  if (isEmailChanged) requireRecentAuthentication(dependencies, user);

  const row = await dependencies.db
    .updateTable("users")
    .set(isEmailChanged ? { ...changes, emailConfirmedAt: null } : changes)
    .where("id", "=", user.id)
    .where("deletedAt", "is", null)
    .returningAll()
    .executeTakeFirstOrThrow(() => new ProblemError("unauthenticated", "The account is deleted"))
    .catch(rethrowUserConstraintError);
  return toUser(row);
}
