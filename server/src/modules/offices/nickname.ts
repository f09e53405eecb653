import { sql, type Expression, type RawBuilder } from "kysely";

/** The office's nickname. Null if it has none, or if `viewerId` is not its owner. */
export function selectNickname(
  officeId: string | Expression<string>,
  viewerId: string,
): RawBuilder<string | null> {
  return sql`(
    select nickname from offices where offices.id = ${officeId} and offices.owner_id = ${viewerId}
  )`;
}
