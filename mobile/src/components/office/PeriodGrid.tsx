import type { Period, PeriodPrice } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { sortPrices } from "@/helpers/office/slots";
import { mergeClassNames } from "@/helpers/ui/mergeClassNames";
import { useFormatter } from "@/hooks/ui/useFormatter";

interface PeriodState {
  isChecked: boolean;
  isUnavailable?: boolean;
  /** Shown as the cause of `isUnavailable`. */
  isOwnBooking?: boolean;
  isDisabled?: boolean;
}

interface PeriodGridProps {
  role: "checkbox" | "radio";
  prices: PeriodPrice[];
  getState(period: Period): PeriodState;
  onPress(period: Period): void;
}

/** A tile for each priced period, with its hours and its price. */
export function PeriodGrid({ role, prices, getState, onPress }: PeriodGridProps): ReactNode {
  const { t } = useTranslation(["common", "office"]);
  const { formatCompactMoney, formatPeriodHours } = useFormatter();

  function renderTile({ period, priceCents }: PeriodPrice): ReactNode {
    const { isChecked, isUnavailable, isOwnBooking, isDisabled } = getState(period);
    const priceText = isUnavailable
      ? t(isOwnBooking ? "office:availability.marks.ownBooking" : "office:availability.unavailable")
      : formatCompactMoney(priceCents);

    return (
      <Touchable
        key={period}
        role={role}
        aria-label={t(`periods.${period}`)}
        aria-valuetext={`${formatPeriodHours(period)}, ${priceText}`}
        aria-checked={isChecked}
        disabled={isUnavailable || isDisabled}
        hasHaptic
        onPress={() => onPress(period)}
        className={mergeClassNames(
          "min-w-[47%] grow rounded-card border px-3 py-2",
          isChecked ? "border-brand bg-brand-tint" : "border-divider bg-card",
          // The cause of `isUnavailable` must stay readable, so the tile is not dimmed.
          isUnavailable && "border-transparent bg-neutral-tint opacity-100",
        )}
      >
        <View className="flex-row items-center justify-between gap-1">
          <Text color={isUnavailable ? "muted" : "foreground"} className="shrink font-semibold">
            {t(`periods.${period}`)}
          </Text>
          {!isUnavailable && (
            <Icon
              name={isChecked ? `${role}On` : `${role}Off`}
              color={isChecked ? "brand-text" : "outline"}
            />
          )}
        </View>
        <Text variant="label" color="muted">
          {formatPeriodHours(period)}
        </Text>
        <Text
          variant="label"
          color={isUnavailable ? "muted" : "brand-text"}
          className="font-semibold"
        >
          {priceText}
        </Text>
      </Touchable>
    );
  }

  return <View className="flex-row flex-wrap gap-2">{sortPrices(prices).map(renderTile)}</View>;
}
