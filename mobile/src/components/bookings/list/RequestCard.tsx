import { getOfficeName } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Card, Icon, Text, Touchable } from "@/components/ui";
import { hasSeveralDates, listSlots, type BookingGroup } from "@/helpers/bookings/groups";
import { openBooking, openSeries } from "@/helpers/bookings/navigation";
import type { BookingActions } from "@/hooks/bookings/useBookingActions";
import { useSlotFormatter } from "@/hooks/bookings/useSlotFormatter";

import { AnswerButtons } from "../AnswerButtons";
import { DentistSummary } from "../DentistSummary";
import { RequestTerms } from "../RequestTerms";

interface RequestCardProps {
  group: BookingGroup;
  actions: BookingActions;
}

export function RequestCard({ group, actions }: RequestCardProps): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatSlots, formatWeeklyPattern } = useSlotFormatter();
  const [booking] = group.bookings;
  const slots = listSlots(group);
  const isSeries = hasSeveralDates(group);

  function handleOpen(): void {
    if (isSeries) openSeries(group.id);
    else openBooking(booking.id);
  }

  return (
    <Card railTone="warning" className="gap-3">
      <Touchable onPress={handleOpen} className="gap-3">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <DentistSummary booking={booking} />
          </View>
          <Icon name="chevronRight" size={16} color="muted" />
        </View>
        <View className="gap-0.5 border-t border-divider pt-3">
          <Text className="font-semibold">{formatSlots(slots)}</Text>
          {isSeries && <Text variant="label">{formatWeeklyPattern(group.bookings)}</Text>}
          <Text variant="label" color="muted" numberOfLines={2}>
            {getOfficeName(booking.office)}
          </Text>
        </View>
        <RequestTerms group={group} />
      </Touchable>
      <AnswerButtons group={group} actions={actions} />
      {isSeries && (
        <Button
          label={t("request.answerByDate")}
          variant="ghost"
          size="compact"
          onPress={handleOpen}
          className="-my-2"
        />
      )}
    </Card>
  );
}
