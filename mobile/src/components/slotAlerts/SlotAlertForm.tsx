import {
  MAX_SLOT_ALERTS_PER_USER,
  type Availability,
  type Slot,
  type SlotAlert,
} from "@meumocho/contracts";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  ActionRow,
  Button,
  MonthCalendar,
  QueryState,
  SettingsGroup,
  Skeleton,
  SkeletonList,
  Text,
} from "@/components/ui";
import { useSlotAlerts } from "@/hooks/slotAlerts/useSlotAlerts";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { SlotAlertSwitch } from "./SlotAlertSwitch";

interface SlotAlertFormProps {
  officeId: string;
  availability: Availability;
  /** The slots that can have an alert. */
  slots: Slot[];
  /** The form starts at the calendar if `slots` has none on this date. */
  initialDate: string;
}

export function SlotAlertForm({
  officeId,
  availability,
  slots,
  initialDate,
}: SlotAlertFormProps): ReactNode {
  const { t } = useTranslation("slotAlerts");
  const { formatDate } = useFormatter();
  const query = useSlotAlerts();
  const dates = new Set(slots.map((slot) => slot.date));
  const [date, setDate] = useState(dates.has(initialDate) ? initialDate : null);
  const [month, setMonth] = useState(initialDate.slice(0, 7));
  const officeAlerts = query.data?.filter((alert) => alert.officeId === officeId) ?? [];

  function findAlert(slot: Slot): SlotAlert | undefined {
    return officeAlerts.find((alert) => alert.date === slot.date && alert.period === slot.period);
  }

  if (date === null) {
    return (
      <>
        <Text color="muted">{t("chooseDate")}</Text>
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          minDate={availability.firstDate}
          maxDate={availability.lastDate}
          getDayAppearance={(dayDate) => {
            const hasAlert = officeAlerts.some((alert) => alert.date === dayDate);
            return {
              isDisabled: !dates.has(dayDate),
              isHighlighted: hasAlert,
              description: hasAlert ? t("active") : undefined,
            };
          }}
          onDayPress={setDate}
        />
      </>
    );
  }

  return (
    <QueryState
      query={query}
      skeleton={<SkeletonList count={1} item={<Skeleton className="h-64 rounded-card" />} />}
    >
      {(alerts) => (
        <>
          <Text color="muted">{t("terms")}</Text>
          <SettingsGroup>
            <ActionRow
              label={t("date")}
              valueText={formatDate(date)}
              onPress={() => setDate(null)}
            />
            {slots
              .filter((slot) => slot.date === date)
              .map((slot) => (
                <SlotAlertSwitch
                  key={slot.period}
                  officeId={officeId}
                  slot={slot}
                  alert={findAlert(slot)}
                />
              ))}
          </SettingsGroup>
          <Button
            label={t("showAll", { alertCount: alerts.length, limit: MAX_SLOT_ALERTS_PER_USER })}
            variant="ghost"
            onPress={() => router.navigate("/slot-alerts")}
          />
        </>
      )}
    </QueryState>
  );
}
