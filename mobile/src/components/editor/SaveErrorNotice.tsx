import type { ReactNode } from "react";

import { isRetryable } from "@/api/ApiError";
import { ErrorNotice, Notice } from "@/components/ui";
import { useErrorDescription } from "@/hooks/editor/useErrorDescription";

interface SaveErrorNoticeProps {
  error: unknown;
  onRetry(): unknown;
}

/** An ErrorNotice that lists the field errors of a non-retryable `error`. */
export function SaveErrorNotice({ error, onRetry }: SaveErrorNoticeProps): ReactNode {
  const describeError = useErrorDescription();
  if (!error) return null;
  if (isRetryable(error)) return <ErrorNotice error={error} onRetry={onRetry} />;
  return <Notice tone="danger" message={describeError(error)} />;
}
