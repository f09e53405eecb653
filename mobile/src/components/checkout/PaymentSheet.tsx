import {
  HOLD_MINUTES,
  PAYMENT_METHODS,
  PIX_REFUND_WINDOW_DAYS,
  type Quote,
} from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  DetailRow,
  DetailSection,
  FormTextField,
  Notice,
  OptionRow,
  Sheet,
  SubmitButton,
} from "@/components/ui";
import type { Checkout } from "@/hooks/checkout/useCheckout";
import { useTaxIdHint } from "@/hooks/account/useTaxIdHint";
import { useTaxIdForm } from "@/hooks/checkout/useTaxIdForm";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { PaymentFailureNotice } from "./PaymentFailureNotice";

interface PaymentSheetProps {
  checkout: Checkout;
  quote: Quote;
}

export function PaymentSheet({ checkout, quote }: PaymentSheetProps): ReactNode {
  const { t } = useTranslation(["checkout", "account", "bookings"]);
  const { formatMoney } = useFormatter();
  const taxIdHint = useTaxIdHint(t("payment.taxIdHint"));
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
          <FormTextField
            control={taxIdForm.control}
            name="taxId"
            label={t("account:personalData.taxId")}
            hint={taxIdHint}
            icon="receipt"
            // A CNPJ can contain letters, so the keyboard is not numeric.
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
        </>
      )}
      <DetailSection>
        <View role="radiogroup">
          {PAYMENT_METHODS.map((method) => (
            <OptionRow
              key={method}
              role="radio"
              label={t(`payment.methods.${method}`)}
              description={t(`payment.hints.${method}`, { minutes: HOLD_MINUTES[method] })}
              isChecked={method === checkout.method}
              isDisabled={isPaying || taxIdForm.isSubmitting}
              onPress={() => checkout.selectMethod(method)}
            />
          ))}
        </View>
        <DetailRow label={t("bookings:amounts.total")} value={amount} isEmphasized />
      </DetailSection>
      {checkout.method === "pix" && quote.exceedsPixRefundWindow && (
        <Notice
          tone="warning"
          title={t("payment.pixRefundTitle", { days: PIX_REFUND_WINDOW_DAYS })}
          message={t("payment.pixRefundMessage", { days: PIX_REFUND_WINDOW_DAYS })}
        />
      )}
    </Sheet>
  );
}
