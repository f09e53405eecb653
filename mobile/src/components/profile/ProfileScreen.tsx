import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { UnconfirmedEmailNotice } from "@/components/account/UnconfirmedEmailNotice";
import { NotificationsButton } from "@/components/notifications/NotificationsButton";
import { Screen, ScrollArea, SettingsGroup, TabHeader, Text } from "@/components/ui";
import { APP_VERSION } from "@/constants/appVersion";
import { useActiveRole } from "@/stores/sessionStore";

import { AboutGroup } from "./AboutGroup";
import { AccountGroup } from "./AccountGroup";
import { PreferencesGroup } from "./PreferencesGroup";
import { PrivacyGroup } from "./PrivacyGroup";
import { ProfileCard } from "./ProfileCard";
import { RoleGroup } from "./RoleGroup";
import { SignOutRow } from "./SignOutRow";

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation(["common", "profile"]);
  const role = useActiveRole();

  return (
    <Screen>
      <TabHeader title={t("tabs.profile")}>
        {role === "advertiser" && <NotificationsButton />}
      </TabHeader>
      <ScrollArea>
        <ProfileCard />
        <UnconfirmedEmailNotice />
        <RoleGroup />
        <AccountGroup />
        <PreferencesGroup />
        <PrivacyGroup />
        <AboutGroup />
        <SettingsGroup>
          <SignOutRow />
        </SettingsGroup>
        <Text selectable variant="label" color="muted" className="text-center">
          {t("profile:about.version", { version: APP_VERSION })}
        </Text>
      </ScrollArea>
    </Screen>
  );
}
