import { openBrowserAsync } from "expo-web-browser";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  ActionRow,
  QueryState,
  Screen,
  ScrollArea,
  SettingsGroup,
  StackHeader,
  Text,
} from "@/components/ui";
import { useLegalTexts } from "@/hooks/legal/useLegalTexts";

export function DataCreditsScreen(): ReactNode {
  const { t } = useTranslation("account");
  const query = useLegalTexts();

  return (
    <Screen>
      <StackHeader title={t("credits.title")} />
      <QueryState query={query}>
        {({ dataCredits }) => (
          <ScrollArea>
            <Text color="muted">{t("credits.message")}</Text>
            <SettingsGroup>
              {dataCredits.map(({ name, description, url }) => (
                <ActionRow
                  key={name}
                  icon="externalLink"
                  label={name}
                  description={description}
                  onPress={() => openBrowserAsync(url)}
                />
              ))}
            </SettingsGroup>
          </ScrollArea>
        )}
      </QueryState>
    </Screen>
  );
}
