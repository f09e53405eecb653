import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen, TabHeader } from "@/components/ui";

export function MyOfficesScreen(): ReactNode {
  const { t } = useTranslation(["editor", "common"]);
  return (
    <Screen>
      <TabHeader title={t("common:tabs.offices")} />
      <EmptyState icon="office" title={t("empty.title")} message={t("empty.message")} />
    </Screen>
  );
}
