import type { InboxNotification } from "@meumocho/contracts";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { queryKeys } from "@/api/queryKeys";
import { openBooking } from "@/helpers/bookings/navigation";
import { useRefreshUser } from "@/hooks/account/useRefreshUser";
import { useOpenAvailableSlot } from "@/hooks/slotAlerts/useOpenAvailableSlot";
import { useApi } from "@/providers/ApiContext";
import { useServices } from "@/providers/ServicesContext";
import type { PushMessage } from "@/services/types";

/** A push message invalidates the queries that depend on bookings. A tapped one opens its subject. */
export function usePushMessages(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { pushGateway } = useServices();
  const refreshUser = useRefreshUser();
  const openAvailableSlot = useOpenAvailableSlot();

  // A push message names its subject, but not its notification.
  const { mutate: markMatchingNotificationsRead } = useMutation({
    async mutationFn(isMatch: (notification: InboxNotification) => boolean) {
      const { items } = await api.listNotifications({ query: {} });
      const unreadItems = items.filter((item) => isMatch(item) && !item.readAt);
      await Promise.all(unreadItems.map(({ id }) => api.markNotificationRead({ params: { id } })));
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.notifications.all }),
  });

  const handleMessage = useEffectEvent(({ wasTapped, bookingId, availableSlot }: PushMessage) => {
    for (const group of [queryKeys.notifications, queryKeys.bookings, queryKeys.offices]) {
      void queryClient.invalidateQueries({ queryKey: group.all });
    }
    // A message without a booking can be about the payout account, whose status is in the user.
    if (bookingId === null) void refreshUser();
    if (!wasTapped) return;

    if (availableSlot) {
      const { officeId, date, period } = availableSlot;
      openAvailableSlot(officeId, { date, period });
      markMatchingNotificationsRead(
        ({ slot, ...item }) =>
          item.officeId === officeId && slot?.date === date && slot.period === period,
      );
    } else if (bookingId === null) {
      router.navigate("/notifications");
    } else {
      openBooking(bookingId);
      markMatchingNotificationsRead((item) => item.bookingId === bookingId);
    }
  });

  useEffect(() => pushGateway.onMessage((message) => handleMessage(message)), [pushGateway]);
}
