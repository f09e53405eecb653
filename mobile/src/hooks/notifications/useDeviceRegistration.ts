import { useMutation } from "@tanstack/react-query";
import { Platform } from "react-native";

import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useResumeEffect } from "@/hooks/api/useResumeEffect";
import { useApi } from "@/providers/ApiContext";
import { useServices } from "@/providers/ServicesContext";
import { PushPermissionError } from "@/services/PushPermissionError";
import {
  recordSentPushId,
  setRegistrationStatus,
  useIsPushActivated,
  useRegistrationStatus,
  wasPushIdSentRecently,
} from "@/stores/pushStore";

/** Registers the phone for push at launch, retrying in the foreground and on reconnection. */
export function useDeviceRegistration(): void {
  const api = useApi();
  const { pushGateway } = useServices();
  const { isPushEnabled } = useCurrentUser();
  const isActivated = useIsPushActivated();
  const isRegistered = useRegistrationStatus() === "registered";

  const { mutate: registerDevice, isPending } = useMutation({
    async mutationFn() {
      const pushId = await pushGateway.register();
      if (wasPushIdSentRecently(pushId)) return;
      await api.registerDevice({ body: { pushId, platform: Platform.OS } });
      recordSentPushId(pushId);
    },
    onSuccess: () => setRegistrationStatus("registered"),
    onError: (error) =>
      setRegistrationStatus(error instanceof PushPermissionError ? "blocked" : "unregistered"),
  });

  useResumeEffect(
    () => {
      if (!isPending) registerDevice();
    },
    isPushEnabled && isActivated && !isRegistered,
  );
}
