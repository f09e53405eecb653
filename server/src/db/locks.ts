import type { Selectable } from "kysely";

import { createNotFoundError, ProblemError } from "../http/problem";
import type { Transaction } from "./database";
import type { Offices } from "./schema";

// Lock order, which rules out deadlocks: the user, then offices by ascending id.
// An office's lock guards its media, prices, occupancies, payments, bookings and refunds.

export type OfficeRow = Selectable<Offices>;

/** Serialises a user's own writes, and fails if the account was deleted or suspended in the meantime. */
export async function lockUser(transaction: Transaction, userId: string): Promise<void> {
  const user = await transaction
    .selectFrom("users")
    .select("id")
    .where("id", "=", userId)
    .where("deletedAt", "is", null)
    .where("suspendedAt", "is", null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) throw new ProblemError("unauthenticated", "The account is deleted or suspended");
}

export function lockOffice(transaction: Transaction, officeId: string): Promise<OfficeRow> {
  return transaction
    .selectFrom("offices")
    .selectAll()
    .where("id", "=", officeId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError("office", officeId));
}

export async function lockOwnOffice(
  transaction: Transaction,
  ownerId: string,
  officeId: string,
): Promise<OfficeRow> {
  const office = await lockOffice(transaction, officeId);
  if (office.ownerId !== ownerId) throw createNotFoundError("office", officeId);
  return office;
}
