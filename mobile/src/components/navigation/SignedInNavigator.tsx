import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useUserSynchronization } from "@/hooks/account/useUserSynchronization";
import { useDeferredLink } from "@/hooks/auth/useDeferredLink";
import { useBookingPrefetch } from "@/hooks/bookings/useBookingList";
import { useSupportContact } from "@/hooks/legal/useSupportContact";
import { useRefetchOnNewNotification } from "@/hooks/notifications/useBadges";
import { useInterruptedPick } from "@/hooks/editor/useInterruptedPick";
import { useDeviceRegistration } from "@/hooks/notifications/useDeviceRegistration";
import { usePushActivation } from "@/hooks/notifications/usePushActivation";
import { usePushMessages } from "@/hooks/notifications/usePushMessages";
import { useActiveRole } from "@/stores/sessionStore";

/** The active role's tabs. Any other route file in the group is a stack screen above them. */
export function SignedInNavigator(): ReactNode {
  const role = useActiveRole();
  useDeferredLink();
  useInterruptedPick();
  useUserSynchronization();
  useSupportContact();
  useBookingPrefetch();
  usePushActivation();
  useDeviceRegistration();
  usePushMessages();
  useRefetchOnNewNotification();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={role === "dentist"}>
        <Stack.Screen name="dentist" options={{ animation: "fade" }} />
      </Stack.Protected>
      <Stack.Protected guard={role === "advertiser"}>
        <Stack.Screen name="advertiser" options={{ animation: "fade" }} />
      </Stack.Protected>
    </Stack>
  );
}
