import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isRetryable } from "@/api/ApiError";
import { ErrorNotice, Notice } from "@/components/ui";
import type { BlockRequest, BlockRequestError } from "@/hooks/calendar/useChangeBlocks";
import { useOfficeNames } from "@/hooks/calendar/useOfficeNames";
import { useErrorMessages } from "@/hooks/ui/useErrorMessages";

interface BlockErrorNoticeProps {
  error: BlockRequestError | null;
  onRetry(request: BlockRequest): void;
}

/** After a partial failure, names the offices that have changed and those that remain. */
export function BlockErrorNotice({ error, onRetry }: BlockErrorNoticeProps): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const { getErrorMessage } = useErrorMessages();
  const formatOfficeNames = useOfficeNames();
  if (!error) return null;

  const { cause, request } = error;
  const { action, offices, results } = request;
  const handleRetry = (): void => onRetry(request);
  if (results.length === 0) return <ErrorNotice error={cause} onRetry={handleRetry} />;

  const lines = [
    t("range.partial.changed", { names: formatOfficeNames(offices.slice(0, results.length)) }),
    t("range.partial.remaining", { names: formatOfficeNames(offices.slice(results.length)) }),
    getErrorMessage(cause),
  ];
  return (
    <Notice
      tone="danger"
      title={t(`range.partial.${action}`, {
        changedCount: results.length,
        officeCount: offices.length,
      })}
      message={lines.join("\n")}
      action={
        isRetryable(cause) ? { label: t("common:actions.retry"), onPress: handleRetry } : undefined
      }
    />
  );
}
