import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen, TabHeader } from "@/components/ui";

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation(["notifications", "common"]);
  return (
    <Screen>
      <TabHeader title={t("common:tabs.notifications")} />
      <EmptyState icon="notifications" title={t("empty.title")} message={t("empty.message")} />
    </Screen>
  );
}
