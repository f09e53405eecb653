import { getMovementType, type EarningsRow } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Text } from "@/components/ui";
import { openBooking, openSeries } from "@/helpers/bookings/navigation";
import { useFormatter } from "@/hooks/ui/useFormatter";

export function EarningsRowCard({ row }: { row: EarningsRow }): ReactNode {
  const { t } = useTranslation(["earnings", "common"]);
  const { formatDate, formatMoney } = useFormatter();
  const isRefund = row.kind === "refund";

  return (
    <Card
      railTone={isRefund ? "danger" : "success"}
      onPress={() =>
        row.unassignedSeriesId ? openSeries(row.unassignedSeriesId) : openBooking(row.bookingId)
      }
      className="gap-0.5 py-3"
    >
      <View className="flex-row flex-wrap gap-x-3">
        <Text numberOfLines={2} className="shrink grow basis-36 font-medium">
          {row.dentistName ?? t("common:deletedAccount")}
        </Text>
        <Text color={isRefund ? "danger-text" : "foreground"} className="font-semibold">
          {formatMoney(row.amountCents)}
        </Text>
      </View>
      <Text variant="label" color="muted" numberOfLines={1}>
        {row.officeNickname ?? row.officeTitle}
      </Text>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="muted">
          {row.unassignedSeriesId
            ? t("rows.unassignedDate")
            : t("rows.bookingDate", { date: formatDate(row.bookingDate, "short") })}
        </Text>
        <Text variant="caption" color="muted">
          {t(`rows.${getMovementType(row)}`, { date: formatDate(row.date, "short") })}
        </Text>
      </View>
    </Card>
  );
}
