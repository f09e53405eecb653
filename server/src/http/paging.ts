import type { Page, PageQuery } from "@meumocho/contracts";
import { sql, type SelectQueryBuilder, type StringReference } from "kysely";
import { z } from "zod";

import { createValidationError } from "./problem";

/** A cursor is the last item's sort key. It comes from the client, so `keySchema` must be strict. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw createValidationError([{ field: "cursor", code: "invalid" }]);
  }
}

/** `items` must come from a query for `limit + 1` rows: the extra one shows that a next page exists. */
export function toPage<Item>(
  items: Item[],
  limit: number,
  getKey: (item: Item) => unknown,
): Page<Item> {
  const lastItem = items.length > limit ? items[limit - 1] : undefined;
  return {
    items: items.slice(0, limit),
    nextCursor: lastItem
      ? Buffer.from(JSON.stringify(getKey(lastItem))).toString("base64url")
      : null,
  };
}

/** The key of a list that is ordered by an instant, as `Date.toJSON` writes it, then by id. */
export const instantKeySchema = z.tuple([
  z.iso.datetime({ precision: 3 }).startsWith("2"),
  z.guid(),
]);

/**
 * Orders `query` by `keyColumns`, an instant and an id, and reads the `limit + 1` rows after `cursor`
 * that `toPage` takes.
 */
export function readPageRows<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  keyColumns: [StringReference<Tables, Table>, StringReference<Tables, Table>],
  direction: "asc" | "desc",
  { cursor, limit }: PageQuery,
): Promise<Row[]> {
  const [instantColumn, idColumn] = keyColumns;
  const firstRows = query
    .orderBy(instantColumn, direction)
    .orderBy(idColumn, direction)
    .limit(limit + 1);
  const lastKey = decodeCursor(cursor, instantKeySchema);
  if (!lastKey) return firstRows.execute();

  const key = sql`(${sql.ref(instantColumn)}, ${sql.ref(idColumn)})`;
  return firstRows
    .where(key, direction === "asc" ? ">" : "<", sql`(${sql.join(lastKey)})`)
    .execute();
}
