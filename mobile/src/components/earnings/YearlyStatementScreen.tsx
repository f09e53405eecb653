import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  ActionRow,
  ErrorNotice,
  Notice,
  Screen,
  ScrollArea,
  SettingsGroup,
  StackHeader,
  Text,
} from "@/components/ui";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useToday } from "@/hooks/api/useToday";
import { useShareYearlyStatement } from "@/hooks/earnings/useShareYearlyStatement";
import { useActiveRole } from "@/stores/sessionStore";

/** The active role's statement, for each year since the account was created. */
export function YearlyStatementScreen(): ReactNode {
  const { t } = useTranslation("earnings");
  const isOnline = useIsOnline();
  const role = useActiveRole() ?? "dentist";
  const sharing = useShareYearlyStatement(role);
  const firstYear = new Date(useCurrentUser().createdAt).getFullYear();
  const currentYear = Number(useToday().slice(0, 4));
  const years = Array.from(
    { length: currentYear - firstYear + 1 },
    (_, index) => currentYear - index,
  );

  return (
    <Screen>
      <StackHeader title={t("yearly.title")} />
      <ScrollArea>
        <Text color="muted">{t(`yearly.description.${role}`)}</Text>
        <SettingsGroup>
          {years.map((year) => (
            <ActionRow
              key={year}
              icon="share"
              label={t("yearly.share", { year })}
              description={t(year === currentYear ? "yearly.yearToDate" : "yearly.fullYear")}
              isLoading={sharing.isPending && sharing.variables === year}
              isDisabled={sharing.isPending || !isOnline}
              onPress={() => sharing.mutate(year)}
            />
          ))}
        </SettingsGroup>
        {sharing.isError && (
          <ErrorNotice error={sharing.error} onRetry={() => sharing.mutate(sharing.variables)} />
        )}
        <Notice tone="neutral" message={t("yearly.method")} />
      </ScrollArea>
    </Screen>
  );
}
