import type { InboxNotification } from "@meumocho/contracts";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { queryKeys } from "@/api/queryKeys";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { openBooking } from "@/helpers/bookings/navigation";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { usePagedQuery, type PagedQuery } from "@/hooks/api/usePagedQuery";
import { openAgendaDay } from "@/hooks/calendar/openAgendaDay";
import { useOpenAvailableSlot } from "@/hooks/slotAlerts/useOpenAvailableSlot";
import { useApi } from "@/providers/ApiContext";
import { setActiveRole, useActiveRole } from "@/stores/sessionStore";

interface Inbox {
  query: PagedQuery<InboxNotification>;
  markAllRead: UseMutationResult<void, Error, void>;
  /** Navigates to its subject even if marking it as read fails, as it does offline. */
  openNotification(notification: InboxNotification): void;
}

export function useInbox(): Inbox {
  const api = useApi();
  const queryClient = useQueryClient();
  const openAvailableSlot = useOpenAvailableSlot();
  const role = useActiveRole();
  const { language, roles } = useCurrentUser();
  const query = usePagedQuery({
    ...PERSISTED_QUERY,
    // The server renders the texts in the account's language, so `language` is part of the key.
    queryKey: queryKeys.notifications.inbox(language),
    queryFn: ({ pageParam, signal }) =>
      api.listNotifications({ query: { cursor: pageParam }, signal }),
  });

  // A tab stays mounted, so opening it again does not refetch by itself.
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries(
        { queryKey: queryKeys.notifications.all },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );

  function refreshNotifications(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: queryKeys.notifications.all });
  }

  const markAllRead = useMutation({
    mutationFn: () => api.markAllNotificationsRead(),
    onSuccess: refreshNotifications,
  });
  const { mutate: markRead } = useMutation({
    mutationFn: (id: string) => api.markNotificationRead({ params: { id } }),
    onSuccess: refreshNotifications,
  });

  function openAgenda(date: string): void {
    if (role === "advertiser") return openAgendaDay(date, "dismissTo");
    setActiveRole("advertiser");
    // The owner's routes exist only after the navigator has rendered with the new role.
    setTimeout(() => openAgendaDay(date));
  }

  function openNotification(notification: InboxNotification): void {
    const { id, type, bookingId, officeId, slot, agendaDate, readAt } = notification;
    if (readAt === null) markRead(id);
    if (type === "review_received") router.navigate(`/office-reviews/${officeId}`);
    else if (bookingId) openBooking(bookingId);
    else if (officeId && slot) openAvailableSlot(officeId, slot);
    else if (agendaDate && roles.includes("advertiser")) openAgenda(agendaDate);
    else if (type === "payout_account_restricted") router.navigate("/payout");
    else if (type === "office_suspended" || type === "office_reinstated") {
      router.navigate(`/editor/${officeId}`);
    }
  }

  return { query, markAllRead, openNotification };
}
