import type { ReportInput } from "@meumocho/contracts";

import { lockUser } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import { assertRowQuota } from "../rateLimits/rowQuota";
import { getOtherUserContent, type ContentReference } from "./content";

const MAX_OPEN_REPORTS_PER_USER = 100;

/** A repeated report updates the reporter's open one, and keeps its text unless it brings a new one. */
export async function createReport(
  { clock, db }: Dependencies,
  reporterId: string,
  reference: ContentReference,
  { reason, text }: ReportInput,
): Promise<void> {
  const { officeId, reviewId } = await getOtherUserContent(db, reporterId, reference);
  const isAboutReply = reference.kind === "reply";
  await db.transaction().execute(async (transaction) => {
    await lockUser(transaction, reporterId);
    await transaction
      .insertInto("reports")
      .values({
        reporterId,
        officeId,
        reviewId,
        isAboutReply,
        reason,
        text,
        createdAt: clock.now(),
      })
      .onConflict((conflict) =>
        conflict
          .columns(["reporterId", "officeId", "reviewId", "isAboutReply"])
          .where("resolvedAt", "is", null)
          .doUpdateSet({ reason, text: text ?? undefined }),
      )
      .execute();
    const openReports = transaction
      .selectFrom("reports")
      .where("reporterId", "=", reporterId)
      .where("resolvedAt", "is", null);
    await assertRowQuota(openReports, MAX_OPEN_REPORTS_PER_USER, "report_limit_reached");
  });
}
