import { CALENDAR_STATES } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui";

import { StateMarkers } from "./StateMarkers";

export function CalendarLegend(): ReactNode {
  const { t } = useTranslation("calendar");
  return (
    <View accessible className="gap-1.5 border-t border-divider p-3">
      <View className="flex-row flex-wrap gap-y-1">
        {CALENDAR_STATES.map((state) => (
          <View key={state} className="min-w-[33%] flex-row items-center gap-1 pr-2">
            <StateMarkers states={[state]} />
            <Text variant="caption">{t(`states.${state}`)}</Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="muted">
        {t("legendHint")}
      </Text>
    </View>
  );
}
