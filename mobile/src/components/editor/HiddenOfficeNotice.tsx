import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";

export function HiddenOfficeNotice(): ReactNode {
  const { t } = useTranslation("editor");
  return (
    <Notice
      tone="warning"
      icon="hide"
      message={t("notices.hidden")}
      action={{ label: t("notices.openPayout"), onPress: () => router.navigate("/payout") }}
    />
  );
}
