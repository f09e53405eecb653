import type { Credentials, Session, SignUp } from "@meumocho/contracts";
import * as argon2 from "@node-rs/argon2";

import type { Dependencies } from "../../dependencies";
import { createValidationError, ProblemError } from "../../http/problem";
import type { CurrentUser } from "../../http/route";
import { rethrowUserConstraintError } from "../users/userRows";
import { createSession } from "./sessions";

async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return argon2.verify(passwordHash, password);
  // The same work as a verification, so that timing does not reveal whether the account exists.
  await argon2.hash(password);
  return false;
}

export async function signUp(
  dependencies: Dependencies,
  { password, ...profile }: SignUp,
): Promise<Session> {
  const passwordHash = await argon2.hash(password);
  return dependencies.db.transaction().execute(async (transaction) => {
    const userRow = await transaction
      .insertInto("users")
      .values({ ...profile, passwordHash, createdAt: dependencies.clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(rethrowUserConstraintError);
    return createSession(dependencies, transaction, userRow);
  });
}

export async function logIn(
  dependencies: Dependencies,
  { email, password }: Credentials,
): Promise<Session> {
  const userRow = await dependencies.db
    .selectFrom("users")
    .selectAll()
    .where("email", "=", email)
    .where("deletedAt", "is", null)
    .executeTakeFirst();
  const isPasswordCorrect = await verifyPassword(userRow?.passwordHash, password);
  if (!userRow || !isPasswordCorrect) {
    throw new ProblemError("invalid_credentials", "email or password is incorrect");
  }
  return createSession(dependencies, dependencies.db, userRow);
}

export async function reauthenticateWithPassword(
  { clock, db }: Dependencies,
  user: CurrentUser,
  password: string,
): Promise<void> {
  const { passwordHash } = await db
    .selectFrom("users")
    .select("passwordHash")
    .where("id", "=", user.id)
    .executeTakeFirstOrThrow();
  if (!(await verifyPassword(passwordHash, password))) {
    throw createValidationError([{ field: "password", code: "password_incorrect" }]);
  }
  await db
    .updateTable("sessions")
    .set({ authenticatedAt: clock.now() })
    .where("id", "=", user.sessionId)
    .execute();
}
