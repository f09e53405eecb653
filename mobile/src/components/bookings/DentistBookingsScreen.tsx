import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen, TabHeader } from "@/components/ui";

export function DentistBookingsScreen(): ReactNode {
  const { t } = useTranslation(["bookings", "common"]);
  return (
    <Screen>
      <TabHeader title={t("common:tabs.bookings")} />
      <EmptyState icon="bookings" title={t("empty.title")} message={t("empty.dentist")} />
    </Screen>
  );
}
