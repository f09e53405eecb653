import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { SeriesScreen } from "@/components/bookings/SeriesScreen";

export default function SeriesRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SeriesScreen key={id} seriesId={id} />;
}
