import type { Transaction } from "../../db/database";

/** Adds a review to the office's rating or, with negative values, removes one. */
export async function adjustOfficeRating(
  transaction: Transaction,
  officeId: string,
  change: { stars: number; reviewCount: number },
): Promise<void> {
  await transaction
    .updateTable("offices")
    .set((builder) => ({
      ratingSum: builder("ratingSum", "+", change.stars),
      ratingCount: builder("ratingCount", "+", change.reviewCount),
    }))
    .where("id", "=", officeId)
    .execute();
}
