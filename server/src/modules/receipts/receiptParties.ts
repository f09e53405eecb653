import type { Selectable } from "kysely";

import type { Database, Transaction } from "../../db/database";
import type { ReceiptParties } from "../../db/schema";
import { BRASILIA_TIME_ZONE, toLocalDate } from "../../time/timeZones";

export type ReceiptPartiesRow = Selectable<ReceiptParties>;

/** Copies the parties' current data. Call it in the transaction that records the payment as paid. */
export async function storeReceiptParties(
  transaction: Transaction,
  paymentId: string,
  paidAt: Date,
): Promise<void> {
  // The statements use the same time zone, so a payment has one date and one tax year.
  const paymentDate = toLocalDate(paidAt, BRASILIA_TIME_ZONE);
  const parties = transaction
    .selectFrom("payments")
    .innerJoin("offices", "offices.id", "payments.officeId")
    // A late payment can succeed after either account was deleted.
    .leftJoin("users as payers", (join) =>
      join.onRef("payers.id", "=", "payments.dentistId").on("payers.deletedAt", "is", null),
    )
    .leftJoin("users as owners", (join) =>
      join.onRef("owners.id", "=", "offices.ownerId").on("owners.deletedAt", "is", null),
    )
    .select(["payments.id", "payers.fullName", "payers.taxId"])
    .select(["owners.fullName as ownerName", "owners.taxId as ownerTaxId"])
    .select(({ val }) => [val(paymentDate).as("paymentDate"), "offices.nickname"])
    .where("payments.id", "=", paymentId);
  await transaction
    .insertInto("receiptParties")
    .columns([
      "paymentId",
      "payerName",
      "payerTaxId",
      "ownerName",
      "ownerTaxId",
      "paymentDate",
      "officeNickname",
    ])
    .expression(parties)
    .execute();
}

/** Undefined if the booking is not paid. */
export function findReceiptParties(
  db: Database,
  bookingId: string,
): Promise<ReceiptPartiesRow | undefined> {
  return db
    .selectFrom("receiptParties")
    .innerJoin("bookings", "bookings.paymentId", "receiptParties.paymentId")
    .selectAll("receiptParties")
    .where("bookings.id", "=", bookingId)
    .executeTakeFirst();
}

/** Each distinct name and tax id of the user that a receipt holds, in either role. */
export function listReceiptIdentities(
  db: Database,
  userId: string,
): Promise<{ fullName: string | null; taxId: string | null }[]> {
  const receipts = db
    .selectFrom("receiptParties")
    .innerJoin("bookings", "bookings.paymentId", "receiptParties.paymentId");
  return receipts
    .select(["payerName as fullName", "payerTaxId as taxId"])
    .where("dentistId", "=", userId)
    .union(
      receipts
        .select(["ownerName as fullName", "ownerTaxId as taxId"])
        .where("ownerId", "=", userId),
    )
    .orderBy("taxId")
    .execute();
}

export async function anonymizeReceipts(transaction: Transaction, userId: string): Promise<void> {
  const paymentIds = transaction.selectFrom("bookings").select("paymentId");
  await transaction
    .updateTable("receiptParties")
    .set({ payerName: null, payerTaxId: null })
    .where("paymentId", "in", paymentIds.where("dentistId", "=", userId))
    .execute();
  await transaction
    .updateTable("receiptParties")
    .set({ ownerName: null, ownerTaxId: null, officeNickname: null })
    .where("paymentId", "in", paymentIds.where("ownerId", "=", userId))
    .execute();
}
