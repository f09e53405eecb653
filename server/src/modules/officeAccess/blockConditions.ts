// Conditions on the enclosing query's `offices` row.
import { sql, type Expression, type RawBuilder } from "kysely";

/** True if `viewerId` has blocked the office's owner. */
export function isOwnerBlockedBy(viewerId: string): RawBuilder<boolean> {
  return sql`(offices.owner_id = any (
    array(select blocked_id from user_blocks where blocker_id = ${viewerId})
  ))`;
}

/**
 * True if either of `viewerId` and the office's owner has blocked the other. A caller must then
 * respond exactly as for an owner without a verified payout account, which conceals the block.
 */
export function hasBlockWithOwner(viewerId: string | Expression<string>): RawBuilder<boolean> {
  return sql`(offices.owner_id = any (array(
    select blocked_id from user_blocks where blocker_id = ${viewerId}
    union all
    select blocker_id from user_blocks where blocked_id = ${viewerId}
  )))`;
}
