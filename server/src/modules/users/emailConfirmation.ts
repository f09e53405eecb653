import { getUnconfirmedEmail, type User } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import type { CurrentUser } from "../../http/route";
import { hasValidConfirmationCode, issueConfirmationCode } from "../emailCodes/issueCode";
import { redeemEmailCode } from "../emailCodes/redeemCode";
import { replaceEmail } from "./emailChange";
import { lockCurrentUser } from "./lockCurrentUser";
import { getUser, toUser, updateUserRow } from "./userRows";

export function requestEmailConfirmationCode(
  dependencies: Dependencies,
  user: CurrentUser,
): Promise<void> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const lockedUser = toUser(await lockCurrentUser(transaction, user));
    if (getUnconfirmedEmail(lockedUser) !== null) {
      await issueConfirmationCode(dependencies, transaction, lockedUser);
    }
  });
}

export function ensureEmailConfirmationCode(
  dependencies: Dependencies,
  user: CurrentUser,
): Promise<{ isNewCode: boolean }> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const lockedUser = toUser(await lockCurrentUser(transaction, user));
    const isNewCode =
      getUnconfirmedEmail(lockedUser) !== null &&
      !(await hasValidConfirmationCode(transaction, user.id, dependencies.clock.now()));
    if (isNewCode) await issueConfirmationCode(dependencies, transaction, lockedUser);
    return { isNewCode };
  });
}

export async function confirmEmail(
  dependencies: Dependencies,
  userId: string,
  code: string,
): Promise<User> {
  const user = await getUser(dependencies.db, userId);
  // A retry after a lost response succeeds, although `code` has been redeemed.
  if (getUnconfirmedEmail(user) === null) return user;

  const { email, pendingEmail } = user;
  const userRow = await redeemEmailCode(
    dependencies,
    { purpose: "email_confirmation", email, pendingEmail, code },
    (transaction) =>
      pendingEmail === null
        ? updateUserRow(transaction, user.id, { emailConfirmedAt: dependencies.clock.now() })
        : replaceEmail(dependencies, transaction, user, pendingEmail),
  );
  return toUser(userRow);
}
