import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { UnconfirmedEmailNotice } from "@/components/account/UnconfirmedEmailNotice";
import {
  ErrorNotice,
  Notice,
  Screen,
  ScrollArea,
  SettingsGroup,
  StackHeader,
  SwitchRow,
  Text,
} from "@/components/ui";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useNotificationSettings } from "@/hooks/notifications/useNotificationSettings";

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation(["notifications", "common"]);
  const { email } = useCurrentUser();
  const isOnline = useIsOnline();
  const { settings, isPushBlocked, error, changeSettings } = useNotificationSettings();

  return (
    <Screen>
      <StackHeader title={t("settings.title")} />
      <ScrollArea>
        <ErrorNotice error={error} />
        <View className="gap-3">
          <SettingsGroup title={t("settings.channels")}>
            <SwitchRow
              icon="notifications"
              label={t("settings.push")}
              description={t("settings.pushDescription")}
              value={settings.isPushEnabled}
              isDisabled={!isOnline}
              onChange={(isPushEnabled) => changeSettings({ isPushEnabled })}
            />
            <SwitchRow
              icon="email"
              label={t("settings.email")}
              description={email}
              value={settings.isEmailEnabled}
              isDisabled={!isOnline}
              onChange={(isEmailEnabled) => changeSettings({ isEmailEnabled })}
            />
          </SettingsGroup>
          {isPushBlocked && (
            <Notice
              tone="warning"
              message={t("settings.pushBlocked")}
              action={{ label: t("common:actions.openSettings"), onPress: openSettings }}
            />
          )}
          <UnconfirmedEmailNotice />
        </View>
        <View className="gap-3">
          <SettingsGroup title={t("settings.topics")}>
            <SwitchRow
              icon="clock"
              label={t("settings.reminders")}
              description={t("settings.remindersDescription")}
              value={settings.areRemindersEnabled}
              isDisabled={!isOnline}
              onChange={(areRemindersEnabled) => changeSettings({ areRemindersEnabled })}
            />
          </SettingsGroup>
          <Text variant="label" color="muted" className="px-1">
            {t("settings.footnote")}
          </Text>
        </View>
      </ScrollArea>
    </Screen>
  );
}
