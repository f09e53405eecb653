import { getOfficeName, hasBookablePeriod, type Office, type Schedule } from "@meumocho/contracts";
import { router } from "expo-router";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  ActionBar,
  Button,
  ErrorNotice,
  Notice,
  ScrollArea,
  SettingsGroup,
  SwitchRow,
  Text,
  UnsavedChangesGuard,
} from "@/components/ui";
import { listUnpricedPeriods } from "@/helpers/calendar/weeklySchedule";
import { useScheduleForm } from "@/hooks/calendar/useScheduleForm";
import { useGoBack } from "@/hooks/navigation/useGoBack";

import { ScheduleGrid } from "./ScheduleGrid";
import { SchedulePresets } from "./SchedulePresets";

interface ScheduleFormProps {
  office: Office;
  savedSchedule: Schedule;
}

export function ScheduleForm({ office, savedSchedule }: ScheduleFormProps): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const form = useScheduleForm(office.id, savedSchedule);
  const { schedule, isSaved } = form;
  const unpricedPeriods = listUnpricedPeriods(schedule.weekdays, office.prices);

  // In an effect, so that the guard is already disabled when the screen closes.
  const closeScreen = useEffectEvent(useGoBack());
  useEffect(() => {
    if (isSaved) closeScreen();
  }, [isSaved]);

  return (
    <>
      <UnsavedChangesGuard isEnabled={form.hasUnsavedChanges} />
      <ScrollArea>
        <View className="gap-3">
          <View>
            <Text numberOfLines={1} className="font-semibold">
              {getOfficeName(office)}
            </Text>
            <Text variant="label" color="muted">
              {t("schedule.instructions")}
            </Text>
          </View>
          <SchedulePresets value={schedule.weekdays} onChange={form.changeCells} />
          <ScheduleGrid value={schedule.weekdays} onChange={form.changeCells} />
          <SettingsGroup>
            <SwitchRow
              label={t("schedule.holidays")}
              description={t("schedule.holidaysDescription")}
              value={schedule.closedOnHolidays}
              onChange={form.setClosedOnHolidays}
            />
          </SettingsGroup>
          {unpricedPeriods.length > 0 && (
            <Notice
              tone="warning"
              message={t("schedule.unpriced", {
                periods: unpricedPeriods.map((period) => t(`common:periods.${period}`)).join(", "),
              })}
              action={{
                label: t("schedule.editPrices"),
                onPress: () => router.navigate(`/editor/${office.id}/prices`),
              }}
            />
          )}
        </View>
      </ScrollArea>
      <ActionBar className="gap-2">
        <ErrorNotice error={form.error} />
        {!hasBookablePeriod(schedule, office.prices) && (
          <Notice tone="warning" message={t("schedule.noBookablePeriod")} />
        )}
        <Text variant="caption" color="muted" className="text-center">
          {t("schedule.bookingsStay")}
        </Text>
        <Button
          label={t("common:actions.save")}
          requiresNetwork
          isDisabled={!form.hasUnsavedChanges}
          isLoading={form.isSaving}
          onPress={form.saveSchedule}
        />
      </ActionBar>
    </>
  );
}
