import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { hasErrorCode } from "@/api/ApiError";
import { Chip, FormTextField, Notice, Sheet, SubmitButton, Text } from "@/components/ui";
import { listDatePrices, parseRefundAmount } from "@/helpers/remedies/ownerRefund";
import { useRefundForm } from "@/hooks/remedies/useRefundForm";
import { useFormatter } from "@/hooks/ui/useFormatter";

interface RefundSheetProps {
  booking: Booking;
  isOpen: boolean;
  onClose(): void;
}

export function RefundSheet({ booking, isOpen, onClose }: RefundSheetProps): ReactNode {
  const { t } = useTranslation("remedies");
  const { formatCompactMoney, formatDate, formatDecimal, formatMoney } = useFormatter();
  const payoutCents = booking.payoutCents ?? 0;
  const form = useRefundForm(booking, onClose);
  const amount = parseRefundAmount(
    useWatch({ control: form.control, name: "amount" }),
    payoutCents,
  );
  const amountCents = amount.success ? amount.value : 0;

  const shortcuts = [
    { name: t("refund.wholeShare"), cents: payoutCents },
    ...listDatePrices(booking)
      .filter(({ priceCents }) => priceCents < payoutCents)
      .map(({ date, priceCents }) => ({ name: formatDate(date, "short"), cents: priceCents })),
  ];
  const submitLabel = amount.success
    ? t("refund.submitAmount", { amount: formatMoney(amountCents) })
    : t("refund.submit");

  const footer = hasErrorCode(form.submitError, "idempotency_key_reused") ? (
    <Notice
      tone="danger"
      message={t("refund.alreadyRefunded")}
      action={{ label: t("refund.showBooking"), onPress: onClose }}
    />
  ) : (
    <SubmitButton label={submitLabel} form={form} />
  );

  function setAmount(cents: number): void {
    form.setValue("amount", formatDecimal(cents / 100, 2), { shouldValidate: true });
  }

  return (
    <Sheet title={t("refund.action")} isOpen={isOpen} onClose={onClose} footer={footer}>
      <Text color="muted">{t("refund.consequence", { context: booking.status })}</Text>
      <FormTextField
        control={form.control}
        name="amount"
        label={t("refund.amount")}
        hint={t(amount.success ? "refund.remainder" : "refund.maximum", {
          remainder: formatMoney(payoutCents - amountCents),
          payout: formatMoney(payoutCents),
        })}
        prefix="R$"
        keyboardType="decimal-pad"
        autoComplete="off"
      />
      <View className="flex-row flex-wrap gap-x-2">
        {shortcuts.map(({ name, cents }) => (
          <Chip
            key={name}
            role="button"
            label={`${name} · ${formatCompactMoney(cents)}`}
            onPress={() => setAmount(cents)}
          />
        ))}
      </View>
    </Sheet>
  );
}
