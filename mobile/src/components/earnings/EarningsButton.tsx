import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui";

export function EarningsButton(): ReactNode {
  const { t } = useTranslation("earnings");
  return (
    <IconButton icon="chart" label={t("title")} onPress={() => router.navigate("/earnings")} />
  );
}
