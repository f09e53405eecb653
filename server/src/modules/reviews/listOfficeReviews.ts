import type { OfficeReview, Page, PageQuery } from "@meumocho/contracts";
import { sql } from "kysely";

import type { Dependencies } from "../../dependencies";
import { decodeCursor, instantKeySchema, toPage } from "../../http/paging";
import { formatAuthorName } from "./authorName";
import { getVisibleOffice } from "./visibleOffice";

export async function listOfficeReviews(
  { db }: Dependencies,
  viewerId: string,
  officeId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<OfficeReview>> {
  const lastKey = decodeCursor(cursor, instantKeySchema);
  const blockedIds = db
    .selectFrom("userBlocks")
    .select("blockedId")
    .where("blockerId", "=", viewerId);
  let query = db
    .selectFrom("reviews")
    .innerJoin("users", "users.id", "reviews.authorId")
    .select([
      "reviews.id",
      "authorId",
      "stars",
      "text",
      "reviews.createdAt",
      "fullName",
      "deletedAt",
    ])
    .where("officeId", "=", officeId)
    .where("hiddenAt", "is", null)
    .where("authorId", "not in", blockedIds)
    .orderBy("reviews.createdAt", "desc")
    .orderBy("reviews.id", "desc")
    .limit(limit + 1);
  if (lastKey) {
    query = query.where(sql<boolean>`(reviews.created_at, reviews.id) < (${sql.join(lastKey)})`);
  }
  const rows = await query.execute();
  // A draft has no reviews, so only an empty page can be a 404.
  if (rows.length === 0) await getVisibleOffice(db, viewerId, officeId);

  const reviews = rows.map((row) => ({
    id: row.id,
    officeId,
    stars: row.stars,
    text: row.text,
    authorName: formatAuthorName(row),
    isOwn: row.authorId === viewerId,
    createdAt: row.createdAt.toISOString(),
  }));
  return toPage(reviews, limit, ({ createdAt, id }) => [createdAt, id]);
}
