import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen, ScrollArea } from "@/components/ui";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

export function PasswordSavedScreen({ message }: { message: string }): ReactNode {
  const { t } = useTranslation(["account", "common"]);
  const goBack = useGoBack();
  useAnnouncement(t("password.savedTitle"));

  return (
    <Screen>
      <ScrollArea>
        <EmptyState
          icon="success"
          tone="success"
          title={t("password.savedTitle")}
          message={message}
          action={{ label: t("common:actions.done"), onPress: goBack }}
        />
      </ScrollArea>
    </Screen>
  );
}
