import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, Text } from "@/components/ui";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

/** While offline, pushes `children` down with a banner, which takes over the top inset. */
export function OfflineBannerFrame({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const message = t("states.offlineBanner");
  useAnnouncement(isOnline ? undefined : message);

  return (
    <View className="flex-1 bg-page">
      {!isOnline && (
        <View className="bg-warning-tint" style={{ paddingTop: insets.top }}>
          <View className="flex-row items-center justify-center gap-2 px-4 py-2">
            <Icon name="offline" size={16} color="warning-text" />
            <Text
              role="alert"
              variant="label"
              color="warning-text"
              maxFontSizeMultiplier={1.3}
              className="shrink font-medium"
            >
              {message}
            </Text>
          </View>
        </View>
      )}
      <SafeAreaInsetsContext value={isOnline ? insets : { ...insets, top: 0 }}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}
