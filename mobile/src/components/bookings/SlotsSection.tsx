import type { BookingSlot } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, DetailSection, Text } from "@/components/ui";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { TimeZoneNotice } from "./TimeZoneNotice";

const COLLAPSED_ROW_COUNT = 3;

interface SlotsSectionProps {
  title: string;
  slots: BookingSlot[];
}

/** A long list starts collapsed, which keeps the total in view. */
export function SlotsSection({ title, slots }: SlotsSectionProps): ReactNode {
  const { t } = useTranslation(["bookings", "common"]);
  const { formatDate, formatMoney, formatPeriodHours } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && slots.length > COLLAPSED_ROW_COUNT + 1;

  return (
    <View className="gap-2">
      <DetailSection title={title}>
        {(isCollapsed ? slots.slice(0, COLLAPSED_ROW_COUNT) : slots).map((slot) => (
          <View key={slot.startsAt} accessible className="flex-row items-center gap-4 py-2.5">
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
          label={t("slots.showAll", { slotCount: slots.length })}
          variant="tinted"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {slots[0] && <TimeZoneNotice slot={slots[0]} />}
    </View>
  );
}
