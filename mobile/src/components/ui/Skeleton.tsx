import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { mergeClassNames } from "@/helpers/ui/mergeClassNames";

import { Card } from "./Card";

/** A grey block in place of content that is loading. `className` gives its size. */
export function Skeleton({ className }: { className: string }): ReactNode {
  return <View className={mergeClassNames("rounded-control bg-neutral-tint", className)} />;
}

const CARD_SKELETON = (
  <Card className="gap-3">
    <Skeleton className="h-5 w-3/4" />
    <Skeleton className="h-4 w-1/2" />
    <Skeleton className="h-4 w-1/3" />
  </Card>
);

interface SkeletonListProps {
  count?: number;
  /** The skeleton of one item. The default is a card with three lines. */
  item?: ReactNode;
  className?: string;
}

export function SkeletonList({
  count = 4,
  item = CARD_SKELETON,
  className,
}: SkeletonListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t("states.loading")}
      className={mergeClassNames("gap-3", className)}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={{ opacity: 1 - index / (count + 1) }}>
          {item}
        </View>
      ))}
    </View>
  );
}
