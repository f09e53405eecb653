import type { Language } from "@meumocho/contracts";
import type { Selectable, SelectQueryBuilder } from "kysely";

import type { Database } from "../../db/database";
import type { DB, Notifications } from "../../db/schema";

/** A notification's stored values, and its recipient's current settings. */
export interface NotificationRow extends Selectable<Notifications> {
  language: Language;
  deviceTimeZone: string | null;
}

export function selectNotifications(
  db: Database,
): SelectQueryBuilder<DB, "notifications" | "users", NotificationRow> {
  return db
    .selectFrom("notifications")
    .innerJoin("users", "users.id", "notifications.userId")
    .selectAll("notifications")
    .select(["users.language", "users.deviceTimeZone"]);
}
