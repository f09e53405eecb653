import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useFormatter } from "@/hooks/ui/useFormatter";
import { useTheme } from "@/hooks/ui/useTheme";

// Drawn here because the Material Symbols font has no filled star.
const LEFT_HALF_PATH = "M12 2.5 9.1 8.7 2.3 9.5 7.3 14.2 6 20.9 12 17.6";
const STAR_PATH = `${LEFT_HALF_PATH} 18 20.9 16.7 14.2 21.7 9.5 14.9 8.7Z`;

interface StarProps {
  /** From 0 to 1. It is drawn to the nearest half. */
  fillFraction: number;
  size: number;
}

export function Star({ fillFraction, size }: StarProps): ReactNode {
  const { colors } = useTheme();
  const isEmpty = fillFraction < 0.25;

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      {!isEmpty && (
        <Path d={fillFraction < 0.75 ? LEFT_HALF_PATH : STAR_PATH} fill={colors.warning} />
      )}
      <Path
        d={STAR_PATH}
        fill="none"
        stroke={isEmpty ? colors.outline : colors.warning}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function RatingStars({ rating, size = 16 }: { rating: number; size?: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const ratingText = formatDecimal(rating, Number.isInteger(rating) ? 0 : 1);

  return (
    <View
      accessible
      role="img"
      aria-label={t("rating", { rating: ratingText })}
      className="flex-row gap-0.5"
    >
      {[0, 1, 2, 3, 4].map((index) => (
        <Star key={index} fillFraction={rating - index} size={size} />
      ))}
    </View>
  );
}
