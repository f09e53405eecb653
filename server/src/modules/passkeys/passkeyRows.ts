import { MAX_PASSKEYS, type Page, type PageQuery, type Passkey } from "@meumocho/contracts";
import type { WebAuthnCredential } from "@simplewebauthn/server";
import type { Insertable, Selectable } from "kysely";

import type { Database, Transaction } from "../../db/database";
import type { Passkeys } from "../../db/schema";
import { readPageRows, toPage } from "../../http/paging";
import { ProblemError } from "../../http/problem";

/** The authenticator's id for a passkey, in the shape that WebAuthn options list it. */
export interface CredentialId {
  id: string;
}

function toPasskey({ id, deviceName, createdAt, lastUsedAt }: Selectable<Passkeys>): Passkey {
  return {
    id,
    deviceName,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt?.toISOString() ?? null,
  };
}

export function findCredentialIds(db: Database, userId: string): Promise<CredentialId[]> {
  return db
    .selectFrom("passkeys")
    .select("credentialId as id")
    .where("userId", "=", userId)
    .execute();
}

/** Throws if a user with `credentialIds` may not add another passkey. */
export function assertBelowPasskeyLimit(credentialIds: CredentialId[]): void {
  if (credentialIds.length >= MAX_PASSKEYS) {
    throw new ProblemError(
      "too_many_passkeys",
      `The limit is ${MAX_PASSKEYS} passkeys per account`,
    );
  }
}

/** The caller sets `users.has_passkey` in the same transaction. */
export async function insertPasskey(
  transaction: Transaction,
  credential: WebAuthnCredential,
  fields: Pick<Insertable<Passkeys>, "userId" | "deviceName" | "createdAt">,
): Promise<Passkey> {
  const row = await transaction
    .insertInto("passkeys")
    .values({
      ...fields,
      credentialId: credential.id,
      publicKey: Buffer.from(credential.publicKey),
      signatureCount: credential.counter,
    })
    .onConflict((conflict) => conflict.column("credentialId").doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new ProblemError("passkey_rejected", "credential.id is already registered"),
    );
  return toPasskey(row);
}

export async function listPasskeys(
  db: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<Passkey>> {
  const query = db.selectFrom("passkeys").selectAll().where("userId", "=", userId);
  const rows = await readPageRows(query, ["createdAt", "id"], "asc", pageQuery);
  return toPage(rows.map(toPasskey), pageQuery.limit, (passkey) => [passkey.createdAt, passkey.id]);
}
