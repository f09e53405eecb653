import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Star, Text, Touchable } from "@/components/ui";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

const STAR_COUNTS = [1, 2, 3, 4, 5] as const;

interface StarPickerProps {
  /** 0 until a rating is chosen. */
  value: number;
  error: string | undefined;
  onChange(starCount: number): void;
}

export function StarPicker({ value, error, onChange }: StarPickerProps): ReactNode {
  const { t } = useTranslation(["bookings", "common"]);
  const selectedCount = STAR_COUNTS.find((starCount) => starCount === value) ?? 0;
  useAnnouncement(error);

  return (
    <View className="items-center">
      <View role="radiogroup" className="flex-row">
        {STAR_COUNTS.map((starCount) => (
          <Touchable
            key={starCount}
            role="radio"
            aria-label={t("common:rating", { rating: starCount })}
            aria-checked={starCount === value}
            hasHaptic
            onPress={() => onChange(starCount)}
            className="size-12 items-center justify-center"
          >
            <Star fillFraction={starCount <= value ? 1 : 0} size={36} />
          </Touchable>
        ))}
      </View>
      <Text variant="label" color={error ? "danger-text" : "muted"} className="text-center">
        {error ?? t(`review.ratings.${selectedCount}`)}
      </Text>
    </View>
  );
}
