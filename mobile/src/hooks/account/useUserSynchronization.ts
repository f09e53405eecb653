import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { queryKeys } from "@/api/queryKeys";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useApi } from "@/providers/ApiContext";
import { useLanguage } from "@/providers/useLanguage";
import { updateSessionUser } from "@/stores/sessionStore";

import { useUpdateUser } from "./useUpdateUser";

/** Keeps the session's user current, and tells the server which language to notify the user in. */
export function useUserSynchronization(): void {
  const api = useApi();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { mutate: updateUser } = useUpdateUser();
  const { data: user } = useQuery({
    queryKey: queryKeys.currentUser,
    queryFn: ({ signal }) => api.getCurrentUser({ signal }),
  });
  const isLanguageOutdated = user !== undefined && user.language !== language;

  useEffect(() => {
    if (user) updateSessionUser(user);
  }, [user]);

  useEffect(() => {
    if (isOnline && isLanguageOutdated) updateUser({ language });
  }, [isOnline, isLanguageOutdated, language, updateUser]);
}
