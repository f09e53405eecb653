import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CroSheet } from "@/components/auth/CroSheet";
import { ActionRow, ErrorNotice, LinkRow, SettingsGroup } from "@/components/ui";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useRoleSwitch } from "@/hooks/account/useRoleSwitch";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useActiveRole } from "@/stores/sessionStore";

import { RemoveRoleRow } from "./RemoveRoleRow";

export function RoleGroup(): ReactNode {
  const { t } = useTranslation(["profile", "earnings", "slotAlerts", "dentists"]);
  const { roles, payoutAccountStatus } = useCurrentUser();
  const { switchRole, isPending, error, croSheet } = useRoleSwitch();
  const isOnline = useIsOnline();
  const isDentist = useActiveRole() === "dentist";
  const otherRole = isDentist ? "advertiser" : "dentist";

  return (
    <View className="gap-2">
      <SettingsGroup title={t(isDentist ? "role.title.dentist" : "role.title.advertiser")}>
        {isDentist && <LinkRow icon="favourite" label={t("role.favourites")} href="/favourites" />}
        {isDentist && (
          <LinkRow icon="notifications" label={t("slotAlerts:title")} href="/slot-alerts" />
        )}
        {!isDentist && <LinkRow icon="chart" label={t("role.earnings")} href="/earnings" />}
        <LinkRow icon="receipt" label={t("earnings:yearly.title")} href="/yearly-statement" />
        {!isDentist && (
          <LinkRow
            icon="dentist"
            label={t("dentists:title")}
            description={t("dentists:description")}
            href="/account/dentists"
          />
        )}
        {!isDentist && (
          <LinkRow
            icon="bank"
            label={t("role.payout")}
            valueText={t(`role.payoutStatus.${payoutAccountStatus ?? "missing"}`)}
            href="/payout"
          />
        )}
        <ActionRow
          icon="switchRole"
          label={t(`role.switchTo.${otherRole}`)}
          description={t(`role.description.${otherRole}`)}
          isLoading={isPending}
          isDisabled={!isOnline && !roles.includes(otherRole)}
          onPress={() => switchRole(otherRole)}
        />
        {roles.includes(otherRole) && <RemoveRoleRow role={otherRole} />}
      </SettingsGroup>
      <ErrorNotice error={error} onRetry={() => switchRole(otherRole)} />
      <CroSheet {...croSheet} />
    </View>
  );
}
