import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PasswordResetScreen } from "@/components/auth/PasswordResetScreen";

export default function PasswordResetRoute(): ReactNode {
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  return <PasswordResetScreen initialEmail={email} />;
}
