import { DefaultTheme, Stack, ThemeProvider, type Theme } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ReauthenticationDialog } from "@/components/auth/ReauthenticationDialog";
import { SheetHost } from "@/components/ui";
import { useTheme } from "@/hooks/ui/useTheme";
import { useAppUpdateStore } from "@/stores/appUpdateStore";
import { useIsReauthenticating } from "@/stores/reauthenticationStore";
import { useActiveRole, useIsSignedIn } from "@/stores/sessionStore";

import { OfflineBannerFrame } from "./OfflineBannerFrame";
import { UpdateRequiredScreen } from "./UpdateRequiredScreen";

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors["brand-text"],
      background: colors.page,
      card: colors.card,
      text: colors.foreground,
      border: colors.divider,
      notification: colors["brand-fill"],
    },
  };
}

/** When a guard turns false, its screens leave the history and the first allowed screen opens. */
export function RootNavigator(): ReactNode {
  const navigationTheme = useNavigationTheme();
  const isSignedIn = useIsSignedIn();
  const hasRole = useActiveRole() !== null;
  const isReauthenticating = useIsReauthenticating();
  const isUpdateScreenOpen = useAppUpdateStore((state) => state.isScreenOpen);

  return (
    <ThemeProvider value={navigationTheme}>
      <View
        aria-hidden={isReauthenticating || isUpdateScreenOpen}
        collapsable={false}
        className="flex-1"
      >
        <SheetHost>
          <OfflineBannerFrame>
            <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
              <Stack.Protected guard={!isSignedIn}>
                <Stack.Screen name="(signed-out)" />
              </Stack.Protected>
              <Stack.Protected guard={isSignedIn && !hasRole}>
                <Stack.Screen name="role-choice" />
              </Stack.Protected>
              <Stack.Protected guard={hasRole}>
                <Stack.Screen name="(signed-in)" />
              </Stack.Protected>
            </Stack>
          </OfflineBannerFrame>
        </SheetHost>
      </View>
      {isReauthenticating && <ReauthenticationDialog />}
      {isUpdateScreenOpen && <UpdateRequiredScreen />}
    </ThemeProvider>
  );
}
