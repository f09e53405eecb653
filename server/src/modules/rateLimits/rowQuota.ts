import type { ProblemCode } from "@meumocho/contracts";
import type { SelectQueryBuilder } from "kysely";

import type { DB } from "../../db/schema";
import { ProblemError } from "../../http/problem";

/**
 * Throws if `query` has more than `maxRowCount` rows. Call it after the insert, in a transaction
 * that holds the user's lock, so that repeating an insert at the quota still succeeds.
 */
export async function assertRowQuota<Table extends keyof DB>(
  query: SelectQueryBuilder<DB, Table, object>,
  maxRowCount: number,
  problemCode: ProblemCode,
): Promise<void> {
  const excessRow = await query.selectAll().offset(maxRowCount).limit(1).executeTakeFirst();
  if (excessRow) throw new ProblemError(problemCode, `The limit is ${maxRowCount} per account`);
}
