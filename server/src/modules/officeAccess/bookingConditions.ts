// Conditions on the enclosing query's `offices` row, and on its owner's `users` row as `owners`.
import { sql } from "kysely";

export const IS_OWNER_VERIFIED = sql<boolean>`owners.payout_account_status = 'verified'`;

/** Null, not false, for a published office whose owner has no payout account. */
export const IS_ACCEPTING_BOOKINGS = sql<boolean>`(offices.status = 'published' and ${IS_OWNER_VERIFIED})`;

/** True for a paused office too, because its slots can become bookable again. */
export const IS_ACCEPTING_SLOT_ALERTS = sql<boolean>`(
  offices.status <> 'draft' and offices.suspended_at is null and owners.deleted_at is null
)`;
