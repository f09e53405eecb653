import {
  formatBrazilianDate,
  formatMoney,
  formatTaxId,
  PERIOD_HOURS,
  type Booking,
  type User,
} from "@meumocho/contracts";

import type { Config } from "../../config";
import { ProblemError } from "../../http/problem";
import { toLocalDate } from "../../time/timeZones";
import { RECEIPT_TEXT } from "./receiptText";
import type { Receipt, ReceiptRow } from "./renderReceipt";

/** Built from the dentist's view of the booking, so it holds nothing that they may not see. */
export function buildReceipt(config: Config, dentist: User, booking: Booking): Receipt {
  if (booking.viewerRole !== "dentist") {
    throw new ProblemError("wrong_party", "Only the booking's dentist can download its receipt");
  }
  if (booking.paidAt === null) {
    throw new ProblemError("booking_not_paid", `Booking ${booking.id} is not paid`);
  }

  const { office, refundCents } = booking;
  const { language, taxId } = dentist;
  const text = RECEIPT_TEXT[language];
  const paymentDate = formatBrazilianDate(toLocalDate(new Date(booking.paidAt), office.timeZone));
  const refundLabel = booking.refundStatus === "succeeded" ? text.refunded : text.refundPending;

  const partyRows: ReceiptRow[] = [
    { label: text.payer, value: dentist.fullName },
    { label: taxId?.length === 11 ? "CPF" : "CNPJ", value: taxId && formatTaxId(taxId) },
    { label: text.owner, value: booking.owner.fullName },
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
  const totalRows: ReceiptRow[] = [
    { label: text.subtotal, value: formatMoney(booking.subtotalCents, language) },
    { label: text.fee, value: formatMoney(booking.feeCents, language) },
    { label: text.total, value: formatMoney(booking.totalCents, language), isBold: true },
    { label: refundLabel, value: refundCents ? formatMoney(-refundCents, language) : null },
  ];
  return {
    title: text.title,
    disclaimer: text.disclaimer,
    sections: [partyRows, slotRows, totalRows],
    footer: `${config.COMPANY_NAME}, CNPJ ${config.COMPANY_TAX_ID}\n${config.SUPPORT_EMAIL}`,
  };
}
