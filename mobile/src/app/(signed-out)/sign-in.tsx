import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { SignInScreen } from "@/components/auth/SignInScreen";

export default function SignInRoute(): ReactNode {
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  // Sign up returns to the mounted screen with a new `email`. The key resets the form to it.
  return <SignInScreen key={email} initialEmail={email} />;
}
