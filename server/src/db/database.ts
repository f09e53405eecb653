import type { Socket } from "node:net";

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

/** Bounds connecting, and waiting for a free connection. */
const CONNECTION_TIMEOUT_MS = 3_000;
/** Includes the statement's lock waits. */
const STATEMENT_TIMEOUT_MS = 5_000;
const SOCKET_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 1_000;

const typeParsers = new pg.TypeOverrides();
// By default pg turns a date into midnight in the host's time zone.
typeParsers.setTypeParser(pg.types.builtins.DATE, String);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
typeParsers.setTypeParser(pg.types.builtins.NUMERIC, Number);

function getSocket(client: pg.PoolClient): Socket {
  return client.connection.stream as Socket;
}

/**
 * Closes a checked-out connection that has no traffic, as after a failover or a network partition.
 * pg's `query_timeout` would only reject the query, and return the dead connection to the pool.
 */
function configureSocketTimeout(pool: pg.Pool): void {
  pool.on("connect", (client) => {
    const socket = getSocket(client);
    socket.on("timeout", () =>
      socket.destroy(
        new Error(`Connection terminated after ${SOCKET_TIMEOUT_MS} ms without traffic`),
      ),
    );
  });
  pool.on("acquire", (client) => getSocket(client).setTimeout(SOCKET_TIMEOUT_MS));
  pool.on("release", (_error, client) => getSocket(client).setTimeout(0));
}

export function createPool(databaseUrl: string, logger: Logger, poolSize?: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Releases the locks of an instance that froze or lost its network during a transaction.
    idle_in_transaction_session_timeout: SOCKET_TIMEOUT_MS,
    // A high estimated cost triggers JIT compilation and parallel workers, and starting either
    // takes longer than these queries do.
    options: "-c jit=off -c max_parallel_workers_per_gather=0",
    types: typeParsers,
  });
  // A dropped connection emits "error", on the pool if it is idle and on the client if it is
  // checked out. Without a listener that ends the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ error }, "database connection lost");
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));
  configureSocketTimeout(pool);
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
}
