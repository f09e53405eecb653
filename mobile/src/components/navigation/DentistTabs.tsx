import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useBadges } from "@/hooks/notifications/useBadges";

import { createTabOptions, TabBar } from "./TabBar";

export function DentistTabs(): ReactNode {
  const { t } = useTranslation();
  const { unreadNotificationCount } = useBadges();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="search" options={createTabOptions(t("tabs.search"), "search")} />
      <Tabs.Screen name="bookings" options={createTabOptions(t("tabs.bookings"), "bookings")} />
      <Tabs.Screen
        name="notifications"
        options={createTabOptions(
          t("tabs.notifications"),
          "notifications",
          unreadNotificationCount,
        )}
      />
      <Tabs.Screen name="profile" options={createTabOptions(t("tabs.profile"), "profile")} />
    </Tabs>
  );
}
