import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui";
import { useBadges } from "@/hooks/notifications/useBadges";

/** Opens the inbox from the header of an owner's tab. */
export function NotificationsButton(): ReactNode {
  const { t } = useTranslation("notifications");
  const { unreadNotificationCount } = useBadges();

  return (
    <IconButton
      icon="notifications"
      label={t("button", { count: unreadNotificationCount })}
      badgeCount={unreadNotificationCount}
      onPress={() => router.navigate("/notifications")}
    />
  );
}
