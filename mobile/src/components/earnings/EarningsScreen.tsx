import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState, MonthStepper, PagedList, Screen, StackHeader, Text } from "@/components/ui";
import { useEarnings } from "@/hooks/earnings/useEarnings";

import { EarningsChart } from "./EarningsChart";
import { EarningsFigures } from "./EarningsFigures";
import { EarningsRowCard } from "./EarningsRowCard";
import { StatementBar } from "./StatementBar";

export function EarningsScreen(): ReactNode {
  const { t } = useTranslation("earnings");
  const [officeId] = useState<string>();
  const { query, position, summary, rows, selectMonth } = useEarnings(officeId);

  const header = (
    <View className="gap-3">
      {position && (
        <MonthStepper
          month={position.month}
          maxMonth={position.currentMonth}
          onChange={selectMonth}
        />
      )}
      {summary && <EarningsFigures totals={summary} />}
      {summary?.history.some((totals) => totals.netCents !== 0) && (
        <EarningsChart history={summary.history} />
      )}
      {rows !== undefined && rows.length > 0 && (
        <Text role="heading" variant="heading" className="pt-3">
          {t("rows.title")}
        </Text>
      )}
    </View>
  );

  return (
    <Screen>
      <StackHeader title={t("title")} />
      <PagedList
        query={query}
        items={rows}
        renderItem={(row) => <EarningsRowCard row={row} />}
        label={t("rows.title")}
        header={header}
        emptyState={
          <EmptyState icon="money" title={t("empty.title")} message={t("empty.message")} />
        }
      />
      {position && <StatementBar month={position.month} officeId={officeId} />}
    </Screen>
  );
}
