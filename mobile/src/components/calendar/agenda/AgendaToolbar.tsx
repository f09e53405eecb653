import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, CompactTextScope, IconButton, Text } from "@/components/ui";
import { isDateInRange, type AgendaMode } from "@/helpers/agenda/ranges";
import type { DateRange } from "@/helpers/search/dateRange";
import { useToday } from "@/hooks/api/useToday";
import { useDateRangeText } from "@/hooks/search/useDateRangeText";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

interface AgendaToolbarProps {
  mode: AgendaMode;
  range: DateRange;
  canShare: boolean;
  onStep(step: 1 | -1): void;
  onTodayPress(): void;
  onShare(): void;
}

export function AgendaToolbar({
  mode,
  range,
  canShare,
  onStep,
  onTodayPress,
  onShare,
}: AgendaToolbarProps): ReactNode {
  const { t } = useTranslation("calendar");
  const rangeText = useDateRangeText(range);
  const hasToday = isDateInRange(useToday(), range);
  useAnnouncement(rangeText);

  return (
    <View className="flex-row items-center pl-4 pr-1.5">
      <CompactTextScope>
        <Text role="heading" className="flex-1 font-semibold">
          {rangeText}
        </Text>
        {!hasToday && (
          <Button
            label={t("agenda.today")}
            variant="ghost"
            size="compact"
            className="px-1"
            onPress={onTodayPress}
          />
        )}
      </CompactTextScope>
      <IconButton
        icon="chevronLeft"
        label={t(`agenda.previous.${mode}`)}
        isRepeatable
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevronRight"
        label={t(`agenda.next.${mode}`)}
        isRepeatable
        onPress={() => onStep(1)}
      />
      <IconButton
        icon="share"
        label={t(`agenda.share.${mode}`)}
        color="brand-text"
        isDisabled={!canShare}
        onPress={onShare}
      />
    </View>
  );
}
