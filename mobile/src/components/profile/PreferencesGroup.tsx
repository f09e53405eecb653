import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LinkRow, SelectRow, SettingsGroup } from "@/components/ui";
import { setPreferences, usePreferencesStore, type Preferences } from "@/stores/preferencesStore";
import { enqueueUserChanges } from "@/stores/sessionStore";

function handleLanguageChange(language: Preferences["language"]): void {
  setPreferences({ language });
  // The account can have another language even if this phone already shows `language`.
  if (language !== "system") enqueueUserChanges({ language });
}

export function PreferencesGroup(): ReactNode {
  const { t } = useTranslation(["profile", "calendarFeed"]);
  const preferences = usePreferencesStore();

  return (
    <SettingsGroup title={t("preferences.title")}>
      <LinkRow
        icon="notifications"
        label={t("preferences.notifications")}
        href="/account/notifications"
      />
      <LinkRow
        icon="calendar"
        label={t("calendarFeed:title")}
        description={t("calendarFeed:description")}
        href="/account/calendar-feed"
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
        onChange={handleLanguageChange}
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
