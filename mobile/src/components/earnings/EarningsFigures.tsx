import type { MonthTotals } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text } from "@/components/ui";
import type { IconName } from "@/constants/icons";
import { useFormatter } from "@/hooks/ui/useFormatter";
import { TONES, type Tone } from "@/tokens/tones";

export function EarningsFigures({ totals }: { totals: MonthTotals }): ReactNode {
  const { t } = useTranslation("earnings");
  return (
    <View className="gap-3">
      <FigureCard
        label={t("figures.net")}
        cents={totals.netCents}
        icon="bank"
        tone={totals.netCents < 0 ? "danger" : "brand"}
        variant="display"
      />
      <View className="flex-row flex-wrap gap-3">
        <View className="min-w-[45%] grow">
          <FigureCard label={t("figures.gross")} cents={totals.grossCents} icon="money" />
        </View>
        <View className="min-w-[45%] grow">
          <FigureCard label={t("figures.refunded")} cents={totals.refundedCents} icon="refund" />
        </View>
      </View>
    </View>
  );
}

interface FigureCardProps {
  label: string;
  cents: number;
  icon: IconName;
  tone?: Tone;
  variant?: "heading" | "display";
}

function FigureCard({
  label,
  cents,
  icon,
  tone = "neutral",
  variant = "heading",
}: FigureCardProps): ReactNode {
  const { formatMoney } = useFormatter();
  const { tintClassName, textColor } = TONES[tone];
  const amount = formatMoney(cents);

  return (
    <View
      accessible
      aria-label={`${label}: ${amount}`}
      className={`gap-1 rounded-card p-3 ${tintClassName}`}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} color={textColor} />
        <Text variant="label" color={textColor} className="shrink font-medium">
          {label}
        </Text>
      </View>
      <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </Text>
    </View>
  );
}
