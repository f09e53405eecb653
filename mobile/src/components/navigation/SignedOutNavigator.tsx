import { Stack } from "expo-router";
import type { ReactNode } from "react";

export function SignedOutNavigator(): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="sign-in" />
    </Stack>
  );
}
