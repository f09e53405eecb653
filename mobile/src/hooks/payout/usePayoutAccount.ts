import type { PayoutAccountStatus } from "@meumocho/contracts";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { openAuthSessionAsync } from "expo-web-browser";

import { queryKeys } from "@/api/queryKeys";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useResumeEffect } from "@/hooks/api/useResumeEffect";
import { useApi } from "@/providers/ApiContext";
import { updateSessionUser } from "@/stores/sessionStore";

/**
 * The server's return page redirects here. On iOS the browser session consumes the link. On Android
 * the router receives it too, and keeps the open screen because it already has that route.
 */
const RETURN_URL = "meumocho://payout";

export type PayoutSetupStatus = PayoutAccountStatus | "not_started";

interface PayoutAccount {
  status: PayoutSetupStatus;
  /** Asks the server to read the status from the provider. A failure sets `syncError`. */
  syncAccount(): Promise<void>;
  isSyncing: boolean;
  syncError: Error | null;
  /** Stays pending until the browser closes. */
  onboarding: UseMutationResult<void, Error, void>;
}

export function usePayoutAccount(): PayoutAccount {
  const api = useApi();
  const queryClient = useQueryClient();
  const { payoutAccountStatus } = useCurrentUser();

  const { mutateAsync, isPending, error } = useMutation({
    // Mutations of one scope run serially, so an older status never overwrites a newer one.
    scope: { id: "payoutAccount" },
    mutationFn: () => api.syncPayoutAccount(),
    onSuccess(user) {
      updateSessionUser(user);
      void queryClient.invalidateQueries({ queryKey: queryKeys.offices.all });
    },
  });

  async function syncAccount(): Promise<void> {
    await mutateAsync().catch(() => undefined);
  }

  useResumeEffect(syncAccount);

  const onboarding = useMutation({
    async mutationFn() {
      const { url } = await api.createPayoutLink();
      // An ephemeral session skips the iOS prompt that calls this a sign-in.
      await openAuthSessionAsync(url, RETURN_URL, { preferEphemeralSession: true });
    },
    // The browser session does not report the outcome of onboarding.
    onSuccess: syncAccount,
  });

  return {
    status: payoutAccountStatus ?? "not_started",
    syncAccount,
    isSyncing: isPending,
    syncError: error,
    onboarding,
  };
}
