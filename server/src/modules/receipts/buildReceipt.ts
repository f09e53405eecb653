import {
  formatBrazilianDate,
  formatMoney,
  formatTaxId,
  PERIOD_HOURS,
  type Booking,
  type Language,
  type PricedSlot,
  type RefundItem,
} from "@meumocho/contracts";

import type { Config } from "../../config";
import { ProblemError } from "../../http/problem";
import { toLocalDate } from "../../time/timeZones";
import type { ReceiptPartiesRow } from "./receiptParties";
import { RECEIPT_TEXT } from "./receiptText";
import type { Receipt, ReceiptRow } from "./renderReceipt";

function getRefundLabelKey({
  cause,
  status,
}: RefundItem): "refundPending" | "chargeback" | "refunded" {
  if (status !== "succeeded") return "refundPending";
  return cause === "chargeback" ? "chargeback" : "refunded";
}

/** `booking` is the viewer's own view, with the slots that were paid for. `parties` is undefined if it is not paid. */
export function buildReceipt(
  config: Config,
  booking: Omit<Booking, "slots"> & { slots: PricedSlot[] },
  parties: ReceiptPartiesRow | undefined,
  language: Language,
): Receipt {
  if (booking.viewerRole !== "dentist") {
    throw new ProblemError("wrong_party", "Only the booking's dentist can download its receipt");
  }
  if (booking.paidAt === null || !parties) {
    throw new ProblemError("booking_not_paid", `Booking ${booking.id} is not paid`);
  }

  const { office } = booking;
  const { payerName, payerTaxId: taxId, ownerName } = parties;
  const text = RECEIPT_TEXT[language];
  const paymentDate = formatBrazilianDate(toLocalDate(new Date(booking.paidAt), office.timeZone));

  const partyRows: ReceiptRow[] = [
    { label: text.payer, value: payerName },
    { label: taxId?.length === 11 ? "CPF" : "CNPJ", value: taxId && formatTaxId(taxId) },
    // The owner's name is disclosed at confirmation, and stays after a cancellation.
    { label: text.owner, value: booking.confirmedAt ? ownerName : null },
    {
      label: text.office,
      value: `${office.title}\n${office.neighbourhood}, ${office.city} - ${office.uf}`,
    },
    { label: text.payment, value: `${text.methods[booking.method]}, ${paymentDate}` },
    { label: text.booking, value: booking.id },
  ];
  const slotRows = booking.slots.map(({ date, period, priceCents }) => {
    const { start, end } = PERIOD_HOURS[period];
    return {
      label: `${formatBrazilianDate(date)}  ${text.periods[period]} ${start}–${end}`,
      value: formatMoney(priceCents, language),
    };
  });
  const refundRows = booking.refunds
    .filter((refund) => refund.status !== "reversed")
    .map((refund) => ({
      label: text[getRefundLabelKey(refund)],
      value: formatMoney(-refund.amountCents, language),
    }));
  const totalRows: ReceiptRow[] = [
    { label: text.subtotal, value: formatMoney(booking.subtotalCents, language) },
    { label: text.fee, value: formatMoney(booking.feeCents, language) },
    { label: text.total, value: formatMoney(booking.totalCents, language), isBold: true },
    ...refundRows,
  ];
  return {
    title: text.title,
    disclaimer: text.disclaimer,
    sections: [partyRows, slotRows, totalRows],
    footer: `${config.COMPANY_NAME}, CNPJ ${config.COMPANY_TAX_ID}\n${config.SUPPORT_EMAIL}`,
  };
}
