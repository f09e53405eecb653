import { useQuery } from "@tanstack/react-query";
import { Platform } from "react-native";

import { queryKeys } from "@/api/queryKeys";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useApi } from "@/providers/ApiContext";
import { useServices } from "@/providers/ServicesContext";
import { PushPermissionError } from "@/services/PushPermissionError";
import { useIsPushActivated } from "@/stores/pushStore";

type RegistrationStatus = "registered" | "blocked";

/** Registers the phone for push once per session, retrying in the foreground and on reconnection. */
export function useDeviceRegistration(): RegistrationStatus | undefined {
  const api = useApi();
  const { pushGateway } = useServices();
  const { isPushEnabled } = useCurrentUser();
  const isActivated = useIsPushActivated();

  async function registerDevice(): Promise<RegistrationStatus> {
    const pushId = await pushGateway.register().catch((error: unknown) => {
      if (error instanceof PushPermissionError) return null;
      throw error;
    });
    if (pushId === null) return "blocked";

    await api.registerDevice({ body: { pushId, platform: Platform.OS } });
    return "registered";
  }

  return useQuery({
    queryKey: queryKeys.pushRegistration,
    queryFn: registerDevice,
    staleTime: ({ state }) => (state.data === "registered" ? Infinity : 0),
    enabled: isPushEnabled && isActivated,
  }).data;
}
