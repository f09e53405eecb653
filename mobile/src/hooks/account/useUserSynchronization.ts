import { useQuery } from "@tanstack/react-query";
import { useCalendars } from "expo-localization";
import { useEffect } from "react";

import { queryKeys } from "@/api/queryKeys";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useApi } from "@/providers/ApiContext";
import { useLanguage } from "@/providers/useLanguage";
import { updateSessionUser } from "@/stores/sessionStore";

import { useUpdateUser } from "./useUpdateUser";

/** Keeps the session's user current, and saves the language and time zone for notifications. */
export function useUserSynchronization(): void {
  const api = useApi();
  const language = useLanguage();
  const [{ timeZone }] = useCalendars();
  const isOnline = useIsOnline();
  const { mutate: updateUser } = useUpdateUser();
  const { data: user } = useQuery({
    queryKey: queryKeys.currentUser,
    queryFn: ({ signal }) => api.getCurrentUser({ signal }),
  });
  const isLanguageOutdated = user !== undefined && user.language !== language;
  const isTimeZoneOutdated = user !== undefined && user.deviceTimeZone !== timeZone;

  useEffect(() => {
    if (user) updateSessionUser(user);
  }, [user]);

  useEffect(() => {
    if (isOnline && isLanguageOutdated) updateUser({ language });
  }, [isOnline, isLanguageOutdated, language, updateUser]);

  useEffect(() => {
    if (isOnline && isTimeZoneOutdated && timeZone) updateUser({ deviceTimeZone: timeZone });
  }, [isOnline, isTimeZoneOutdated, timeZone, updateUser]);
}
