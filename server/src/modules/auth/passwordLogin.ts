import type { Session, SignUp } from "@meumocho/contracts";
import * as argon2 from "@node-rs/argon2";

import type { Dependencies } from "../../dependencies";
import { createValidationError, ProblemError } from "../../http/problem";
import { createUser } from "../users/createUser";
import { verifyPasswordAttempt, type PasswordAttempt } from "./passwordVerification";
import { createSession, recordReauthentication } from "./sessions";

function createInvalidCredentialsError(): ProblemError {
  return new ProblemError("invalid_credentials", "email or password is incorrect");
}

export async function signUp(
  dependencies: Dependencies,
  { password, ...profile }: SignUp,
): Promise<Session> {
  const passwordHash = await argon2.hash(password);
  return dependencies.db.transaction().execute(async (transaction) => {
    const userRow = await createUser(dependencies, transaction, { ...profile, passwordHash });
    return createSession(dependencies, transaction, userRow);
  });
}

export async function logIn(
  dependencies: Dependencies,
  attempt: PasswordAttempt,
): Promise<Session> {
  const verifiedUser = await verifyPasswordAttempt(dependencies, attempt);
  if (!verifiedUser) throw createInvalidCredentialsError();

  return dependencies.db.transaction().execute(async (transaction) => {
    // A concurrent password reset either has changed the hash, or waits and revokes this session.
    const userRow = await transaction
      .selectFrom("users")
      .selectAll()
      .where("id", "=", verifiedUser.id)
      .where("passwordHash", "=", verifiedUser.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(createInvalidCredentialsError);
    return createSession(dependencies, transaction, userRow);
  });
}

export async function reauthenticateWithPassword(
  dependencies: Dependencies,
  sessionId: string,
  attempt: PasswordAttempt,
): Promise<void> {
  if (!(await verifyPasswordAttempt(dependencies, attempt))) {
    throw createValidationError([{ field: "password", code: "password_incorrect" }]);
  }
  await recordReauthentication(dependencies, sessionId);
}
