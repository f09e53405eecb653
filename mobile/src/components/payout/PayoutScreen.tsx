import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar, Button, ErrorNotice, Screen, ScrollArea, StackHeader } from "@/components/ui";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { usePayoutAccount } from "@/hooks/payout/usePayoutAccount";

import { PayoutStatusCard } from "./PayoutStatusCard";
import { PayoutTerms } from "./PayoutTerms";

export function PayoutScreen(): ReactNode {
  const { t } = useTranslation(["payout", "common"]);
  const isOnline = useIsOnline();
  const { status, syncAccount, isSyncing, syncError, onboarding } = usePayoutAccount();
  const goBack = useGoBack();

  return (
    <Screen>
      <StackHeader title={t("title")} />
      <ScrollArea onRefresh={syncAccount}>
        {isOnline && <ErrorNotice error={syncError} onRetry={syncAccount} />}
        <PayoutStatusCard status={status}>
          {(status === "pending" || status === "restricted") && (
            <Button
              label={t("refreshStatus")}
              icon="retry"
              variant="tinted"
              size="compact"
              requiresNetwork
              isLoading={isSyncing}
              onPress={syncAccount}
            />
          )}
        </PayoutStatusCard>
        <PayoutTerms />
      </ScrollArea>
      <ActionBar>
        <ErrorNotice error={onboarding.error} />
        <Button
          label={t(`statuses.${status}.action`)}
          icon="externalLink"
          variant={status === "verified" ? "outline" : "solid"}
          requiresNetwork
          isLoading={onboarding.isPending}
          onPress={() => onboarding.mutate()}
        />
        {status === "verified" && <Button label={t("common:actions.done")} onPress={goBack} />}
      </ActionBar>
    </Screen>
  );
}
