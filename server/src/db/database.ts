import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Transaction as KyselyTransaction,
} from "kysely";
import pg from "pg";
import type { Logger } from "pino";

import type { DB } from "./schema";

/** A connection pool or a transaction. */
export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

const CONNECTION_TIMEOUT_MS = 3_000;
const STATEMENT_TIMEOUT_MS = 10_000;

const typeParsers = new pg.TypeOverrides();
// By default pg turns a date into midnight in the host's time zone.
typeParsers.setTypeParser(pg.types.builtins.DATE, String);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
typeParsers.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // JIT compilation takes hundreds of milliseconds, and a search's estimated cost can trigger it.
    options: "-c jit=off",
    types: typeParsers,
  });
  // A dropped connection emits "error", on the pool if it is idle and on the client if it is
  // checked out. Without a listener that ends the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ error }, "database connection lost");
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
}
