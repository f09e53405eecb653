import { useMutation, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { queryKeys } from "@/api/queryKeys";
import { openBooking } from "@/helpers/bookings/navigation";
import { useRefreshUser } from "@/hooks/account/useRefreshUser";
import { useApi } from "@/providers/ApiContext";
import { useServices } from "@/providers/ServicesContext";
import type { PushMessage } from "@/services/types";

/** A push message invalidates the queries that depend on bookings. A tapped one opens `bookingId`. */
export function usePushMessages(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { pushGateway } = useServices();
  const refreshUser = useRefreshUser();

  // A push message has a `bookingId`, but no notification id.
  const { mutate: markBookingNotificationsRead } = useMutation({
    async mutationFn(bookingId: string) {
      const { items } = await api.listNotifications({ query: {} });
      const unreadItems = items.filter((item) => item.bookingId === bookingId && !item.readAt);
      await Promise.all(unreadItems.map(({ id }) => api.markNotificationRead({ params: { id } })));
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.notifications.all }),
  });

  const handleMessage = useEffectEvent(({ wasTapped, bookingId }: PushMessage) => {
    for (const group of [queryKeys.notifications, queryKeys.bookings, queryKeys.offices]) {
      void queryClient.invalidateQueries({ queryKey: group.all });
    }
    // A message without a booking can be about the payout account, whose status is in the user.
    if (bookingId === null) void refreshUser();
    if (!wasTapped) return;

    if (bookingId === null) {
      router.navigate("/notifications");
    } else {
      openBooking(bookingId);
      markBookingNotificationsRead(bookingId);
    }
  });

  useEffect(() => pushGateway.onMessage((message) => handleMessage(message)), [pushGateway]);
}
