import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen, StackHeader } from "@/components/ui";

import { BlockedUserList } from "./BlockedUserList";

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation("moderation");

  return (
    <Screen>
      <StackHeader title={t("blocked.title")} />
      <BlockedUserList emptyMessage={t("blocked.emptyMessage")} />
    </Screen>
  );
}
