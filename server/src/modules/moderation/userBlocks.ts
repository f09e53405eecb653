import type { Page, PageQuery, UserBlock } from "@meumocho/contracts";
import type { Insertable } from "kysely";

import { lockUser } from "../../db/locks";
import type { UserBlocks } from "../../db/schema";
import type { Dependencies } from "../../dependencies";
import { readPageRows, toPage } from "../../http/paging";
import { createNotFoundError, ProblemError } from "../../http/problem";
import { isVisibleTo } from "../bookings/visibility";
import { assertRowQuota } from "../rateLimits/rowQuota";
import { formatAuthorName } from "../reviews/authorName";
import { deleteTrust } from "../trustedDentists/trustedDentists";
import { getOtherUserContent, type ContentReference } from "./content";

const MAX_BLOCKS_PER_USER = 500;

function insertUserBlock(
  { clock, db }: Dependencies,
  block: Omit<Insertable<UserBlocks>, "createdAt">,
): Promise<void> {
  const { blockerId, blockedId } = block;
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, blockerId);
    await transaction
      .insertInto("userBlocks")
      .values({ ...block, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const blocks = transaction.selectFrom("userBlocks").where("blockerId", "=", blockerId);
    await assertRowQuota(blocks, MAX_BLOCKS_PER_USER, "block_limit_reached");
    await deleteTrust(transaction, { ownerId: blockerId, dentistId: blockedId });
  });
}

export async function blockAuthor(
  dependencies: Dependencies,
  blockerId: string,
  reference: ContentReference,
): Promise<void> {
  const { authorId, officeTitle } = await getOtherUserContent(
    dependencies.db,
    blockerId,
    reference,
  );
  await insertUserBlock(dependencies, { blockerId, blockedId: authorId, officeTitle });
}

export async function blockDentist(
  dependencies: Dependencies,
  blockerId: string,
  bookingId: string,
): Promise<void> {
  const { dentistId, deletedAt } = await dependencies.db
    .selectFrom("bookings")
    .innerJoin("users", "users.id", "bookings.dentistId")
    .select(["dentistId", "deletedAt"])
    .where("bookings.id", "=", bookingId)
    .where(isVisibleTo(blockerId))
    .executeTakeFirstOrThrow(() => createNotFoundError("booking", bookingId));
  if (dentistId === blockerId) {
    throw new ProblemError("wrong_party", "Only the office's owner can block the dentist");
  }
  if (deletedAt === null) {
    await insertUserBlock(dependencies, { blockerId, blockedId: dentistId, bookingId });
  }
}

export async function listUserBlocks(
  { db }: Dependencies,
  blockerId: string,
  pageQuery: PageQuery,
): Promise<Page<UserBlock>> {
  const query = db
    .selectFrom("userBlocks as blocks")
    .innerJoin("users", "users.id", "blocks.blockedId")
    .select(["blocks.id", "officeTitle", "bookingId", "blocks.createdAt", "fullName", "deletedAt"])
    .where("blockerId", "=", blockerId);
  const rows = await readPageRows(query, ["blocks.createdAt", "blocks.id"], "desc", pageQuery);

  const blocks = rows.map((row) => ({
    id: row.id,
    officeTitle: row.officeTitle,
    // Null for a block made from an office, because the owner's name is not public.
    authorName: row.officeTitle === null && row.bookingId === null ? formatAuthorName(row) : null,
    dentistName: row.bookingId === null ? null : row.fullName,
    createdAt: row.createdAt.toISOString(),
  }));
  return toPage(blocks, pageQuery.limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function deleteUserBlock(
  { db }: Dependencies,
  blockerId: string,
  blockId: string,
): Promise<void> {
  await db
    .deleteFrom("userBlocks")
    .where("blockerId", "=", blockerId)
    .where("id", "=", blockId)
    .returning("id")
    .executeTakeFirstOrThrow(() => createNotFoundError("user block", blockId));
}
