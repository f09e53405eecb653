import {
  useMutation,
  useMutationState,
  useQueryClient,
  type MutationState,
  type UseMutationResult,
} from "@tanstack/react-query";
import { openAuthSessionAsync } from "expo-web-browser";

import { queryKeys } from "@/api/queryKeys";

// The server's return page opens this prefix plus the booking's id. On iOS the browser session
// consumes the link. On Android the router gets it too, and reuses the open Booking detail.
const RETURN_LINK_PREFIX = "meumocho://bookings/";
const MUTATION_KEY = ["cardPage"];

/** Opens `checkoutUrl`, then refetches the bookings, because a return does not imply payment. */
export function useCardPage(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: MUTATION_KEY,
    // Unless the session is ephemeral, iOS first asks for permission to "sign in".
    mutationFn: (checkoutUrl) =>
      openAuthSessionAsync(checkoutUrl, RETURN_LINK_PREFIX, { preferEphemeralSession: true }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.bookings.all }),
  });
}

/** The state of the last visit to `checkoutUrl`, which Checkout may have started. */
export function useCardPageState(checkoutUrl: string): MutationState | undefined {
  const states = useMutationState({ filters: { mutationKey: MUTATION_KEY } });
  return states.filter((state) => state.variables === checkoutUrl).at(-1);
}
