import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar, Button, ErrorNotice } from "@/components/ui";
import { useShareStatement, type StatementFilter } from "@/hooks/earnings/useShareStatement";

export function StatementBar(filter: StatementFilter): ReactNode {
  const { t } = useTranslation("earnings");
  const { mutate: shareStatement, isPending, error } = useShareStatement();

  return (
    <ActionBar>
      <ErrorNotice error={error} />
      <Button
        label={t("shareStatement")}
        icon="share"
        requiresNetwork
        isLoading={isPending}
        onPress={() => shareStatement(filter)}
      />
    </ActionBar>
  );
}
