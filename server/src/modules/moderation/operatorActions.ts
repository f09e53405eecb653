import type { BookingReportReason, ReportReason } from "@meumocho/contracts";

import type { Database, Transaction } from "../../db/database";
import { lockOffice } from "../../db/locks";
import { createNotFoundError } from "../../http/problem";
import { adjustOfficeRating } from "../reviews/officeRating";

interface OpenReport {
  id: string;
  createdAt: Date;
  reporterId: string;
  reason: ReportReason | BookingReportReason;
  text: string | null;
  officeId: string;
  officeTitle: string;
  ownerId: string;
  bookingId: string | null;
  dentistId: string | null;
  reviewId: string | null;
  reviewText: string | null;
  /** True if the report is about the reply to `reviewId`. */
  isAboutReply: boolean;
  replyText: string | null;
}

/** Oldest first. */
export function listOpenReports(db: Database): Promise<OpenReport[]> {
  return db
    .selectFrom("reports")
    .innerJoin("offices", "offices.id", "reports.officeId")
    .leftJoin("reviews", "reviews.id", "reports.reviewId")
    .leftJoin("reviewReplies", "reviewReplies.reviewId", "reports.reviewId")
    .leftJoin("bookings", "bookings.id", "reports.bookingId")
    .select(["reports.id", "reports.createdAt", "reporterId", "reason", "reports.text"])
    .select(["reports.officeId", "title as officeTitle", "offices.ownerId"])
    .select(["reports.bookingId", "bookings.dentistId", "reports.reviewId"])
    .select(["reviews.text as reviewText", "isAboutReply", "reviewReplies.text as replyText"])
    .where("resolvedAt", "is", null)
    .orderBy("reports.createdAt")
    .execute();
}

/** Also takes the review out of the office's rating, and resolves its reports. */
export async function hideReview(
  transaction: Transaction,
  reviewId: string,
  now: Date,
): Promise<void> {
  const { officeId, stars } = await transaction
    .selectFrom("reviews")
    .select(["officeId", "stars"])
    .where("id", "=", reviewId)
    .executeTakeFirstOrThrow(() => createNotFoundError("review", reviewId));
  await lockOffice(transaction, officeId);

  const newlyHiddenReview = await transaction
    .updateTable("reviews")
    .set({ hiddenAt: now })
    .where("id", "=", reviewId)
    .where("hiddenAt", "is", null)
    .returning("id")
    .executeTakeFirst();
  if (newlyHiddenReview) {
    await adjustOfficeRating(transaction, officeId, { stars: -stars, reviewCount: -1 });
  }
  await transaction
    .updateTable("reports")
    .set({ resolution: "review_hidden", resolvedAt: now })
    .where("officeId", "=", officeId)
    .where("reviewId", "=", reviewId)
    .where("resolvedAt", "is", null)
    .execute();
}

/** Keeps the review, and resolves the reports about its reply. */
export async function hideReply(
  transaction: Transaction,
  reviewId: string,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable("reviewReplies")
    .set(({ fn, val }) => ({ hiddenAt: fn.coalesce("hiddenAt", val(now)) }))
    .where("reviewId", "=", reviewId)
    .returning("reviewId")
    .executeTakeFirstOrThrow(() => createNotFoundError("reply", reviewId));
  await transaction
    .updateTable("reports")
    .set({ resolution: "reply_hidden", resolvedAt: now })
    .where("reviewId", "=", reviewId)
    .where("isAboutReply", "=", true)
    .where("resolvedAt", "is", null)
    .execute();
}
