import { excludeSlots, type SlotChange } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui";
import { useSlotFormatter } from "@/hooks/bookings/useSlotFormatter";

/** Lists each slot that changes, and leaves out those that the booking keeps. */
export function SlotChangeRows({ oldSlots, newSlots }: SlotChange): ReactNode {
  const { t } = useTranslation("reschedule");
  const { formatSlotList } = useSlotFormatter();

  return (
    <View accessible>
      <Text variant="label" color="muted">
        {t("from", { slots: formatSlotList(excludeSlots(oldSlots, newSlots)) })}
      </Text>
      <Text variant="label" className="font-semibold">
        {t("to", { slots: formatSlotList(excludeSlots(newSlots, oldSlots)) })}
      </Text>
    </View>
  );
}
