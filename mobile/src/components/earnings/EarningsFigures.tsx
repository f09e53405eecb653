import type { MonthTotals } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FigureCard } from "@/components/ui";
import { useFormatter } from "@/hooks/ui/useFormatter";

export function EarningsFigures({ totals }: { totals: MonthTotals }): ReactNode {
  const { t } = useTranslation("earnings");
  const { formatMoney } = useFormatter();
  const { netCents, grossCents, refundedCents } = totals;
  return (
    <View className="gap-3">
      <FigureCard
        label={t("figures.net")}
        value={formatMoney(netCents)}
        icon="bank"
        tone={netCents < 0 ? "danger" : "brand"}
        variant="display"
      />
      <View className="flex-row flex-wrap gap-3">
        <FigureCard label={t("figures.gross")} value={formatMoney(grossCents)} icon="money" />
        <FigureCard
          label={t("figures.refunded")}
          value={formatMoney(refundedCents)}
          icon="refund"
        />
      </View>
    </View>
  );
}
