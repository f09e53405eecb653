import type { ReviewReply } from "@meumocho/contracts";

import { lockUser } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import { createNotFoundError, ProblemError } from "../../http/problem";

/** Creates the review's only reply, or replaces its `text`. */
export function replyToReview(
  { clock, db }: Dependencies,
  authorId: string,
  reviewId: string,
  text: string,
): Promise<ReviewReply> {
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, authorId);
    const { ownerId } = await transaction
      .selectFrom("reviews")
      .innerJoin("offices", "offices.id", "reviews.officeId")
      .select("ownerId")
      .where("reviews.id", "=", reviewId)
      .where("hiddenAt", "is", null)
      .executeTakeFirstOrThrow(() => createNotFoundError("review", reviewId));
    if (ownerId !== authorId) {
      throw new ProblemError("wrong_party", "Only the office's owner can reply to its review");
    }

    const { createdAt } = await transaction
      .insertInto("reviewReplies")
      .values({ reviewId, authorId, text, createdAt: clock.now() })
      .onConflict((conflict) =>
        conflict
          .column("reviewId")
          .doUpdateSet({ text })
          .where("reviewReplies.hiddenAt", "is", null),
      )
      .returning("createdAt")
      .executeTakeFirstOrThrow(
        () => new ProblemError("reply_hidden", `The reply to review ${reviewId} is hidden`),
      );
    return { text, createdAt: createdAt.toISOString() };
  });
}
