import type { Selectable } from "kysely";

import type { Database } from "../../db/database";
import type { Bookings } from "../../db/schema";

export type BookingRow = Selectable<Bookings>;

export function listBookingRows(db: Database, paymentId: string): Promise<BookingRow[]> {
  return db
    .selectFrom("bookings")
    .selectAll()
    .where("paymentId", "=", paymentId)
    .orderBy("position")
    .execute();
}
