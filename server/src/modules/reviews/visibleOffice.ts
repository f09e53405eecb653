import type { Database } from "../../db/database";
import { createNotFoundError } from "../../http/problem";
import { isOfficeVisibleTo } from "../officeAccess/visibility";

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
