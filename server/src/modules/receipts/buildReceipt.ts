import {
  formatBrazilianDate,
  formatCep,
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
import type { ReceiptPartiesRow } from "./receiptParties";
import { RECEIPT_TEXT } from "./receiptText";
import type { Receipt, ReceiptRow } from "./renderReceipt";

/** The viewer's own view, with the slots that were paid for and the address in every status. */
interface PaidBooking extends Omit<Booking, "slots" | "address"> {
  slots: PricedSlot[];
  address: NonNullable<Booking["address"]>;
}

function getRefundLabelKey({
  cause,
  status,
}: RefundItem): "refundPending" | "chargeback" | "refunded" {
  if (status !== "succeeded") return "refundPending";
  return cause === "chargeback" ? "chargeback" : "refunded";
}

function buildTaxIdRow(taxId: string | null): ReceiptRow {
  return { label: taxId?.length === 11 ? "CPF" : "CNPJ", value: taxId && formatTaxId(taxId) };
}

function formatAddress({ street, number, complement, cep }: PaidBooking["address"]): string {
  return [street, number, complement, cep && `CEP ${formatCep(cep)}`].filter(Boolean).join(", ");
}

/** `parties` is undefined if `booking` is not paid. */
export function buildReceipt(
  config: Config,
  booking: PaidBooking,
  parties: ReceiptPartiesRow | undefined,
  language: Language,
): Receipt {
  if (booking.viewerRole !== "dentist") {
    throw new ProblemError("wrong_party", "Only the booking's dentist can download its receipt");
  }
  if (!parties) {
    throw new ProblemError("booking_not_paid", `Booking ${booking.id} is not paid`);
  }

  const { office } = booking;
  const text = RECEIPT_TEXT[language];
  const paymentDate = formatBrazilianDate(parties.paymentDate);

  // The owner and the address are disclosed at confirmation, and stay after a cancellation.
  const wasConfirmed = booking.confirmedAt !== null;
  const partyRows: ReceiptRow[] = [
    { label: text.payer, value: parties.payerName },
    buildTaxIdRow(parties.payerTaxId),
    { label: text.owner, value: wasConfirmed ? parties.ownerName : null },
    buildTaxIdRow(wasConfirmed ? parties.ownerTaxId : null),
    {
      label: text.office,
      value: `${office.title}\n${office.neighbourhood}, ${office.city} - ${office.uf}`,
    },
    { label: text.address, value: wasConfirmed ? formatAddress(booking.address) : null },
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
