import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { OfficeScreen } from "@/components/office/OfficeScreen";

export default function OfficeRoute(): ReactNode {
  const { id } = useLocalSearchParams<"/offices/[id]">();
  return <OfficeScreen officeId={id} />;
}
