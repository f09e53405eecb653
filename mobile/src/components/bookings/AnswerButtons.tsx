import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui";
import { hasSeveralDates, type BookingGroup } from "@/helpers/bookings/groups";
import type { BookingActions } from "@/hooks/bookings/useBookingActions";

import { AcceptanceUnavailable } from "./AcceptanceUnavailable";

interface AnswerButtonsProps {
  group: BookingGroup;
  actions: BookingActions;
}

function getAnswerScope(group: BookingGroup): "series" | "date" | "booking" {
  if (hasSeveralDates(group)) return "series";
  return group.bookings[0].series ? "date" : "booking";
}

export function AnswerButtons({ group, actions }: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation("bookings");
  const { runningAction } = actions;
  const scope = getAnswerScope(group);

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t(`decline.action.${scope}`)}
        variant="outline"
        tone="danger"
        isDisabled={runningAction !== null}
        requiresNetwork
        onPress={() => actions.openDialog({ type: "decline", group })}
        className="min-w-[47%] shrink grow px-1"
      />
      {group.bookings[0].isOfficeSuspended ? (
        <AcceptanceUnavailable />
      ) : (
        <Button
          label={t(`accept.action.${scope}`)}
          isDisabled={runningAction !== null}
          isLoading={runningAction?.type === "accept" && runningAction.group.id === group.id}
          requiresNetwork
          onPress={() => actions.runAction({ type: "accept", group })}
          className="min-w-[47%] shrink grow px-1"
        />
      )}
    </View>
  );
}
