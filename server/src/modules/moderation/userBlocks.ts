import type { Page, PageQuery, UserBlock } from "@meumocho/contracts";
import { sql } from "kysely";

import { lockUser } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import { decodeCursor, instantKeySchema, toPage } from "../../http/paging";
import { createNotFoundError } from "../../http/problem";
import { assertRowQuota } from "../rateLimits/rowQuota";
import { formatAuthorName } from "../reviews/authorName";
import { getOtherUserContent, type ContentReference } from "./content";

const MAX_BLOCKS_PER_USER = 500;

export async function blockAuthor(
  { clock, db }: Dependencies,
  blockerId: string,
  reference: ContentReference,
): Promise<void> {
  const { authorId, officeTitle } = await getOtherUserContent(db, blockerId, reference);
  await db.transaction().execute(async (transaction) => {
    await lockUser(transaction, blockerId);
    await transaction
      .insertInto("userBlocks")
      .values({ blockerId, blockedId: authorId, officeTitle, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const blocks = transaction.selectFrom("userBlocks").where("blockerId", "=", blockerId);
    await assertRowQuota(blocks, MAX_BLOCKS_PER_USER, "block_limit_reached");
  });
}

export async function listUserBlocks(
  { db }: Dependencies,
  blockerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<UserBlock>> {
  const lastKey = decodeCursor(cursor, instantKeySchema);
  let query = db
    .selectFrom("userBlocks as blocks")
    .innerJoin("users", "users.id", "blocks.blockedId")
    .select(["blocks.id", "officeTitle", "blocks.createdAt", "fullName", "deletedAt"])
    .where("blockerId", "=", blockerId)
    .orderBy("blocks.createdAt", "desc")
    .orderBy("blocks.id", "desc")
    .limit(limit + 1);
  if (lastKey) {
    query = query.where(sql<boolean>`(blocks.created_at, blocks.id) < (${sql.join(lastKey)})`);
  }
  const rows = await query.execute();

  const blocks = rows.map((row) => ({
    id: row.id,
    officeTitle: row.officeTitle,
    // An office does not show its owner's name.
    authorName: row.officeTitle === null ? formatAuthorName(row) : null,
    createdAt: row.createdAt.toISOString(),
  }));
  return toPage(blocks, limit, ({ createdAt, id }) => [createdAt, id]);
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
