import { formatMoney } from "@meumocho/contracts";

import { getBookingRow } from "../../modules/bookings/bookingRows";
import { refundAsOperator } from "../../modules/bookings/discretionaryRefunds";
import { resolveRefundedReport } from "../../modules/moderation/reportResolution";
import { assignRefundManually } from "../../modules/reconciliation/manualAssignment";
import { settleRefundManually } from "../../modules/reconciliation/manualSettlement";
import { reconcilePayment } from "../../modules/reconciliation/reconcilePayment";
import { dismissUnknownRecords } from "../../modules/reconciliation/unknownRecords";
import { defineCommand } from "./command";

export const refundCommands = {
  "refund-booking": defineCommand({
    operands: ["bookingId"],
    options: ["amountCents"],
    async run(dependencies, transaction, request) {
      const { booking, amountCents, ownerCents, remainingCents } = await refundAsOperator(
        dependencies,
        transaction,
        request,
      );
      await resolveRefundedReport(dependencies, transaction, booking, amountCents);
      return `Queued a refund of ${formatMoney(amountCents, "en")} for booking ${booking.id}, with ${formatMoney(ownerCents, "en")} from the owner's share. Still refundable: ${formatMoney(remainingCents, "en")}.`;
    },
  }),

  "assign-refund": defineCommand({
    operands: ["bookingId"],
    options: ["amountCents"],
    async run({ clock }, transaction, request) {
      const { assignedCents, unassignedCents } = await assignRefundManually(
        transaction,
        request,
        clock.now(),
      );
      return `Assigned ${formatMoney(assignedCents, "en")} to booking ${request.bookingId}. Still unassigned: ${formatMoney(unassignedCents, "en")}.`;
    },
  }),

  "settle-refund": defineCommand({
    operands: ["bookingId"],
    options: ["wholePayment"],
    isReasonRequired: true,
    // Finds a refund that was repeated in the dashboard and whose webhook has not arrived.
    async readProvider(dependencies, { bookingId }) {
      const { paymentId } = await getBookingRow(dependencies.db, bookingId);
      await reconcilePayment(dependencies, paymentId);
    },
    async run(dependencies, transaction, request) {
      const amountCents = await settleRefundManually(dependencies, transaction, request);
      const subject = request.wholePayment ? "the payment of booking" : "booking";
      return `Recorded ${formatMoney(amountCents, "en")} as refunded for ${subject} ${request.bookingId}.`;
    },
  }),

  "dismiss-unknown": defineCommand({
    operands: ["paymentIntentId"],
    async run({ clock }, transaction, { paymentIntentId, reason }) {
      if (!(await dismissUnknownRecords(transaction, paymentIntentId, clock.now(), reason))) {
        throw new Error(
          `Payment ${paymentIntentId} is not listed as unknown_payment or unknown_refund`,
        );
      }
      return `Dismissed the unknown records of payment ${paymentIntentId}.`;
    },
  }),
};
