import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ScrollArea, SettingsGroup, TabHeader } from "@/components/ui";

import { PreferencesGroup } from "./PreferencesGroup";
import { ProfileCard } from "./ProfileCard";
import { RoleGroup } from "./RoleGroup";
import { SignOutRow } from "./SignOutRow";

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("tabs.profile")} />
      <ScrollArea>
        <ProfileCard />
        <RoleGroup />
        <PreferencesGroup />
        <SettingsGroup>
          <SignOutRow />
        </SettingsGroup>
      </ScrollArea>
    </Screen>
  );
}
