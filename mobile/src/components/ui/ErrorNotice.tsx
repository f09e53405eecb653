import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isRetryable } from "@/api/ApiError";
import { useErrorMessages } from "@/hooks/ui/useErrorMessages";

import { Notice } from "./Notice";

interface ErrorNoticeProps {
  /** Nothing is rendered while this is null or undefined. */
  error: unknown;
  /** Offered only when repeating the same request can succeed. */
  onRetry?: () => unknown;
  className?: string;
}

export function ErrorNotice({ error, onRetry, className }: ErrorNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();
  if (!error) return null;

  const action =
    onRetry && isRetryable(error) ? { label: t("actions.retry"), onPress: onRetry } : undefined;
  return (
    <Notice tone="danger" message={getErrorMessage(error)} action={action} className={className} />
  );
}
