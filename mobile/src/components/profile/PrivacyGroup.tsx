import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionRow, ErrorNotice, LinkRow, SettingsGroup } from "@/components/ui";
import { useExportAccount } from "@/hooks/account/useExportAccount";
import { useIsOnline } from "@/hooks/api/useIsOnline";

export function PrivacyGroup(): ReactNode {
  const { t } = useTranslation(["profile", "account"]);
  const isOnline = useIsOnline();
  const { mutate: exportAccount, isPending, error } = useExportAccount();

  return (
    <View className="gap-2">
      <SettingsGroup title={t("privacy.title")}>
        <LinkRow icon="block" label={t("privacy.blockedUsers")} href="/account/blocked" />
        <ActionRow
          icon="download"
          label={t("privacy.export")}
          isLoading={isPending}
          isDisabled={!isOnline}
          onPress={exportAccount}
        />
        <LinkRow icon="delete" label={t("account:deletion.title")} href="/account/delete" />
      </SettingsGroup>
      <ErrorNotice error={error} onRetry={exportAccount} />
    </View>
  );
}
