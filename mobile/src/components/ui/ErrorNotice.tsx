import type { ReactNode } from "react";

import { useErrorAction } from "@/hooks/ui/useErrorAction";
import { useErrorMessages } from "@/hooks/ui/useErrorMessages";

import { CompactTextScope } from "./CompactTextScope";
import { Notice } from "./Notice";

interface ErrorNoticeProps {
  /** Nothing is rendered while this is null or undefined. */
  error: unknown;
  /** Offered only when repeating the same request can succeed. */
  onRetry?: () => unknown;
  className?: string;
}

export function ErrorNotice({ error, onRetry, className }: ErrorNoticeProps): ReactNode {
  const action = useErrorAction(error, onRetry);
  const { getErrorMessage } = useErrorMessages();
  if (!error) return null;

  return (
    <Notice tone="danger" message={getErrorMessage(error)} action={action} className={className} />
  );
}

/** An ErrorNotice between a screen's header and its scrolling body. */
export function ErrorBanner(props: Omit<ErrorNoticeProps, "className">): ReactNode {
  return (
    <CompactTextScope>
      <ErrorNotice {...props} className="mx-4 my-2" />
    </CompactTextScope>
  );
}
