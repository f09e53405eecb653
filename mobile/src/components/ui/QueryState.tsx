import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/ApiError";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useErrorAction } from "@/hooks/ui/useErrorAction";
import { useErrorMessages } from "@/hooks/ui/useErrorMessages";

import { EmptyState } from "./EmptyState";
import { ErrorBanner } from "./ErrorNotice";
import { SkeletonList } from "./Skeleton";

interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

interface QueryFallbackProps {
  query: Query<unknown>;
  skeleton: ReactNode;
}

/** Shown while `query` has no data: the offline state, the error or `skeleton`. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();
  const errorAction = useErrorAction(query.error, query.refetch);
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon="offline"
        tone="neutral"
        title={t("states.offlineTitle")}
        message={t("states.offlineMessage")}
      />
    );
  }
  if (!query.error) return skeleton;

  return (
    <EmptyState
      icon="error"
      tone="danger"
      title={t("states.errorTitle")}
      message={getErrorMessage(query.error)}
      action={errorAction}
    />
  );
}

interface QueryStateProps<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders `query.data`, below the error of a failed refetch. `not_found` replaces the data. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  const { data, error, refetch } = query;

  if (data === undefined || hasErrorCode(error, "not_found")) {
    return <QueryFallback query={query} skeleton={skeleton ?? <SkeletonList className="p-4" />} />;
  }
  return (
    <>
      {isOnline && <ErrorBanner error={error} onRetry={refetch} />}
      {children(data)}
    </>
  );
}
