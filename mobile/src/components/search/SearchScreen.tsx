import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen, TabHeader } from "@/components/ui";

export function SearchScreen(): ReactNode {
  const { t } = useTranslation(["search", "common"]);
  return (
    <Screen>
      <TabHeader title={t("common:tabs.search")} />
      <EmptyState icon="search" title={t("empty.title")} message={t("empty.message")} />
    </Screen>
  );
}
