import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAgendaPrefetch } from "@/hooks/agenda/useAgenda";
import { useBadges } from "@/hooks/notifications/useBadges";

import { createTabOptions, TabBar } from "./TabBar";

export function OwnerTabs(): ReactNode {
  const { t } = useTranslation();
  const { pendingRequestCount } = useBadges();
  useAgendaPrefetch();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="offices" options={createTabOptions(t("tabs.offices"), "office")} />
      <Tabs.Screen name="calendar" options={createTabOptions(t("tabs.calendar"), "calendar")} />
      <Tabs.Screen
        name="bookings"
        options={createTabOptions(t("tabs.bookings"), "bookings", pendingRequestCount)}
      />
      <Tabs.Screen name="profile" options={createTabOptions(t("tabs.profile"), "profile")} />
    </Tabs>
  );
}
