import type { ReportInput } from "@meumocho/contracts";
import type { Insertable } from "kysely";

import type { Transaction } from "../../db/database";
import { lockUser } from "../../db/locks";
import type { Reports } from "../../db/schema";
import type { Dependencies } from "../../dependencies";
import { assertRowQuota } from "../rateLimits/rowQuota";
import { getOtherUserContent, type ContentReference } from "./content";

const MAX_OPEN_REPORTS_PER_USER = 100;

/**
 * A repeated report updates the reporter's open one, and keeps its `text` unless it has a new one.
 * The caller holds the reporter's lock.
 */
export async function saveReport(
  transaction: Transaction,
  report: Insertable<Reports>,
): Promise<void> {
  await transaction
    .insertInto("reports")
    .values(report)
    .onConflict((conflict) =>
      conflict
        .columns(["reporterId", "officeId", "reviewId", "isAboutReply", "bookingId"])
        .where("resolvedAt", "is", null)
        .doUpdateSet({ reason: report.reason, text: report.text ?? undefined }),
    )
    .execute();
  const openReports = transaction
    .selectFrom("reports")
    .where("reporterId", "=", report.reporterId)
    .where("resolvedAt", "is", null);
  await assertRowQuota(openReports, MAX_OPEN_REPORTS_PER_USER, "report_limit_reached");
}

export async function createReport(
  { clock, db }: Dependencies,
  reporterId: string,
  reference: ContentReference,
  input: ReportInput,
): Promise<void> {
  const { officeId, reviewId } = await getOtherUserContent(db, reporterId, reference);
  const target = { officeId, reviewId, isAboutReply: reference.kind === "reply" };
  await db.transaction().execute(async (transaction) => {
    await lockUser(transaction, reporterId);
    await saveReport(transaction, { ...input, ...target, reporterId, createdAt: clock.now() });
  });
}
