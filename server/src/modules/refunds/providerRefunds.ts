import type { RefundCause } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { ProviderRefund } from "../payments/paymentGateway";
import type { PaymentRow } from "../payments/paymentRows";
import type { RefundRow } from "./refundRows";

type StatusChange = Pick<RefundRow, "status"> &
  Partial<Pick<RefundRow, "failureCode" | "settledAt" | "reversedAt">>;

/** A status only moves forward, so a repeated or stale read returns null. */
function getStatusChange(
  storedStatus: RefundRow["status"],
  providerRefund: ProviderRefund,
  now: Date,
): StatusChange | null {
  const isOpen = storedStatus === "owed" || storedStatus === "pending";
  const failureCode = providerRefund.failureCode ?? "unknown";
  switch (providerRefund.status) {
    case "pending":
      return storedStatus === "owed" ? { status: "pending" } : null;
    case "succeeded":
      return isOpen ? { status: "succeeded", settledAt: providerRefund.settledAt ?? now } : null;
    case "failed":
      if (storedStatus === "succeeded") return { status: "reversed", failureCode, reversedAt: now };
      return isOpen ? { status: "failed", failureCode } : null;
  }
}

function getExternalCause({ idempotencyKey, isChargeback }: ProviderRefund): RefundCause {
  if (idempotencyKey !== null) return "unknown";
  return isChargeback ? "chargeback" : "dashboard";
}

/** Updates the rows of `providerRefunds`, and inserts those that have none as unassigned. */
export async function saveProviderRefunds(
  transaction: Transaction,
  { id: paymentId, officeId }: PaymentRow,
  storedRefunds: RefundRow[],
  providerRefunds: ProviderRefund[],
  now: Date,
): Promise<void> {
  for (const providerRefund of providerRefunds) {
    const { refundId: providerRefundId, idempotencyKey, split } = providerRefund;
    const sentRefund = storedRefunds.find((row) => row.providerRefundId === providerRefundId);
    const owedRefund = storedRefunds.find(
      ({ id, status }) => id === idempotencyKey && status === "owed",
    );
    const change = getStatusChange(sentRefund?.status ?? "owed", providerRefund, now);
    if (!change) continue;

    if (sentRefund) {
      // An external refund has one row per booking that it is assigned to.
      await transaction
        .updateTable("refunds")
        .set(change)
        .where((builder) => builder.and({ paymentId, providerRefundId }))
        .execute();
    } else if (owedRefund) {
      await transaction
        .updateTable("refunds")
        .set({ ...change, ...split, providerRefundId })
        .where("id", "=", owedRefund.id)
        .execute();
    } else {
      await transaction
        .insertInto("refunds")
        .values({
          ...change,
          ...split,
          providerRefundId,
          paymentId,
          ownerId: transaction.selectFrom("offices").select("ownerId").where("id", "=", officeId),
          cause: getExternalCause(providerRefund),
          createdAt: now,
        })
        .execute();
    }
  }
}
