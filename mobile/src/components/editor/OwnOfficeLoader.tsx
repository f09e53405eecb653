import type { Office } from "@meumocho/contracts";
import type { UseQueryResult } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import { useEffect, useLayoutEffect, type ReactNode } from "react";

import { hasErrorCode } from "@/api/ApiError";
import { Screen, SkeletonList, StackHeader } from "@/components/ui";
import { QueryFallback } from "@/components/ui/QueryState";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useOffice } from "@/hooks/office/useOffice";
import { pruneUnsavedEdits } from "@/stores/unsavedEditsStore";
import { removeSavedUploads } from "@/stores/uploadsStore";

interface OwnOfficeLoaderProps {
  officeId: string;
  /** The header of the loading, error and offline states. */
  title: string;
  children(office: Office, query: UseQueryResult<Office>): ReactNode;
}

/** Renders the screen that `children` returns. Another user's office opens as Office detail. */
export function OwnOfficeLoader({ officeId, title, children }: OwnOfficeLoaderProps): ReactNode {
  const user = useCurrentUser();
  const query = useOffice(officeId);
  const media = query.data?.media;
  // A layout effect, so that no frame shows a file both as saved and as a failed upload.
  useLayoutEffect(() => removeSavedUploads(media ?? []), [media]);

  useEffect(() => {
    if (query.data) pruneUnsavedEdits(query.data);
  }, [query.data]);

  if (!query.data || hasErrorCode(query.error, "not_found")) {
    return (
      <Screen>
        <StackHeader title={title} />
        <QueryFallback query={query} skeleton={<SkeletonList className="p-4" />} />
      </Screen>
    );
  }
  if (query.data.ownerId !== user.id) return <Redirect href={`/offices/${officeId}`} />;
  return children(query.data, query);
}
