import type { PayoutAccountStatus } from "@meumocho/contracts";
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { openAuthSessionAsync } from "expo-web-browser";

import { queryKeys } from "@/api/queryKeys";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useApi } from "@/providers/ApiContext";

/**
 * The server's return page redirects here. On iOS the browser session consumes the link. On Android
 * the router receives it too, and keeps the open screen because it already has that route.
 */
const RETURN_URL = "meumocho://payout";

export type PayoutSetupStatus = PayoutAccountStatus | "not_started";

interface PayoutAccount {
  status: PayoutSetupStatus;
  /** Re-reads the account from the provider on mount, in the foreground and on reconnection. */
  syncQuery: UseQueryResult<unknown>;
  /** Stays pending until the browser closes. */
  onboarding: UseMutationResult<void, Error, void>;
}

export function usePayoutAccount(): PayoutAccount {
  const api = useApi();
  const queryClient = useQueryClient();
  const { payoutAccountStatus } = useCurrentUser();

  const syncQuery = useQuery({
    queryKey: queryKeys.payoutAccount,
    async queryFn({ signal }) {
      const user = await api.syncPayoutAccount({ signal });
      // A read of the user that started earlier would bring back the previous status.
      await queryClient.cancelQueries({ queryKey: queryKeys.currentUser });
      queryClient.setQueryData(queryKeys.currentUser, user);
      void queryClient.invalidateQueries({ queryKey: queryKeys.offices.all });
      return user.payoutAccountStatus;
    },
  });

  const onboarding = useMutation({
    async mutationFn() {
      const { url } = await api.createPayoutLink();
      // An ephemeral session skips the iOS prompt that calls this a sign-in.
      await openAuthSessionAsync(url, RETURN_URL, { preferEphemeralSession: true });
    },
    // Closing the browser says nothing about the outcome, so the account is read in every case.
    onSuccess: () => syncQuery.refetch(),
  });

  return { status: payoutAccountStatus ?? "not_started", syncQuery, onboarding };
}
