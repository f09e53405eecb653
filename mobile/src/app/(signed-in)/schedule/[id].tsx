import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ScheduleScreen } from "@/components/calendar/ScheduleScreen";

export default function ScheduleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ScheduleScreen officeId={id} />;
}
