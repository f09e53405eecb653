import type { BookingSlot } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, DetailSection, Text } from "@/components/ui";
import { useFormatter } from "@/hooks/ui/useFormatter";

const COLLAPSED_SLOT_COUNT = 4;

export function SlotsSection({ slots }: { slots: BookingSlot[] }): ReactNode {
  const { t } = useTranslation(["bookings", "common"]);
  const { formatDate, formatMoney, formatPeriodHours } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSlots = isExpanded ? slots : slots.slice(0, COLLAPSED_SLOT_COUNT);

  return (
    <DetailSection title={t("slots.title")}>
      {visibleSlots.map(({ date, period, priceCents, startsAt }) => (
        <View key={startsAt} accessible className="flex-row items-center gap-3 py-3">
          <View className="flex-1">
            <Text className="font-medium">{formatDate(date)}</Text>
            <Text variant="label" color="muted">
              {t(`common:periods.${period}`)} · {formatPeriodHours(period)}
            </Text>
          </View>
          <Text className="font-semibold">{formatMoney(priceCents)}</Text>
        </View>
      ))}
      {visibleSlots.length < slots.length && (
        <Button
          label={t("slots.showAll", { slotCount: slots.length })}
          variant="ghost"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Text variant="caption" color="muted" className="pt-2">
        {t("slots.localTime")}
      </Text>
    </DetailSection>
  );
}
