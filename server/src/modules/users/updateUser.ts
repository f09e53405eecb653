import type { User, UserChanges } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import { createValidationError } from "../../http/problem";
import type { CurrentUser } from "../../http/route";
import { startEmailChange } from "./emailChange";
import { lockCurrentUser } from "./lockCurrentUser";
import { assertRecentAuthentication } from "./recentAuthentication";
import { toUser, updateUserRow } from "./userRows";

export async function updateUser(
  dependencies: Dependencies,
  user: CurrentUser,
  { email, ...changes }: UserChanges,
): Promise<User> {
  return dependencies.db.transaction().execute(async (transaction) => {
    let userRow = await lockCurrentUser(transaction, user);
    if (changes.croUf && !changes.cro && !userRow.cro) {
      throw createValidationError([{ field: "cro", code: "cro_required" }]);
    }
    if (email !== undefined && email !== userRow.email && email !== userRow.pendingEmail) {
      assertRecentAuthentication(dependencies, user);
      userRow = await startEmailChange(dependencies, transaction, user.id, email);
    }
    if (Object.keys(changes).length > 0) {
      userRow = await updateUserRow(transaction, user.id, changes);
    }
    return toUser(userRow);
  });
}
