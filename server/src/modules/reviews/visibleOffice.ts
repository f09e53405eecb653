import type { Database } from "../../db/database";
import { createNotFoundError } from "../../http/problem";

/** Fails with 404 for another user's draft. */
export function getVisibleOffice(
  db: Database,
  viewerId: string,
  officeId: string,
): Promise<{ ownerId: string; title: string }> {
  return db
    .selectFrom("offices")
    .select(["ownerId", "title"])
    .where("id", "=", officeId)
    .where((builder) => builder("status", "<>", "draft").or("ownerId", "=", viewerId))
    .executeTakeFirstOrThrow(() => createNotFoundError("office", officeId));
}
