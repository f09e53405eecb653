import pg from "pg";
import { vi } from "vitest";

/** The text of each statement that this process sends to PostgreSQL during `action`. */
export async function collectSqlStatements(action) {
  const querySpy = vi.spyOn(pg.Client.prototype, "query").mockClear();
  await action();
  return querySpy.mock.calls.map(([statement]) => statement);
}
