import type { InboxNotification, NotificationType } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, IconCircle, Text } from "@/components/ui";
import type { IconName } from "@/constants/icons";
import { useFormatter } from "@/hooks/ui/useFormatter";
import type { Tone } from "@/tokens/tones";

const APPEARANCE_BY_TYPE: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  booking_requested: { icon: "calendarAdd", tone: "warning" },
  request_missed: { icon: "history", tone: "neutral" },
  cancelled_by_dentist: { icon: "block", tone: "danger" },
  reschedule_requested: { icon: "repeat", tone: "warning" },
  reschedule_withdrawn: { icon: "repeat", tone: "neutral" },
  reschedule_missed: { icon: "history", tone: "neutral" },
  reschedule_accepted: { icon: "success", tone: "success" },
  reschedule_declined: { icon: "block", tone: "danger" },
  reschedule_timed_out: { icon: "history", tone: "neutral" },
  booking_auto_accepted: { icon: "success", tone: "success" },
  reschedule_auto_accepted: { icon: "repeat", tone: "success" },
  review_received: { icon: "star", tone: "brand" },
  agenda_reminder: { icon: "calendar", tone: "brand" },
  payout_account_restricted: { icon: "bank", tone: "danger" },
  payout_refunded: { icon: "refund", tone: "warning" },
  payout_charged_back: { icon: "bank", tone: "danger" },
  payout_restored: { icon: "money", tone: "success" },
  booking_confirmed: { icon: "success", tone: "success" },
  booking_declined: { icon: "block", tone: "danger" },
  request_timed_out: { icon: "history", tone: "neutral" },
  cancelled_by_owner: { icon: "block", tone: "danger" },
  owner_account_deleted: { icon: "office", tone: "neutral" },
  booking_expired: { icon: "history", tone: "neutral" },
  payment_confirmed_late: { icon: "refund", tone: "warning" },
  late_payment_received: { icon: "refund", tone: "warning" },
  refund_succeeded: { icon: "refund", tone: "success" },
  refund_needs_attention: { icon: "warning", tone: "warning" },
  refund_on_hold: { icon: "hourglass", tone: "warning" },
  refund_reversed: { icon: "warning", tone: "warning" },
  chargeback_received: { icon: "bank", tone: "neutral" },
  chargeback_reversed: { icon: "bank", tone: "warning" },
  cancelled_by_refund: { icon: "block", tone: "danger" },
  slot_available: { icon: "bookings", tone: "success" },
  cancelled_by_operator: { icon: "block", tone: "danger" },
  office_booking_cancelled_by_operator: { icon: "block", tone: "danger" },
  office_suspended: { icon: "office", tone: "danger" },
  office_reinstated: { icon: "office", tone: "success" },
  booked_office_suspended: { icon: "warning", tone: "danger" },
  booked_office_reinstated: { icon: "office", tone: "success" },
  report_dismissed: { icon: "report", tone: "neutral" },
  report_refunded: { icon: "report", tone: "success" },
  report_upheld: { icon: "report", tone: "success" },
  response_reminder: { icon: "hourglass", tone: "warning" },
  booking_reminder: { icon: "bookings", tone: "brand" },
  renewal_reminder: { icon: "repeat", tone: "brand" },
  review_reminder: { icon: "star", tone: "brand" },
};

/** For a type that a later server version adds. */
const DEFAULT_APPEARANCE = { icon: "notifications", tone: "brand" } as const;

interface NotificationCardProps {
  notification: InboxNotification;
  onOpen(notification: InboxNotification): void;
}

export function NotificationCard({ notification, onOpen }: NotificationCardProps): ReactNode {
  const { t } = useTranslation("notifications");
  const { formatInstant } = useFormatter();
  const { type, title, body, readAt, createdAt } = notification;
  const isUnread = readAt === null;
  const time = formatInstant(createdAt);

  return (
    <Card
      accessibilityLabel={t(isUnread ? "item.unread" : "item.read", { title, body, time })}
      onPress={() => onOpen(notification)}
      className="flex-row gap-3 p-3"
    >
      <IconCircle size="small" {...(APPEARANCE_BY_TYPE[type] ?? DEFAULT_APPEARANCE)} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-2">
          <Text className={isUnread ? "flex-1 font-semibold" : "flex-1"}>{title}</Text>
          {isUnread && <View className="mr-1 mt-2 size-2.5 rounded-full bg-brand" />}
        </View>
        <Text variant="label" color={isUnread ? "foreground" : "muted"}>
          {body}
        </Text>
        <Text variant="caption" color="muted" className="mt-1">
          {time}
        </Text>
      </View>
    </Card>
  );
}
