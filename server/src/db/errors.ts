import pg from "pg";

const UNAVAILABLE_SQLSTATE_PREFIXES = [
  "08", // Connection exception.
  "25006", // Read-only transaction: the server became a standby.
  "25P03", // Idle-in-transaction timeout.
  "28", // Login refused.
  "3D", // The database does not exist, as during a restore.
  "53", // Out of disk, memory or connections.
  "55", // The database accepts no connections, or a lock is not available.
  "57", // Statement timeout, start-up or shutdown.
  "58", // I/O error.
];

const SOCKET_ERROR_CODES = [
  "EAI_AGAIN",
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "ENOTFOUND",
  "EPIPE",
  "ETIMEDOUT",
];

/** The errors that pg creates itself have no code. */
const DRIVER_MESSAGE_PREFIXES = [
  "Client has encountered a connection error",
  "Connection terminated",
  "timeout exceeded when trying to connect",
  "timeout expired",
];

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}

/** True if the database is unreachable, overloaded or full, so that a later attempt can succeed. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = "", message } = error as NodeJS.ErrnoException;
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PREFIXES.some((prefix) => code.startsWith(prefix));
  }
  return (
    SOCKET_ERROR_CODES.includes(code) ||
    DRIVER_MESSAGE_PREFIXES.some((prefix) => message.startsWith(prefix))
  );
}
