import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { LegalScreen } from "@/components/legal/LegalScreen";

export default function LegalRoute(): ReactNode {
  const { document } = useLocalSearchParams<{ document?: string }>();
  return <LegalScreen initialDocument={document === "privacyNotice" ? document : "terms"} />;
}
