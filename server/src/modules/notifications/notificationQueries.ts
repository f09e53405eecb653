import type { Language, Slot } from "@meumocho/contracts";
import type { Selectable, SelectQueryBuilder } from "kysely";

import type { Database } from "../../db/database";
import type { DB, Notifications } from "../../db/schema";

/** A notification's stored values, and its recipient's current settings. */
export interface NotificationRow extends Selectable<Notifications> {
  language: Language;
  deviceTimeZone: string | null;
}

/** The slot that the app selects when the notification opens its office. */
export function getLinkedSlot({ type, slots }: NotificationRow): Slot | undefined {
  return type === "slot_available" ? slots[0] : undefined;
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
