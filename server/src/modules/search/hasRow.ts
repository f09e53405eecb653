import { sql, type RawBuilder, type SqlBool } from "kysely";

/**
 * `exists (select from <source>)`, in a form that the planner cannot turn into a join and expects
 * to be true. It therefore reads offices in index order, and stops when the page is full.
 */
export function hasRow(source: RawBuilder<unknown>): RawBuilder<SqlBool> {
  return sql`(select true from ${source} limit 1) is not null`;
}
