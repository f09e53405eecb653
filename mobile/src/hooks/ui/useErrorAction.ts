import { useTranslation } from "react-i18next";

import { hasErrorCode, isRetryable } from "@/api/ApiError";
import { openUpdateScreen } from "@/stores/appUpdateStore";

interface ErrorAction {
  label: string;
  onPress(): unknown;
}

/** The action that can resolve `error`: updating the app, or `onRetry` if a repeat can succeed. */
export function useErrorAction(error: unknown, onRetry?: () => unknown): ErrorAction | undefined {
  const { t } = useTranslation(["common", "account"]);
  if (hasErrorCode(error, "app_update_required")) {
    return { label: t("account:update.action"), onPress: openUpdateScreen };
  }
  return onRetry && isRetryable(error)
    ? { label: t("actions.retry"), onPress: onRetry }
    : undefined;
}
