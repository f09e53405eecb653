import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Chip, Text } from "@/components/ui";
import { getSlotKey } from "@/helpers/office/slots";
import { useSlotFormatter } from "@/hooks/bookings/useSlotFormatter";
import type { SlotSelection } from "@/hooks/office/useSlotSelection";

/** Lists every selected slot, including those outside the calendar's visible month. */
export function SelectedSlots({ selection }: { selection: SlotSelection }): ReactNode {
  const { t } = useTranslation("office");
  const { formatSlots } = useSlotFormatter();

  return (
    <View>
      <View className="flex-row items-center justify-between">
        <Text role="heading" className="shrink font-semibold">
          {t("availability.selection")}
        </Text>
        <Button
          label={t("availability.clear")}
          variant="ghost"
          size="compact"
          className="-mr-3"
          onPress={selection.clearSlots}
        />
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {selection.slots.map((slot) => (
          <Chip
            key={getSlotKey(slot)}
            role="button"
            label={formatSlots([slot])}
            accessibilityLabel={t("availability.remove", { slot: formatSlots([slot]) })}
            trailingIcon="close"
            isSelected
            onPress={() => selection.toggleSlot(slot)}
          />
        ))}
      </View>
    </View>
  );
}
