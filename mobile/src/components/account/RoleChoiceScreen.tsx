import { ROLES } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CroSheet } from "@/components/auth/CroSheet";
import { Logo } from "@/components/auth/Logo";
import {
  Button,
  ErrorNotice,
  Icon,
  IconCircle,
  Screen,
  ScrollArea,
  Text,
  Touchable,
} from "@/components/ui";
import { useRoleSwitch } from "@/hooks/account/useRoleSwitch";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useSessionManager } from "@/providers/ApiContext";

import { UnconfirmedEmailNotice } from "./UnconfirmedEmailNotice";

export function RoleChoiceScreen(): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  const { signOut } = useSessionManager();
  const { switchRole, isPending, error, croSheet } = useRoleSwitch();
  const isOnline = useIsOnline();

  return (
    <Screen>
      <ScrollArea>
        <View className="grow justify-center gap-3">
          <View className="items-center gap-2 pb-5">
            <Logo size={56} />
            <Text role="heading" variant="title" className="pt-2 text-center">
              {t("roleChoice.title")}
            </Text>
            <Text color="muted" className="max-w-72 text-center">
              {t("roleChoice.subtitle")}
            </Text>
          </View>
          {ROLES.map((role) => (
            <Touchable
              key={role}
              aria-label={t(`common:roles.${role}`)}
              accessibilityHint={t(`roleChoice.${role}`)}
              disabled={isPending || !isOnline}
              onPress={() => switchRole(role)}
              className="flex-row items-center gap-3 rounded-card border border-divider bg-card p-4"
            >
              <IconCircle icon={role === "dentist" ? "dentist" : "office"} />
              <View className="flex-1 gap-1">
                <Text variant="heading">{t(`common:roles.${role}`)}</Text>
                <Text variant="label" color="muted">
                  {t(`roleChoice.${role}`)}
                </Text>
              </View>
              <Icon name="chevronRight" size={16} color="muted" />
            </Touchable>
          ))}
          <ErrorNotice error={error} />
          <UnconfirmedEmailNotice />
        </View>
        <Button label={t("signOut.action")} variant="ghost" onPress={signOut} />
      </ScrollArea>
      <CroSheet {...croSheet} />
    </Screen>
  );
}
