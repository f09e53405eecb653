import { hash } from "node:crypto";

import { sql, type SelectQueryBuilder } from "kysely";

import type { DB } from "../db/schema";
import { ProblemError } from "./problem";

/** The columns in which a row stores the request that created it. */
export interface RequestIdentity {
  idempotencyKey: string | null;
  requestHash: string;
}

/** `parameters` holds every value that determines the result, in a fixed order. */
export function identifyRequest(
  idempotencyKey: string | undefined,
  parameters: unknown[],
): RequestIdentity {
  return {
    idempotencyKey: idempotencyKey ?? null,
    requestHash: hash("sha256", JSON.stringify(parameters)),
  };
}

/**
 * Returns the row of `scope` that an earlier request with the same Idempotency-Key created, and
 * throws if that request had other parameters. The caller holds the lock under which it inserts.
 */
export async function findPreviousResult<
  Table extends keyof DB,
  Row extends { requestHash: string | null },
>(
  scope: SelectQueryBuilder<DB, Table, Row>,
  { idempotencyKey, requestHash }: RequestIdentity,
): Promise<Row | undefined> {
  if (idempotencyKey === null) return undefined;
  const [row]: Row[] = await scope.where(sql.ref("idempotencyKey"), "=", idempotencyKey).execute();
  // Offices and media of version 0.1.0 have a null `requestHash`.
  if (row?.requestHash && row.requestHash !== requestHash) {
    throw new ProblemError(
      "idempotency_key_reused",
      "Idempotency-Key was already used for a different request",
    );
  }
  return row;
}
