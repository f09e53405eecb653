import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { OfficeOverviewScreen } from "@/components/editor/OfficeOverviewScreen";

export default function OfficeOverviewRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OfficeOverviewScreen key={id} officeId={id} />;
}
