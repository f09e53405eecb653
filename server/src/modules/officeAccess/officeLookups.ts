import type { Database } from "../../db/database";
import type { OfficeRow } from "../../db/locks";
import { createNotFoundError } from "../../http/problem";
import { isOfficeVisibleTo } from "./visibility";

/** Fails with 404 unless `isOfficeVisibleTo` holds. */
export function getVisibleOffice(
  db: Database,
  viewerId: string,
  officeId: string,
): Promise<{ ownerId: string; title: string }> {
  return db
    .selectFrom("offices")
    .select(["ownerId", "title"])
    .where("id", "=", officeId)
    .where(isOfficeVisibleTo(viewerId))
    .executeTakeFirstOrThrow(() => createNotFoundError("office", officeId));
}

/** `lockOwnOffice` without the lock. */
export function getOwnOffice(db: Database, ownerId: string, officeId: string): Promise<OfficeRow> {
  return db
    .selectFrom("offices")
    .selectAll()
    .where("id", "=", officeId)
    .where("ownerId", "=", ownerId)
    .executeTakeFirstOrThrow(() => createNotFoundError("office", officeId));
}
