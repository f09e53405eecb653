import { HOLD_MINUTES, PAYMENT_METHODS, type Quote } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { hasErrorCode } from "@/api/ApiError";
import {
  Button,
  DetailRow,
  DetailSection,
  ErrorNotice,
  Notice,
  OptionRow,
  Sheet,
} from "@/components/ui";
import { openBookingsTab } from "@/helpers/checkout/navigation";
import type { Checkout } from "@/hooks/checkout/useCheckout";
import { useFormatter } from "@/hooks/ui/useFormatter";

interface PaymentSheetProps {
  checkout: Checkout;
  quote: Quote;
}

export function PaymentSheet({ checkout, quote }: PaymentSheetProps): ReactNode {
  const { t } = useTranslation(["checkout", "bookings", "errors"]);
  const { formatMoney } = useFormatter();
  const { error, isPaying, outdatedTotalCents = quote.totalCents } = checkout;
  const hasNewTotal = outdatedTotalCents !== quote.totalCents;
  const amount = formatMoney(quote.totalCents);

  function handlePay(): Promise<void> {
    return checkout.payQuote(quote);
  }

  function renderFailure(): ReactNode {
    if (hasNewTotal) {
      const totals = { previous: formatMoney(outdatedTotalCents), current: amount };
      return (
        <Notice
          tone="danger"
          title={t("payment.priceChangedTitle")}
          message={t("payment.priceChangedMessage", totals)}
        />
      );
    }
    if (hasErrorCode(error, "too_many_unpaid_checkouts")) {
      const action = { label: t("openBookings"), onPress: openBookingsTab };
      return <Notice tone="danger" message={t(`errors:request.${error.code}`)} action={action} />;
    }
    return <ErrorNotice error={error} onRetry={handlePay} />;
  }

  return (
    <Sheet
      title={t("payment.title")}
      isOpen={checkout.isSheetOpen}
      onClose={() => checkout.setIsSheetOpen(false)}
      footer={
        <>
          {!isPaying && renderFailure()}
          <Button
            label={t(hasNewTotal ? "payment.confirmNewTotal" : "payment.pay", { amount })}
            isLoading={isPaying}
            requiresNetwork
            onPress={handlePay}
          />
        </>
      }
    >
      <DetailSection>
        <View role="radiogroup">
          {PAYMENT_METHODS.map((method) => (
            <OptionRow
              key={method}
              role="radio"
              label={t(`payment.methods.${method}`)}
              description={t(`payment.hints.${method}`, { minutes: HOLD_MINUTES[method] })}
              isChecked={method === checkout.method}
              isDisabled={isPaying}
              onPress={() => checkout.setMethod(method)}
            />
          ))}
        </View>
        <DetailRow label={t("bookings:amounts.total")} value={amount} isEmphasized />
      </DetailSection>
    </Sheet>
  );
}
