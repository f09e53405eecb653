import type { User, UserChanges } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import { createValidationError } from "../../http/problem";
import type { CurrentUser } from "../../http/route";
import { issueConfirmationCode } from "../emailCodes/issueCode";
import { lockCurrentUser } from "./lockCurrentUser";
import { assertRecentAuthentication } from "./recentAuthentication";
import { toUser, updateUserRow } from "./userRows";

export async function updateUser(
  dependencies: Dependencies,
  user: CurrentUser,
  changes: UserChanges,
): Promise<User> {
  if (Object.keys(changes).length === 0) return user;
  if (changes.croUf && !changes.cro && !user.cro) {
    throw createValidationError([{ field: "cro", code: "cro_required" }]);
  }

  return dependencies.db.transaction().execute(async (transaction) => {
    const { email } = await lockCurrentUser(transaction, user);
    if (changes.email === undefined || changes.email === email) {
      return toUser(await updateUserRow(transaction, user.id, changes));
    }

    assertRecentAuthentication(dependencies, user);
    const userRow = await updateUserRow(transaction, user.id, {
      ...changes,
      emailConfirmedAt: null,
    });
    await issueConfirmationCode(dependencies, transaction, userRow);
    return toUser(userRow);
  });
}
