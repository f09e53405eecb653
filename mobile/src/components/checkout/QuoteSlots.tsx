import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, DetailSection, Text } from "@/components/ui";
import { getSlotKey, type PricedSlot } from "@/helpers/office/slots";
import { useFormatter } from "@/hooks/ui/useFormatter";

const COLLAPSED_ROW_COUNT = 3;

interface QuoteSlotsProps {
  slots: PricedSlot[];
  isSeries: boolean;
}

/** A long list starts collapsed, which keeps the total in view. */
export function QuoteSlots({ slots, isSeries }: QuoteSlotsProps): ReactNode {
  const { t } = useTranslation(["checkout", "common"]);
  const { formatDate, formatMoney, formatPeriodHours } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && slots.length > COLLAPSED_ROW_COUNT + 1;
  const countText = t("periodCount", { count: slots.length });

  return (
    <View>
      <DetailSection title={isSeries ? `${t("weeklySeries")} · ${countText}` : countText}>
        {(isCollapsed ? slots.slice(0, COLLAPSED_ROW_COUNT) : slots).map((slot) => (
          <View key={getSlotKey(slot)} accessible className="flex-row items-center gap-4 py-2.5">
            <View className="flex-1">
              <Text className="font-medium">{formatDate(slot.date)}</Text>
              <Text variant="label" color="muted">
                {t(`common:periods.${slot.period}`)} · {formatPeriodHours(slot.period)}
              </Text>
            </View>
            <Text>{formatMoney(slot.priceCents)}</Text>
          </View>
        ))}
      </DetailSection>
      {isCollapsed && (
        <Button
          label={t("showAllSlots", { slotCount: slots.length })}
          variant="tinted"
          size="compact"
          className="mb-2"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Text variant="caption" color="muted">
        {t("localTime")}
      </Text>
    </View>
  );
}
