import {
  HOLD_MINUTES,
  PAYMENT_METHODS,
  PIX_REFUND_WINDOW_DAYS,
  type Quote,
} from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TaxIdField } from "@/components/account/TaxIdField";
import {
  Button,
  DetailRow,
  DetailSection,
  Notice,
  OptionList,
  Sheet,
  SubmitButton,
} from "@/components/ui";
import type { Checkout } from "@/hooks/checkout/useCheckout";
import { useTaxIdForm } from "@/hooks/checkout/useTaxIdForm";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { PaymentFailureNotice } from "./PaymentFailureNotice";

interface PaymentSheetProps {
  checkout: Checkout;
  quote: Quote;
}

export function PaymentSheet({ checkout, quote }: PaymentSheetProps): ReactNode {
  const { t } = useTranslation(["checkout", "bookings"]);
  const { formatMoney } = useFormatter();
  const taxIdForm = useTaxIdForm(handlePay);
  const { isPaying, outdatedTotalCents = quote.totalCents } = checkout;
  const hasNewTotal = outdatedTotalCents !== quote.totalCents;
  const isTaxIdRequired = checkout.rejectionReason === "tax_id_required";
  const amount = formatMoney(quote.totalCents);
  useAnnouncement(isTaxIdRequired ? t("payment.rejections.tax_id_required") : undefined);

  function handlePay(): Promise<void> {
    return checkout.payQuote(quote);
  }

  const footer = isTaxIdRequired ? (
    <SubmitButton label={t("payment.saveAndPay", { amount })} form={taxIdForm} />
  ) : (
    <>
      {!isPaying && (
        <PaymentFailureNotice
          checkout={checkout}
          totalCents={quote.totalCents}
          onRetry={handlePay}
        />
      )}
      <Button
        label={t(hasNewTotal ? "payment.confirmNewTotal" : "payment.pay", { amount })}
        isLoading={isPaying}
        requiresNetwork
        onPress={handlePay}
      />
    </>
  );

  return (
    <Sheet
      title={t("payment.title")}
      isOpen={checkout.isSheetOpen}
      onClose={() => checkout.setIsSheetOpen(false)}
      footer={footer}
    >
      {isTaxIdRequired && (
        <>
          <Notice tone="warning" message={t("payment.rejections.tax_id_required")} />
          <TaxIdField control={taxIdForm.control} name="taxId" hint={t("payment.taxIdHint")} />
        </>
      )}
      {checkout.method === "pix" && quote.exceedsPixRefundWindow && (
        <Notice
          tone="warning"
          title={t("payment.pixRefundTitle", { days: PIX_REFUND_WINDOW_DAYS })}
          message={t("payment.pixRefundMessage", { days: PIX_REFUND_WINDOW_DAYS })}
        />
      )}
      <DetailSection>
        <OptionList
          options={PAYMENT_METHODS.map((method) => ({
            value: method,
            label: t(`payment.methods.${method}`),
            description: t(`payment.hints.${method}`, { minutes: HOLD_MINUTES[method] }),
          }))}
          value={checkout.method}
          isDisabled={isPaying || taxIdForm.isSubmitting}
          onChange={checkout.selectMethod}
        />
        <DetailRow label={t("bookings:amounts.total")} value={amount} isEmphasized />
      </DetailSection>
    </Sheet>
  );
}
