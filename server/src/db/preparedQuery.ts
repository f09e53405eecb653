import { hash } from "node:crypto";

import { sql, type Compilable, type CompiledQuery, type Expression, type Kysely } from "kysely";

import type { DB } from "./schema";

/** Returns the expression that stands for one of the values given on each execution. */
export type GetParameter<Values> = <Name extends keyof Values>(
  name: Name,
) => Expression<Values[Name]>;

/** For query fragments that both prepared and plain queries use. */
export type ValueOrParameter<Value> = Value | Expression<Value>;

export type PreparedQuery<Values, Row> = (db: Kysely<DB>, values: Values) => Promise<Row[]>;

class Placeholder<Values> {
  constructor(readonly name: keyof Values) {}
}

const statementNames = new Map<string, string>();

/** Undefined unless `sqlText` is that of a prepared query. */
export function getStatementName(sqlText: string): string | undefined {
  return statementNames.get(sqlText);
}

/**
 * For a frequent query: Kysely compiles it once, and PostgreSQL plans it once per connection.
 * One plan then serves all values, so a condition that selects a partial index needs `sql.lit`.
 * List the result columns: with `*`, the statement fails once a migration adds a column.
 */
export function prepareQuery<Values, Row>(
  buildQuery: (db: Kysely<DB>, getParameter: GetParameter<Values>) => Compilable<Row>,
): PreparedQuery<Values, Row> {
  let query: CompiledQuery<Row> | undefined;

  return async (db, values) => {
    if (!query) {
      query = buildQuery(db, (name) => sql`${new Placeholder<Values>(name)}`).compile();
      statementNames.set(query.sql, hash("sha256", query.sql, "base64url"));
    }
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
