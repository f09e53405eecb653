import type { BookingDetail, BookingEventType } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui";
import { mergeClassNames } from "@/helpers/ui/mergeClassNames";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { SlotChangeRows } from "../reschedule/SlotChangeRows";
import { CollapsibleSection } from "./CollapsibleSection";

/** The events that show `slotChange`. Under the others it would imply that the slots changed. */
const SLOT_CHANGE_TYPES: BookingEventType[] = [
  "reschedule_requested",
  "reschedule_accepted",
  "reschedule_auto_accepted",
];

export function Timeline({ events }: Pick<BookingDetail, "events">): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatInstant, formatMoney } = useFormatter();
  const latestEvent = events.at(-1);
  if (!latestEvent) return null;

  function formatEvent({ type, amountCents }: BookingDetail["events"][number]): string {
    return t(`timeline.events.${type}`, { amount: formatMoney(amountCents ?? 0) });
  }

  return (
    <CollapsibleSection title={t("timeline.title")} summary={formatEvent(latestEvent)}>
      <View className="pt-2">
        {events.map((event, index) => {
          const isLatest = index === events.length - 1;
          return (
            <View key={index} accessible className="flex-row gap-3">
              <View className="items-center">
                <View
                  className={mergeClassNames(
                    "my-1 size-3 rounded-full",
                    isLatest ? "bg-brand" : "border-2 border-outline",
                  )}
                />
                {!isLatest && <View className="w-0.5 flex-1 bg-divider" />}
              </View>
              <View className={mergeClassNames("flex-1", !isLatest && "pb-4")}>
                <Text variant="label" className="font-medium">
                  {formatEvent(event)}
                </Text>
                {event.slotChange && SLOT_CHANGE_TYPES.includes(event.type) && (
                  <SlotChangeRows {...event.slotChange} />
                )}
                <Text variant="caption" color="muted">
                  {formatInstant(event.createdAt)}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </CollapsibleSection>
  );
}
