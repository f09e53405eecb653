import { useCalendars } from "expo-localization";
import { useEffect, useRef } from "react";

import { subscribeToResume } from "@/api/subscribeToResume";
import { useResumeEffect } from "@/hooks/api/useResumeEffect";
import { useLanguage } from "@/providers/useLanguage";
import { dequeueUserChanges, recordAppLanguage, useSessionStore } from "@/stores/sessionStore";

import { useCurrentUser } from "./useCurrentUser";
import { useRefreshUser } from "./useRefreshUser";
import { useUpdateUser } from "./useUpdateUser";

/** Keeps the stored user current, and sends `unsentChanges` and the phone's time zone. */
export function useUserSynchronization(): void {
  const language = useLanguage();
  const [{ timeZone }] = useCalendars();
  const isTimeZoneOutdated = useCurrentUser().deviceTimeZone !== timeZone;
  const unsentChanges = useSessionStore((state) => state.unsentChanges);
  const refreshUser = useRefreshUser();
  const { mutate: sendChanges } = useUpdateUser();
  // A separate request, so that a refused `timeZone` cannot block `unsentChanges`.
  const { mutate: sendTimeZone } = useUpdateUser();
  const isFirstResumeRef = useRef(true);

  useResumeEffect(() => {
    // At launch the user arrives with the access token.
    if (!isFirstResumeRef.current) void refreshUser();
    isFirstResumeRef.current = false;
  });
  useEffect(() => recordAppLanguage(language), [language]);

  useEffect(() => {
    if (!unsentChanges) return;
    return subscribeToResume(() =>
      sendChanges(unsentChanges, { onSuccess: () => dequeueUserChanges(unsentChanges) }),
    );
  }, [sendChanges, unsentChanges]);

  useEffect(() => {
    if (!isTimeZoneOutdated || !timeZone) return;
    return subscribeToResume(() => sendTimeZone({ deviceTimeZone: timeZone }));
  }, [isTimeZoneOutdated, sendTimeZone, timeZone]);
}
