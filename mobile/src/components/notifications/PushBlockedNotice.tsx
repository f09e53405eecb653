import { focusManager } from "@tanstack/react-query";
import { openSettings } from "expo-linking";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { setPushPermission } from "@/stores/pushPermissionStore";

export function PushBlockedNotice(): ReactNode {
  const { t } = useTranslation(["notifications", "common"]);
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);

  // Registers again only on return from Settings. On Android a permission request itself
  // backgrounds the app, so a retry on every foreground would loop.
  useEffect(() => {
    if (!hasOpenedSettings) return;
    return focusManager.subscribe((isFocused) => {
      if (isFocused) setPushPermission("requested");
    });
  }, [hasOpenedSettings]);

  function handleOpenSettings(): Promise<void> {
    setHasOpenedSettings(true);
    return openSettings();
  }

  return (
    <Notice
      tone="warning"
      message={t("settings.pushBlocked")}
      action={{ label: t("common:actions.openSettings"), onPress: handleOpenSettings }}
    />
  );
}
