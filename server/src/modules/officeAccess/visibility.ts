import { sql, type RawBuilder } from "kysely";

/**
 * A condition on `offices`. A draft is visible only to its owner, and a suspended office also to
 * the dentists who have paid for a booking there.
 */
export function isOfficeVisibleTo(viewerId: string): RawBuilder<boolean> {
  return sql`(
    offices.owner_id = ${viewerId}
    or (offices.status <> 'draft' and offices.suspended_at is null)
    or exists (
      select from bookings
      where office_id = offices.id and dentist_id = ${viewerId} and paid_at is not null
    )
  )`;
}
