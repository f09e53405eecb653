import type { User } from "@meumocho/contracts";
import { useState } from "react";

import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useUpdateUser } from "@/hooks/account/useUpdateUser";
import { activatePush, useIsPushActivated, useRegistrationStatus } from "@/stores/pushStore";

type Settings = Pick<User, "isPushEnabled" | "isEmailEnabled" | "areRemindersEnabled">;

interface NotificationSettings {
  /** Includes the changes that are being saved. */
  settings: Settings;
  isPushBlocked: boolean;
  error: unknown;
  changeSettings(changes: Partial<Settings>): void;
}

export function useNotificationSettings(): NotificationSettings {
  const user = useCurrentUser();
  const isPushActivated = useIsPushActivated();
  const registrationStatus = useRegistrationStatus();
  const { mutate: updateUser, error } = useUpdateUser();
  const [pendingChanges, setPendingChanges] = useState<Partial<Settings>>({});

  const settings = {
    // This phone is not registered before `isPushActivated`, even if `user.isPushEnabled` is true.
    isPushEnabled: user.isPushEnabled && isPushActivated,
    isEmailEnabled: user.isEmailEnabled,
    areRemindersEnabled: user.areRemindersEnabled,
    ...pendingChanges,
  };

  function changeSettings(changes: Partial<Settings>): void {
    if (changes.isPushEnabled) activatePush();
    // Only the last request reports its outcome, so it repeats the changes still in flight.
    const unsavedChanges = { ...pendingChanges, ...changes };
    setPendingChanges(unsavedChanges);
    updateUser(unsavedChanges, { onSettled: () => setPendingChanges({}) });
  }

  const isPushBlocked = settings.isPushEnabled && registrationStatus === "blocked";
  return { settings, isPushBlocked, error, changeSettings };
}
