import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SelectRow, SettingsGroup } from "@/components/ui";
import { setPreferences, usePreferencesStore } from "@/stores/preferencesStore";

import { LinkRow } from "./LinkRow";

export function PreferencesGroup(): ReactNode {
  const { t } = useTranslation("profile");
  const preferences = usePreferencesStore();

  return (
    <SettingsGroup title={t("preferences.title")}>
      <LinkRow
        icon="notifications"
        label={t("preferences.notifications")}
        href="/account/notifications"
      />
      <SelectRow
        icon="language"
        label={t("preferences.language")}
        value={preferences.language}
        // Each language is named in itself, for a user who cannot read the current one.
        options={[
          { value: "system", label: t("preferences.system") },
          { value: "pt-BR", label: "Português" },
          { value: "en", label: "English" },
        ]}
        onChange={(language) => setPreferences({ language })}
      />
      <SelectRow
        icon="theme"
        label={t("preferences.theme")}
        value={preferences.theme}
        options={[
          { value: "system", label: t("preferences.system") },
          { value: "light", label: t("preferences.light") },
          { value: "dark", label: t("preferences.dark") },
        ]}
        onChange={(theme) => setPreferences({ theme })}
      />
    </SettingsGroup>
  );
}
