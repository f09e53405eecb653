import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LinkRow, SettingsGroup } from "@/components/ui";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";

export function AccountGroup(): ReactNode {
  const { t } = useTranslation(["account", "profile"]);
  const { hasPassword } = useCurrentUser();

  return (
    <SettingsGroup title={t("profile:account.title")}>
      <LinkRow icon="person" label={t("personalData.title")} href="/account/personal-data" />
      <LinkRow
        icon="lock"
        label={t(hasPassword ? "password.change.title" : "password.create.title")}
        href="/account/password"
      />
      <LinkRow icon="passkey" label={t("passkeys.title")} href="/account/passkeys" />
    </SettingsGroup>
  );
}
