import type { Page, PageQuery, TrustedDentist } from "@meumocho/contracts";

import type { Database } from "../../db/database";
import { lockUser } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import { readPageRows, toPage } from "../../http/paging";
import { createNotFoundError, ProblemError } from "../../http/problem";

interface Parties {
  ownerId: string;
  dentistId: string;
}

/** Fails with 404 unless the owner has ever confirmed a booking of this undeleted dentist. */
async function assertConfirmedBefore(db: Database, { ownerId, dentistId }: Parties): Promise<void> {
  await db
    .selectFrom("bookings")
    .innerJoin("users", "users.id", "bookings.dentistId")
    .select("bookings.id")
    .where(({ and }) => and({ ownerId, dentistId }))
    .where("confirmedAt", "is not", null)
    .where("users.deletedAt", "is", null)
    .limit(1)
    .executeTakeFirstOrThrow(() => createNotFoundError("dentist", dentistId));
}

async function assertNotBlocked(db: Database, { ownerId, dentistId }: Parties): Promise<void> {
  const block = await db
    .selectFrom("userBlocks")
    .select("id")
    .where(({ and }) => and({ blockerId: ownerId, blockedId: dentistId }))
    .executeTakeFirst();
  if (block) {
    throw new ProblemError("dentist_blocked", `The owner has blocked dentist ${dentistId}`);
  }
}

export async function isTrusted(db: Database, { ownerId, dentistId }: Parties): Promise<boolean> {
  const row = await db
    .selectFrom("trustedDentists")
    .select("dentistId")
    .where(({ and }) => and({ ownerId, dentistId }))
    .executeTakeFirst();
  return row !== undefined;
}

/** Needs no row quota, because each row requires a paid booking. */
export function trustDentist({ clock, db }: Dependencies, parties: Parties): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, parties.ownerId);
    await assertConfirmedBefore(transaction, parties);
    await assertNotBlocked(transaction, parties);
    await transaction
      .insertInto("trustedDentists")
      .values({ ...parties, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function deleteTrust(db: Database, { ownerId, dentistId }: Parties): Promise<void> {
  await db
    .deleteFrom("trustedDentists")
    .where(({ and }) => and({ ownerId, dentistId }))
    .execute();
}

export async function untrustDentist({ db }: Dependencies, parties: Parties): Promise<void> {
  await assertConfirmedBefore(db, parties);
  await deleteTrust(db, parties);
}

export async function listTrustedDentists(
  { db }: Dependencies,
  ownerId: string,
  pageQuery: PageQuery,
): Promise<Page<TrustedDentist>> {
  const query = db
    .selectFrom("trustedDentists as trust")
    .innerJoin("users", "users.id", "trust.dentistId")
    .select(["users.id", "fullName", "trust.createdAt"])
    .where("ownerId", "=", ownerId);
  const rows = await readPageRows(query, ["trust.createdAt", "users.id"], "desc", pageQuery);

  const dentists = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return toPage(dentists, pageQuery.limit, ({ createdAt, id }) => [createdAt, id]);
}
