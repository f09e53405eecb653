import type { Device } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import type { CurrentUser } from "../../http/route";

/** Replaces the session's device, and takes `pushId` from any session that had it before. */
export async function registerDevice(
  { clock, db }: Dependencies,
  { id: userId, sessionId }: CurrentUser,
  device: Device,
): Promise<void> {
  const row = { ...device, sessionId, userId, registeredAt: clock.now() };
  await db.transaction().execute(async (transaction) => {
    // Serialises the session's registrations with each other and with its revocation.
    await transaction
      .selectFrom("sessions")
      .select("id")
      .where("id", "=", sessionId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new ProblemError("unauthenticated", "The session has ended"));
    await transaction.deleteFrom("devices").where("sessionId", "=", sessionId).execute();
    await transaction
      .insertInto("devices")
      .values(row)
      .onConflict((conflict) => conflict.column("pushId").doUpdateSet(row))
      .execute();
  });
}
