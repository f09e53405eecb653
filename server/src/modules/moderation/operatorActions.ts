import type { ReportReason } from "@meumocho/contracts";

import type { Database } from "../../db/database";
import { lockOffice } from "../../db/locks";
import { createNotFoundError } from "../../http/problem";
import { adjustOfficeRating } from "../reviews/officeRating";

interface OpenReport {
  id: string;
  createdAt: Date;
  reporterId: string;
  reason: ReportReason;
  text: string | null;
  officeId: string;
  officeTitle: string;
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
    .select(["reports.id", "reports.createdAt", "reporterId", "reason", "reports.text"])
    .select(["reports.officeId", "title as officeTitle", "reports.reviewId"])
    .select(["reviews.text as reviewText", "isAboutReply", "reviewReplies.text as replyText"])
    .where("resolvedAt", "is", null)
    .orderBy("reports.createdAt")
    .execute();
}

export async function dismissReport(db: Database, reportId: string, now: Date): Promise<void> {
  await db
    .updateTable("reports")
    .set({ resolution: "dismissed", resolvedAt: now })
    .where("id", "=", reportId)
    .where("resolvedAt", "is", null)
    .returning("id")
    .executeTakeFirstOrThrow(() => createNotFoundError("open report", reportId));
}

/** Also takes the review out of the office's rating, and resolves its reports. */
export function hideReview(db: Database, reviewId: string, now: Date): Promise<void> {
  return db.transaction().execute(async (transaction) => {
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
  });
}

/** Keeps the review, and resolves the reports about its reply. */
export function hideReply(db: Database, reviewId: string, now: Date): Promise<void> {
  return db.transaction().execute(async (transaction) => {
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
  });
}

/** Pauses the office, bars its owner from publishing it and resolves its reports. Bookings stay. */
export function suspendOffice(db: Database, officeId: string, now: Date): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const { status, suspendedAt } = await lockOffice(transaction, officeId);
    await transaction
      .updateTable("offices")
      .set({ status: status === "published" ? "paused" : status, suspendedAt: suspendedAt ?? now })
      .where("id", "=", officeId)
      .execute();
    await transaction
      .updateTable("reports")
      .set({ resolution: "office_suspended", resolvedAt: now })
      .where("officeId", "=", officeId)
      .where("reviewId", "is", null)
      .where("resolvedAt", "is", null)
      .execute();
  });
}

/** The office stays paused, because edits during the suspension skipped the publish checks. */
export async function liftSuspension(db: Database, officeId: string): Promise<void> {
  await db
    .updateTable("offices")
    .set({ suspendedAt: null })
    .where("id", "=", officeId)
    .where("suspendedAt", "is not", null)
    .returning("id")
    .executeTakeFirstOrThrow(() => createNotFoundError("suspended office", officeId));
}
