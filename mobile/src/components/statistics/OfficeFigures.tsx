import type { OccupancyRate, Office, OfficeOccupancy } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Star, Text } from "@/components/ui";
import { useFormatter } from "@/hooks/ui/useFormatter";

const WINDOWS = ["past", "upcoming"] as const;

interface OfficeFiguresProps {
  office: Pick<Office, "ratingAvg" | "ratingCount">;
  occupancy: OfficeOccupancy | undefined;
}

/** An office's occupancy and rating, for its owner. */
export function OfficeFigures({ office, occupancy }: OfficeFiguresProps): ReactNode {
  const { t } = useTranslation("statistics");
  const { formatDecimal } = useFormatter();
  const { ratingAvg, ratingCount } = office;

  return (
    <View className="gap-2 p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" className="font-medium">
          {t("occupancy.title")}
        </Text>
        <View className="flex-row items-center gap-1">
          <Star fillFraction={ratingAvg === null ? 0 : 1} size={14} />
          <Text variant="label" color="muted">
            {t("rating", { count: ratingCount, rating: formatDecimal(ratingAvg ?? 0, 1) })}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-3">
        {WINDOWS.map((name) => (
          <OccupancyMeter key={name} label={t(`occupancy.${name}`)} rate={occupancy?.[name]} />
        ))}
      </View>
    </View>
  );
}

function OccupancyMeter({
  label,
  rate,
}: {
  label: string;
  rate: OccupancyRate | undefined;
}): ReactNode {
  const percent = rate?.offeredPeriodCount
    ? Math.round((100 * rate.bookedPeriodCount) / rate.offeredPeriodCount)
    : null;
  const value = percent === null ? "–" : `${percent}%`;

  return (
    <View accessible aria-label={`${label}: ${value}`} className="flex-1 justify-between gap-1">
      <View className="flex-row flex-wrap gap-x-1">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="caption" className="font-semibold">
          {value}
        </Text>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-neutral-tint">
        <View className="h-full bg-brand" style={{ width: `${percent ?? 0}%` }} />
      </View>
    </View>
  );
}
