import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LinkRow, SettingsGroup } from "@/components/ui";

export function AboutGroup(): ReactNode {
  const { t } = useTranslation(["profile", "account"]);
  return (
    <SettingsGroup title={t("about.title")}>
      <LinkRow icon="help" label={t("account:support.title")} href="/account/support" />
      <LinkRow icon="document" label={t("about.terms")} href="/legal" />
      <LinkRow
        icon="privacy"
        label={t("about.privacyNotice")}
        href="/legal?document=privacyNotice"
      />
      <LinkRow icon="map" label={t("account:credits.title")} href="/account/credits" />
    </SettingsGroup>
  );
}
