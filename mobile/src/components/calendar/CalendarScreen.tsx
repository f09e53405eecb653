import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen, TabHeader } from "@/components/ui";

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  return (
    <Screen>
      <TabHeader title={t("common:tabs.calendar")} />
      <EmptyState icon="calendar" title={t("empty.title")} message={t("empty.message")} />
    </Screen>
  );
}
