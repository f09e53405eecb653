import { sql, type RawBuilder } from "kysely";

/** A `jsonb` parameter. pg would encode an array as a PostgreSQL array, not as JSON. */
export function toJsonb<Value>(value: Value): RawBuilder<Value> {
  return sql`${JSON.stringify(value)}::jsonb`;
}
