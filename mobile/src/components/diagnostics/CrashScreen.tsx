import { useQueryClient } from "@tanstack/react-query";
import { useNavigation, useRoute, type ErrorBoundaryProps } from "expo-router";
import { StackActions } from "expo-router/react-navigation";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen, ScrollArea } from "@/components/ui";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useCrashReporter } from "@/providers/ApiContext";

/** Replaces the navigator after a render error. */
export function CrashScreen({ error }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation("account");
  const { saveReport, sendSavedReports } = useCrashReporter();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const rootRoute = useRoute();

  useEffect(() => {
    void saveReport(error).then(sendSavedReports);
  }, [error, saveReport, sendSavedReports]);

  function restartNavigator(): void {
    // A cached response can cause the error. Offline it is kept, because it cannot be refetched.
    if (isOnline) queryClient.removeQueries();
    // The boundary's `retry` would reopen a deep link whose screen failed. A new root has no history.
    navigation.dispatch(StackActions.replace(rootRoute.name));
  }

  return (
    <Screen>
      <ScrollArea>
        <EmptyState
          icon="error"
          tone="danger"
          title={t("crash.title")}
          message={t("crash.message")}
          action={{ label: t("crash.goHome"), onPress: restartNavigator }}
        />
      </ScrollArea>
    </Screen>
  );
}
