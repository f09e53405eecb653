import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CroSheet } from "@/components/auth/CroSheet";
import { ActionRow, ErrorNotice, SettingsGroup } from "@/components/ui";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useRoleSwitch } from "@/hooks/account/useRoleSwitch";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useActiveRole } from "@/stores/sessionStore";

export function RoleGroup(): ReactNode {
  const { t } = useTranslation("profile");
  const { roles } = useCurrentUser();
  const { switchRole, isPending, error, croSheet } = useRoleSwitch();
  const isOnline = useIsOnline();
  const otherRole = useActiveRole() === "dentist" ? "advertiser" : "dentist";

  return (
    <View className="gap-2">
      <SettingsGroup title={t("role.title")}>
        <ActionRow
          icon="switchRole"
          label={t(`role.switchTo.${otherRole}`)}
          description={t(`role.description.${otherRole}`)}
          isLoading={isPending}
          isDisabled={!isOnline && !roles.includes(otherRole)}
          onPress={() => switchRole(otherRole)}
        />
      </SettingsGroup>
      <ErrorNotice error={error} onRetry={() => switchRole(otherRole)} />
      <CroSheet {...croSheet} />
    </View>
  );
}
