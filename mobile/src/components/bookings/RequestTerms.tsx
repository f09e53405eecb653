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
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View>
        <Text variant="heading">{formatMoney(sumViewerAmounts(group))}</Text>
        <Text variant="caption" color="muted">
          {payoutTextKey && t(`hints.payout.${payoutTextKey}`)}
        </Text>
      </View>
      <View>{responseDeadlineAt && <ResponseCountdown deadlineAt={responseDeadlineAt} />}</View>
    </View>
  );
}
