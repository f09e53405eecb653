import {
  MAX_OFFICES_PER_OWNER,
  type NewOffice,
  type OfficeChanges,
  type PeriodPrice,
} from "@meumocho/contracts";
import type { Insertable } from "kysely";

import { pickColumns } from "../../db/columnPolicy";
import type { Transaction } from "../../db/database";
import { lockOwnOffice, lockUser } from "../../db/locks";
import type { Offices } from "../../db/schema";
import type { Dependencies } from "../../dependencies";
import { findPreviousResult, identifyRequest, type RequestIdentity } from "../../http/idempotency";
import { ProblemError } from "../../http/problem";
import { copyOfficeMedia, deleteOfficeMedia } from "../media/editMedia";
import { applyAddressChanges, EMPTY_ADDRESS } from "./address";
import { COPIED_OFFICE_COLUMNS } from "./officeColumns";
import { listPrices, replacePrices } from "./prices";

/** The caller holds the owner's lock, which makes the count exact. Returns the office's id. */
async function insertDraft(
  transaction: Transaction,
  values: Insertable<Offices>,
  prices: PeriodPrice[],
): Promise<string> {
  const { officeCount } = await transaction
    .selectFrom("offices")
    .select(({ fn }) => fn.countAll<number>().as("officeCount"))
    .where("ownerId", "=", values.ownerId)
    .executeTakeFirstOrThrow();
  if (officeCount >= MAX_OFFICES_PER_OWNER) {
    throw new ProblemError(
      "office_limit_reached",
      `An owner has at most ${MAX_OFFICES_PER_OWNER} offices`,
    );
  }
  const { id } = await transaction
    .insertInto("offices")
    .values(values)
    .returning("id")
    .executeTakeFirstOrThrow();
  await replacePrices(transaction, id, prices);
  return id;
}

/** The id of the office that an earlier attempt created. The caller holds the owner's lock. */
async function findPreviousOfficeId(
  transaction: Transaction,
  ownerId: string,
  requestIdentity: RequestIdentity,
): Promise<string | undefined> {
  const ownOffices = transaction
    .selectFrom("offices")
    .select(["id", "requestHash"])
    .where("ownerId", "=", ownerId);
  return (await findPreviousResult(ownOffices, requestIdentity))?.id;
}

/** Returns the draft's id. */
export function createDraft(
  { clock, db }: Dependencies,
  ownerId: string,
  { prices = [], ...fields }: NewOffice,
  idempotencyKey: string | undefined,
): Promise<string> {
  const requestIdentity = identifyRequest(idempotencyKey, [fields, prices]);
  const address = applyAddressChanges(EMPTY_ADDRESS, fields);
  const values = { ...fields, ...address, ...requestIdentity, ownerId, createdAt: clock.now() };
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, ownerId);
    const previousId = await findPreviousOfficeId(transaction, ownerId, requestIdentity);
    return previousId ?? insertDraft(transaction, values, prices);
  });
}

/** Returns the draft's id. The nickname, blocks, openings, bookings and ratings are not copied. */
export function duplicateOffice(
  { clock, db }: Dependencies,
  ownerId: string,
  officeId: string,
  changes: Pick<OfficeChanges, "title" | "nickname" | "complement">,
  idempotencyKey: string | undefined,
): Promise<string> {
  const requestIdentity = identifyRequest(idempotencyKey, [officeId, changes]);
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, ownerId);
    const previousId = await findPreviousOfficeId(transaction, ownerId, requestIdentity);
    if (previousId) return previousId;

    const original = await lockOwnOffice(transaction, ownerId, officeId);
    // The owner could otherwise publish a copy of the suspended office.
    if (original.suspendedAt !== null) {
      throw new ProblemError("office_suspended", "A suspended office cannot be duplicated");
    }
    const prices = await listPrices(transaction, officeId);
    const values = {
      ...pickColumns(original, COPIED_OFFICE_COLUMNS),
      ...changes,
      ...requestIdentity,
      createdAt: clock.now(),
    };
    const draftId = await insertDraft(transaction, values, prices);
    await copyOfficeMedia(transaction, officeId, draftId);
    return draftId;
  });
}

/** An office never returns to `draft`, so a draft has no bookings. */
export function deleteDraft(
  { db, jobQueue }: Dependencies,
  ownerId: string,
  officeId: string,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const { status } = await lockOwnOffice(transaction, ownerId, officeId);
    if (status !== "draft") {
      throw new ProblemError("office_status_conflict", `A ${status} office cannot be deleted`);
    }
    await deleteOfficeMedia(jobQueue, transaction, officeId);
    await transaction.deleteFrom("offices").where("id", "=", officeId).execute();
  });
}
