import type { ReactNode } from "react";

import { Card, Skeleton, SkeletonList } from "@/components/ui";

const MONTH_SKELETON = (
  <Card className="gap-4">
    <Skeleton className="h-6 w-1/2 self-center" />
    {Array.from({ length: 5 }, (_, weekIndex) => (
      <Skeleton key={weekIndex} className="h-10" />
    ))}
  </Card>
);

export function CalendarSkeleton({ className }: { className?: string }): ReactNode {
  return <SkeletonList count={1} item={MONTH_SKELETON} className={className} />;
}
