import type { NewPasskey, Passkey } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import { createNotFoundError, ProblemError } from "../../http/problem";
import type { CurrentUser } from "../../http/route";
import { lockCurrentUser } from "../users/lockCurrentUser";
import { updateUserRow } from "../users/userRows";
import { assertBelowPasskeyLimit, findCredentialIds, insertPasskey } from "./passkeyRows";
import { verifyRegistration } from "./verification";

export async function addPasskey(
  dependencies: Dependencies,
  user: CurrentUser,
  { credential, deviceName }: NewPasskey,
): Promise<Passkey> {
  const ceremony = { purpose: "registration", authSubject: user.authSubject } as const;
  const registration = await verifyRegistration(dependencies, ceremony, credential);
  return dependencies.db.transaction().execute(async (transaction) => {
    await lockCurrentUser(transaction, user);
    assertBelowPasskeyLimit(await findCredentialIds(transaction, user.id));
    await updateUserRow(transaction, user.id, { hasPasskey: true });
    return insertPasskey(transaction, registration.credential, {
      userId: user.id,
      deviceName,
      createdAt: dependencies.clock.now(),
    });
  });
}

export function removePasskey(
  { db }: Dependencies,
  user: CurrentUser,
  passkeyId: string,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const { passwordHash } = await lockCurrentUser(transaction, user);
    await transaction
      .deleteFrom("passkeys")
      .where("id", "=", passkeyId)
      .where("userId", "=", user.id)
      .returning("id")
      .executeTakeFirstOrThrow(() => createNotFoundError("passkey", passkeyId));

    const hasPasskey = (await findCredentialIds(transaction, user.id)).length > 0;
    if (!hasPasskey && passwordHash === null) {
      throw new ProblemError("last_credential", "The account has no password and no other passkey");
    }
    await updateUserRow(transaction, user.id, { hasPasskey });
  });
}
