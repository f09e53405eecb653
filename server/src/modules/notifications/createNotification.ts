import type { NotificationType, Role } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";

export interface NewNotification {
  type: NotificationType;
  userId: string;
  /** The recipient's role in the booking. */
  role: Role;
  bookingId: string;
  /** Above 1 when the notification stands for several dates of a series. */
  bookingCount: number;
}

export async function createNotification(
  dependencies: Dependencies,
  transaction: Transaction,
  notification: NewNotification,
): Promise<void> {
  await transaction
    .insertInto("notifications")
    .values({ ...notification, createdAt: dependencies.clock.now() })
    .execute();
}
