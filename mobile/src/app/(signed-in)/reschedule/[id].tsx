import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RescheduleScreen } from "@/components/bookings/reschedule/RescheduleScreen";

export default function RescheduleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RescheduleScreen key={id} bookingId={id} />;
}
