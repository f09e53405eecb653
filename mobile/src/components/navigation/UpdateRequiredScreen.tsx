import { useMutation } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import { router } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, View } from "react-native";

import { ActionBar, Button, EmptyState, Notice, Screen, ScrollArea, Text } from "@/components/ui";
import { APP_VERSION } from "@/constants/appVersion";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useHardwareBack } from "@/hooks/ui/useHardwareBack";
import { closeUpdateScreen, useAppUpdateStore } from "@/stores/appUpdateStore";
import { useActiveRole } from "@/stores/sessionStore";

const STORE_NAMES = { ios: "App Store", android: "Play Store" };

/** Covers the navigator, whose screens keep their state and their cached data. */
export function UpdateRequiredScreen(): ReactNode {
  const { t } = useTranslation(["account", "profile"]);
  const role = useActiveRole();
  const platform = Platform.OS === "ios" ? "ios" : "android";
  const storeUrl = useAppUpdateStore((state) => state.storeUrls?.[platform]);
  const { mutate: openStore, isError } = useMutation({ mutationFn: (url: string) => openURL(url) });
  const store = STORE_NAMES[platform];

  useAnnouncement(t("update.title"));
  useHardwareBack(true, closeUpdateScreen);
  useEffect(() => Keyboard.dismiss(), []);

  function openSavedBookings(): void {
    closeUpdateScreen();
    router.navigate(role === "dentist" ? "/dentist/bookings" : "/advertiser/bookings");
  }

  return (
    <View accessibilityViewIsModal className="absolute inset-0">
      <Screen>
        <ScrollArea>
          <EmptyState icon="download" title={t("update.title")} message={t("update.message")} />
          <Text variant="label" color="muted" className="text-center">
            {t("profile:about.version", { version: APP_VERSION })}
          </Text>
        </ScrollArea>
        <ActionBar>
          {(!storeUrl || isError) && <Notice message={t("update.searchStore", { store })} />}
          {storeUrl && (
            <Button label={t("update.openStore", { store })} onPress={() => openStore(storeUrl)} />
          )}
          {role !== null && (
            <Button
              label={t("update.savedBookings")}
              variant="outline"
              onPress={openSavedBookings}
            />
          )}
        </ActionBar>
      </Screen>
    </View>
  );
}
