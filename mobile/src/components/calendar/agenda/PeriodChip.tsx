import type { CalendarPeriod } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Text, Touchable } from "@/components/ui";
import { getSlotKind, type SlotKind } from "@/helpers/calendar/slotKind";
import { useTheme } from "@/hooks/ui/useTheme";
import { TONES, type Tone } from "@/tokens/tones";

const UNANSWERED_CLASSES = "border-dashed border-warning bg-warning-tint";

const APPEARANCES: Record<SlotKind, { tone: Tone; className: string }> = {
  free: { tone: "brand", className: "border-divider" },
  blocked: { tone: "danger", className: "border-transparent bg-danger-tint" },
  closed: { tone: "neutral", className: "border-transparent bg-neutral-tint" },
  held: { tone: "warning", className: "border-transparent bg-warning-tint" },
  requested: { tone: "warning", className: UNANSWERED_CLASSES },
  reschedule: { tone: "warning", className: UNANSWERED_CLASSES },
  booked: { tone: "brand", className: "border-transparent bg-brand-tint pl-1" },
};

interface PeriodChipProps {
  slot: CalendarPeriod;
  /** The office and date, for screen readers. */
  contextLabel: string;
  /** The chip is busy until the promise resolves. */
  onPress(): Promise<void>;
}

export function PeriodChip({ slot, contextLabel, onPress }: PeriodChipProps): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const { colors } = useTheme();
  const [isBusy, setIsBusy] = useState(false);
  const { period, dentistName } = slot;
  const kind = getSlotKind(slot);
  // The default is for a state that a newer server has added.
  const { tone, className } = APPEARANCES[kind] ?? APPEARANCES.closed;
  const showsState = kind !== "booked" || !dentistName;

  async function handlePress(): Promise<void> {
    setIsBusy(true);
    await onPress();
    setIsBusy(false);
  }

  return (
    <Touchable
      aria-label={`${contextLabel}, ${t(`common:periods.${period}`)}`}
      aria-valuetext={[t(`states.${kind}`), dentistName].filter(Boolean).join(", ")}
      aria-busy={isBusy}
      onPress={handlePress}
      className={`flex-1 justify-center overflow-hidden rounded-control border px-0.5 py-1 ${className}`}
    >
      {kind === "booked" && <View className="absolute inset-y-1.5 left-0 w-0.5 bg-brand" />}
      {isBusy ? (
        <ActivityIndicator color={colors.brand} />
      ) : (
        <>
          {showsState && (
            <Text
              variant="caption"
              color={TONES[tone].textColor}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {t(`states.${kind}`)}
            </Text>
          )}
          {Boolean(dentistName) && (
            <Text
              variant="caption"
              numberOfLines={showsState ? 1 : 2}
              maxFontSizeMultiplier={1.3}
              className="text-center font-medium"
            >
              {dentistName}
            </Text>
          )}
        </>
      )}
    </Touchable>
  );
}
