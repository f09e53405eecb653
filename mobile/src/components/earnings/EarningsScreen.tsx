import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OfficePicker } from "@/components/calendar/OfficePicker";
import {
  EmptyState,
  IconButton,
  MonthStepper,
  PagedList,
  Screen,
  StackHeader,
  Text,
} from "@/components/ui";
import { useEarnings } from "@/hooks/earnings/useEarnings";
import { useOwnOffices } from "@/hooks/editor/useOwnOffices";

import { EarningsByOffice } from "./EarningsByOffice";
import { EarningsChart } from "./EarningsChart";
import { EarningsFigures } from "./EarningsFigures";
import { EarningsRowCard } from "./EarningsRowCard";
import { StatementBar } from "./StatementBar";

export function EarningsScreen(): ReactNode {
  const { t } = useTranslation("earnings");
  const [officeId, setOfficeId] = useState<string>();
  // Drafts are omitted, because they have no bookings.
  const offices = useOwnOffices().data?.filter((office) => office.status !== "draft") ?? [];
  const { query, position, summary, rows, selectMonth } = useEarnings(officeId);

  const header = (
    <View className="gap-3">
      {offices.length > 1 && (
        <OfficePicker
          offices={offices}
          officeId={officeId}
          onChange={setOfficeId}
          allOfficesLabel={t("allOffices")}
        />
      )}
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
      {summary && <EarningsByOffice offices={summary.offices} />}
      {rows !== undefined && rows.length > 0 && (
        <Text role="heading" variant="heading" className="pt-3">
          {t("rows.title")}
        </Text>
      )}
    </View>
  );

  return (
    <Screen>
      <StackHeader title={t("title")}>
        <IconButton
          icon="receipt"
          label={t("yearly.title")}
          onPress={() => router.navigate("/yearly-statement")}
        />
      </StackHeader>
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
