import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui";
import { sumViewerAmounts, type BookingGroup } from "@/helpers/bookings/groups";
import { getPayoutTextKey } from "@/helpers/bookings/refunds";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { ResponseCountdown } from "./ResponseCountdown";

/** The time until `responseDeadlineAt`, and the owner's payout. */
export function RequestTerms({ group }: { group: BookingGroup }): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatMoney } = useFormatter();
  const [firstBooking] = group.bookings;
  const { responseDeadlineAt } = firstBooking;
  const payoutTextKey = getPayoutTextKey(firstBooking);

  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-0.5">
        <Text variant="heading">{formatMoney(sumViewerAmounts(group))}</Text>
        {responseDeadlineAt && <ResponseCountdown deadlineAt={responseDeadlineAt} />}
      </View>
      <Text variant="caption" color="muted">
        {payoutTextKey && t(`hints.payout.${payoutTextKey}`)}
      </Text>
    </View>
  );
}
