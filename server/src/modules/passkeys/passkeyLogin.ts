import type { PasskeySignUp, Session, WebAuthnJson } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import type { CurrentUser } from "../../http/route";
import { createSession, recordReauthentication } from "../auth/sessions";
import { createUser } from "../users/createUser";
import { lockUserRow } from "../users/userRows";
import { insertPasskey } from "./passkeyRows";
import { createUnknownPasskeyError, verifyAssertion, verifyRegistration } from "./verification";

export async function signUpWithPasskey(
  dependencies: Dependencies,
  { credential, deviceName, ...profile }: PasskeySignUp,
): Promise<Session> {
  const registration = await verifyRegistration(dependencies, { purpose: "sign_up" }, credential);
  return dependencies.db.transaction().execute(async (transaction) => {
    const userRow = await createUser(dependencies, transaction, {
      ...profile,
      authSubject: registration.authSubject,
      hasPasskey: true,
    });
    await insertPasskey(transaction, registration.credential, {
      userId: userRow.id,
      deviceName,
      createdAt: userRow.createdAt,
    });
    return createSession(dependencies, transaction, userRow);
  });
}

export async function logInWithPasskey(
  dependencies: Dependencies,
  credential: WebAuthnJson,
): Promise<Session> {
  const passkey = await verifyAssertion(dependencies, { purpose: "login" }, credential);
  return dependencies.db.transaction().execute(async (transaction) => {
    // A concurrent password reset either has deleted the passkey, or waits and revokes this session.
    await lockUserRow(transaction, passkey.userId);
    const userRow = await transaction
      .selectFrom("passkeys")
      .innerJoin("users", "users.id", "passkeys.userId")
      .selectAll("users")
      .where("passkeys.id", "=", passkey.id)
      .executeTakeFirstOrThrow(createUnknownPasskeyError);
    return createSession(dependencies, transaction, userRow);
  });
}

export async function reauthenticateWithPasskey(
  dependencies: Dependencies,
  user: CurrentUser,
  credential: WebAuthnJson,
): Promise<void> {
  const ceremony = { purpose: "reauthentication", authSubject: user.authSubject } as const;
  const passkey = await verifyAssertion(dependencies, ceremony, credential);
  if (passkey.userId !== user.id) throw createUnknownPasskeyError();
  await recordReauthentication(dependencies, user.sessionId);
}
