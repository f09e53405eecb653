import type { SignUpProfile } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { issueConfirmationCode } from "../emailCodes/issueCode";
import { LEGAL_TEXTS_VERSION } from "../legal/legalTexts";
import { rethrowUserConstraintError, type UserRow } from "./userRows";

type FirstCredential = { passwordHash: string } | { authSubject: string; hasPasskey: true };

/** Also records the acceptance of the terms, and queues the confirmation e-mail. */
export async function createUser(
  dependencies: Dependencies,
  transaction: Transaction,
  fields: SignUpProfile & FirstCredential,
): Promise<UserRow> {
  const now = dependencies.clock.now();
  const userRow = await transaction
    .insertInto("users")
    // The CRO is optional at sign-up, so a state that was picked without a number is ignored.
    .values({ ...fields, croUf: fields.cro ? fields.croUf : null, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(rethrowUserConstraintError);
  await transaction
    .insertInto("termsAcceptances")
    .values({ userId: userRow.id, version: LEGAL_TEXTS_VERSION, acceptedAt: now })
    .execute();
  await issueConfirmationCode(dependencies, transaction, userRow);
  return userRow;
}
