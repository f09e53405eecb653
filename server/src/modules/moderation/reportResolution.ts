import type { NotificationType } from "@meumocho/contracts";
import { expressionBuilder, sql, type Expression, type SqlBool } from "kysely";

import type { Transaction } from "../../db/database";
import { lockOffice } from "../../db/locks";
import type { DB } from "../../db/schema";
import type { TransactionDependencies } from "../../dependencies";
import { createNotFoundError } from "../../http/problem";
import { getBookingRow, incrementBookingVersions, type BookingRow } from "../bookings/bookingRows";
import { createBookingNotification } from "../notifications/createBookingNotification";

const OUTCOME_NOTIFICATIONS = {
  dismissed: "report_dismissed",
  refunded: "report_refunded",
  user_suspended: "report_upheld",
} satisfies Record<string, NotificationType>;

interface Outcome {
  resolution: keyof typeof OUTCOME_NOTIFICATIONS;
  amountCents?: number;
}

const builder = expressionBuilder<DB, "reports">();

/**
 * Resolves the open reports that match `filter`, and notifies those who reported a booking. The
 * caller holds the locks of the reports' offices.
 */
async function resolveReports(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  filter: Expression<SqlBool>,
  { resolution, amountCents }: Outcome,
): Promise<{ reportCount: number }> {
  const reports = await transaction
    .updateTable("reports")
    .set({ resolution, resolvedAt: dependencies.clock.now() })
    .where(filter)
    .where("resolvedAt", "is", null)
    .returning(["reporterId", "bookingId"])
    .execute();

  for (const { reporterId, bookingId } of reports) {
    if (bookingId === null) continue;
    await incrementBookingVersions(transaction, [await getBookingRow(transaction, bookingId)]);
    await createBookingNotification(dependencies, transaction, {
      type: OUTCOME_NOTIFICATIONS[resolution],
      userId: reporterId,
      bookingIds: [bookingId],
      amountCents,
    });
  }
  return { reportCount: reports.length };
}

export async function dismissReport(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  reportId: string,
): Promise<void> {
  const { officeId } = await transaction
    .selectFrom("reports")
    .select("officeId")
    .where("id", "=", reportId)
    .executeTakeFirstOrThrow(() => createNotFoundError("report", reportId));
  await lockOffice(transaction, officeId);

  const filter = builder("id", "=", reportId);
  const { reportCount } = await resolveReports(dependencies, transaction, filter, {
    resolution: "dismissed",
  });
  if (reportCount === 0) throw new Error(`Report ${reportId} is already resolved`);
}

/** Resolves the dentist's report of `booking` as refunded. The owner's report stays open. */
export async function resolveRefundedReport(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  booking: BookingRow,
  amountCents: number,
): Promise<void> {
  const filter = builder.and({ bookingId: booking.id, reporterId: booking.dentistId });
  await resolveReports(dependencies, transaction, filter, { resolution: "refunded", amountCents });
}

/**
 * Resolves the other parties' reports of the suspended user's bookings. A dentist's report stays
 * open unless its booking is in `cancelledBookings`, because its refund is still to be decided.
 */
export async function resolveReportsAgainstUser(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  userId: string,
  cancelledBookings: BookingRow[],
): Promise<void> {
  const cancelledIds = cancelledBookings.map(({ id }) => id);
  const filter = sql<boolean>`reporter_id <> ${userId} and booking_id in (
    select id from bookings where dentist_id = ${userId} or id = any(${cancelledIds})
  )`;
  await resolveReports(dependencies, transaction, filter, { resolution: "user_suspended" });
}
