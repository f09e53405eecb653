import type { Database } from "../../db/database";
import { createNotFoundError, ProblemError } from "../../http/problem";
import { getVisibleOffice } from "../officeAccess/officeLookups";

export interface ContentReference {
  kind: "office" | "review" | "reply";
  /** For a reply, the id of its review. */
  id: string;
}

interface Content {
  authorId: string;
  officeId: string;
  /** Set when `kind` is "review" or "reply". */
  reviewId?: string;
  /** Set when `kind` is "office". */
  officeTitle?: string;
}

async function getVisibleContent(
  db: Database,
  userId: string,
  { kind, id }: ContentReference,
): Promise<Content> {
  if (kind === "office") {
    const { ownerId, title } = await getVisibleOffice(db, userId, id);
    return { authorId: ownerId, officeId: id, officeTitle: title };
  }
  const review = await db
    .selectFrom("reviews")
    .select(["authorId", "officeId", "id as reviewId"])
    .where("id", "=", id)
    .where("hiddenAt", "is", null)
    .executeTakeFirstOrThrow(() => createNotFoundError("review", id));
  if (kind === "review") return review;

  const { authorId } = await db
    .selectFrom("reviewReplies")
    .select("authorId")
    .where("reviewId", "=", id)
    .where("hiddenAt", "is", null)
    .executeTakeFirstOrThrow(() => createNotFoundError("reply", id));
  return { ...review, authorId };
}

/** An office, a review or a reply that the user can see and that another user wrote. */
export async function getOtherUserContent(
  db: Database,
  userId: string,
  reference: ContentReference,
): Promise<Content> {
  const content = await getVisibleContent(db, userId, reference);
  if (content.authorId === userId) {
    throw new ProblemError(
      "own_content",
      `The caller is the author of ${reference.kind} ${reference.id}`,
    );
  }
  return content;
}
