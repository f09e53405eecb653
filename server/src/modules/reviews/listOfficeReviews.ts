import type { OfficeReview, Page, PageQuery } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import { readPageRows, toPage } from "../../http/paging";
import { getVisibleOffice } from "../officeAccess/officeLookups";
import { isOfficeVisibleTo } from "../officeAccess/visibility";
import { formatAuthorName } from "./authorName";

export async function listOfficeReviews(
  { db }: Dependencies,
  viewerId: string,
  officeId: string,
  pageQuery: PageQuery,
): Promise<Page<OfficeReview>> {
  // A block made from a booking hides no review, so that the owner can still reply to it.
  const blockedIds = db
    .selectFrom("userBlocks")
    .select("blockedId")
    .where("blockerId", "=", viewerId)
    .where("bookingId", "is", null);
  const query = db
    .selectFrom("reviews")
    .innerJoin("offices", "offices.id", "reviews.officeId")
    .innerJoin("users", "users.id", "reviews.authorId")
    .leftJoin("reviewReplies as replies", (join) =>
      join.onRef("reviewId", "=", "reviews.id").on("replies.authorId", "not in", blockedIds),
    )
    .select(["reviews.id", "reviews.authorId", "stars", "reviews.text", "reviews.createdAt"])
    .select(["fullName", "deletedAt"])
    .select(["replies.authorId as replyAuthorId", "replies.text as replyText"])
    .select(["replies.createdAt as replyCreatedAt", "replies.hiddenAt as replyHiddenAt"])
    .where("officeId", "=", officeId)
    .where(isOfficeVisibleTo(viewerId))
    .where("reviews.hiddenAt", "is", null)
    .where("reviews.authorId", "not in", blockedIds);
  const rows = await readPageRows(query, ["reviews.createdAt", "reviews.id"], "desc", pageQuery);
  // An office with reviews is visible, so only an empty page needs the check.
  if (rows.length === 0) await getVisibleOffice(db, viewerId, officeId);

  const reviews = rows.map((row) => ({
    id: row.id,
    officeId,
    stars: row.stars,
    text: row.text,
    authorName: formatAuthorName(row),
    isOwn: row.authorId === viewerId,
    reply:
      row.replyText && row.replyCreatedAt && !row.replyHiddenAt
        ? { text: row.replyText, createdAt: row.replyCreatedAt.toISOString() }
        : null,
    isOwnReplyHidden: row.replyAuthorId === viewerId && row.replyHiddenAt !== null,
    createdAt: row.createdAt.toISOString(),
  }));
  return toPage(reviews, pageQuery.limit, ({ createdAt, id }) => [createdAt, id]);
}
