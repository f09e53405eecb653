import { getIsoWeekday, type Availability } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "@/components/ui";
import {
  findMatchingDate,
  findMatchingOwnBooking,
  findOwnHold,
  type SlotFilter,
} from "@/helpers/office/availability";
import { useDateRangeText } from "@/hooks/search/useDateRangeText";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { OwnBookingNotice } from "./OwnBookingNotice";

interface UnmatchedSearchNoticeProps {
  availability: Availability;
  slotFilter: SlotFilter;
  onShowCalendar(): void;
}

/** Shown if the search named dates or a weekday, and no available slot matches it any longer. */
export function UnmatchedSearchNotice({
  availability,
  slotFilter,
  onShowCalendar,
}: UnmatchedSearchNoticeProps): ReactNode {
  const { t } = useTranslation(["checkout", "common"]);
  const { formatWeekday } = useFormatter();
  const { date, endDate = date, period, previousDate } = slotFilter;
  const rangeText = useDateRangeText(date && endDate ? { date, endDate } : null);
  const datesText = previousDate ? formatWeekday(getIsoWeekday(previousDate), "full") : rangeText;
  if (!datesText || findMatchingDate(availability, slotFilter)) return null;

  const ownBooking = findMatchingOwnBooking(availability, slotFilter);
  // BookBar shows the hold.
  if (ownBooking && ownBooking === findOwnHold(availability)) return null;

  return (
    <View className="mx-4 mt-4">
      {ownBooking ? (
        <OwnBookingNotice booking={ownBooking} />
      ) : (
        <Notice
          tone="warning"
          title={t("unmatchedSearch.title")}
          message={period ? `${datesText} · ${t(`common:periods.${period}`)}` : datesText}
          action={{ label: t("unmatchedSearch.action"), onPress: onShowCalendar }}
        />
      )}
    </View>
  );
}
