import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { openAuthSessionAsync } from "expo-web-browser";

import { queryKeys } from "@/api/queryKeys";

// The server's return page opens this prefix plus the booking's id. On iOS the browser session
// consumes the link. On Android the router gets it too, and reuses the open Booking detail.
const RETURN_LINK_PREFIX = "meumocho://bookings/";

/** Opens a booking's `checkoutUrl`. The return proves nothing, so it reads the bookings again. */
export function useCardPage(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    // Unless the session is ephemeral, iOS first asks for permission to "sign in".
    mutationFn: (checkoutUrl) =>
      openAuthSessionAsync(checkoutUrl, RETURN_LINK_PREFIX, { preferEphemeralSession: true }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.bookings.all }),
  });
}
