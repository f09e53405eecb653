import { addDays } from "@meumocho/contracts";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, FigureCard } from "@/components/ui";
import { useAgenda } from "@/hooks/agenda/useAgenda";
import { useToday } from "@/hooks/api/useToday";
import { useBadges } from "@/hooks/notifications/useBadges";
import { useOwnerStatistics } from "@/hooks/statistics/useOfficeStatistics";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { SummaryDay } from "./SummaryDay";

export function OwnerSummary(): ReactNode {
  const { t } = useTranslation("calendar");
  const { formatCompactMoney, formatShortMonth } = useFormatter();
  const today = useToday();
  const tomorrow = addDays(today, 1);
  const agendaQuery = useAgenda({ date: today, endDate: tomorrow });
  const { pendingRequestCount } = useBadges();
  const earnings = useOwnerStatistics()?.earnings;

  return (
    <View className="gap-3">
      <Card className="p-0">
        <SummaryDay name={t("agenda.today")} date={today} query={agendaQuery} />
        <View className="h-px bg-divider" />
        <SummaryDay name={t("summary.tomorrow")} date={tomorrow} query={agendaQuery} />
      </Card>
      <View className="flex-row flex-wrap gap-3">
        <FigureCard
          label={t("summary.requests")}
          value={String(pendingRequestCount)}
          icon="hourglass"
          tone={pendingRequestCount > 0 ? "warning" : "neutral"}
          onPress={() => router.navigate("/advertiser/bookings?segment=requests")}
        />
        <FigureCard
          label={t("summary.earnings", {
            month: formatShortMonth(earnings?.month ?? today.slice(0, 7)),
          })}
          value={earnings ? formatCompactMoney(earnings.netCents) : "–"}
          icon="chart"
          tone="brand"
          onPress={() => router.navigate("/earnings")}
        />
      </View>
    </View>
  );
}
