import type { User } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import type { CurrentUser } from "../../http/route";
import { issueConfirmationCode } from "../emailCodes/issueCode";
import { redeemEmailCode } from "../emailCodes/redeemCode";
import { lockCurrentUser } from "./lockCurrentUser";
import { toUser, updateUserRow } from "./userRows";

export function requestEmailConfirmationCode(
  dependencies: Dependencies,
  user: CurrentUser,
): Promise<void> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const userRow = await lockCurrentUser(transaction, user);
    if (!userRow.emailConfirmedAt) await issueConfirmationCode(dependencies, transaction, userRow);
  });
}

export async function confirmEmail(
  dependencies: Dependencies,
  user: CurrentUser,
  code: string,
): Promise<User> {
  // A retry after a lost response succeeds, although the code is used.
  if (user.isEmailConfirmed) return user;

  const userRow = await redeemEmailCode(
    dependencies,
    { purpose: "email_confirmation", email: user.email, code },
    (transaction, userId) =>
      updateUserRow(transaction, userId, { emailConfirmedAt: dependencies.clock.now() }),
  );
  return toUser(userRow);
}
