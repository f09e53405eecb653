import { calculatePriceBreakdown, parsePrice, type Period } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormTextField, Text } from "@/components/ui";
import type { priceFormSchema } from "@/helpers/editor/priceForm";
import { useFormatter } from "@/hooks/ui/useFormatter";
import type { FormOf } from "@/hooks/ui/useValidatedForm";

interface PriceFieldProps {
  control: FormOf<typeof priceFormSchema>["control"];
  period: Period;
  /** Undefined when too few other owners in the city have a price for `period`. */
  medianCents: number | undefined;
}

export function PriceField({ control, period, medianCents }: PriceFieldProps): ReactNode {
  const { t } = useTranslation(["editor", "common", "statistics"]);
  const { formatCompactMoney, formatPeriodHours } = useFormatter();
  const text = useWatch({ control, name: period }) ?? "";

  function describePrice(): string {
    if (text.trim() === "") return t("prices.notOffered");
    const price = parsePrice(text);
    if (!price.success) return t("prices.range");

    const { subtotalCents, totalCents } = calculatePriceBreakdown([{ priceCents: price.value }]);
    return t("prices.breakdown", {
      payout: formatCompactMoney(subtotalCents),
      total: formatCompactMoney(totalCents),
    });
  }

  return (
    <View className="gap-0.5">
      <FormTextField
        control={control}
        name={period}
        label={`${t(`common:periods.${period}`)} · ${formatPeriodHours(period)}`}
        hint={describePrice()}
        prefix="R$"
        keyboardType="decimal-pad"
        autoComplete="off"
      />
      {medianCents !== undefined && (
        <Text variant="label" color="brand-text">
          {t("statistics:medianPrice", { price: formatCompactMoney(medianCents) })}
        </Text>
      )}
    </View>
  );
}
