import { ACTIVE_BOOKING_STATUSES, ROLES, type Role, type User } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import type { CurrentUser } from "../../http/route";
import { lockCurrentUser } from "./lockCurrentUser";
import { toUser, updateUserRow } from "./userRows";

export function addRole({ db }: Dependencies, user: CurrentUser, role: Role): Promise<User> {
  return db.transaction().execute(async (transaction) => {
    const userRow = await lockCurrentUser(transaction, user);
    const roles = ROLES.filter((value) => value === role || userRow.roles.includes(value));
    return toUser(await updateUserRow(transaction, user.id, { roles }));
  });
}

async function assertNoActiveBooking(
  transaction: Transaction,
  userId: string,
  role: Role,
): Promise<void> {
  const booking = await transaction
    .selectFrom("bookings")
    .select("id")
    .where(role === "dentist" ? "dentistId" : "ownerId", "=", userId)
    .where("status", "in", ACTIVE_BOOKING_STATUSES)
    .limit(1)
    .executeTakeFirst();
  if (booking) {
    throw new ProblemError("has_active_bookings", `Booking ${booking.id} needs the role "${role}"`);
  }
}

async function assertNoPublishedOffice(transaction: Transaction, ownerId: string): Promise<void> {
  const office = await transaction
    .selectFrom("offices")
    .select("id")
    .where("ownerId", "=", ownerId)
    .where("status", "=", "published")
    .limit(1)
    .executeTakeFirst();
  if (office) throw new ProblemError("has_published_offices", `Office ${office.id} is published`);
}

/** Keeps the role's bookings and offices, so that adding the role again restores them. */
export function removeRole({ db }: Dependencies, user: CurrentUser, role: Role): Promise<User> {
  return db.transaction().execute(async (transaction) => {
    const userRow = await lockCurrentUser(transaction, user);
    await assertNoActiveBooking(transaction, user.id, role);
    if (role === "advertiser") await assertNoPublishedOffice(transaction, user.id);
    const roles = userRow.roles.filter((value) => value !== role);
    return toUser(await updateUserRow(transaction, user.id, { roles }));
  });
}
