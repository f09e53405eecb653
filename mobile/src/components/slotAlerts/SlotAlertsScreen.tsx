import { MAX_SLOT_ALERTS_PER_USER, type SlotAlert } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Card,
  EmptyState,
  ErrorNotice,
  IconButton,
  QueryState,
  Screen,
  ScrollArea,
  StackHeader,
  Text,
  Touchable,
} from "@/components/ui";
import { openOffice } from "@/helpers/office/navigation";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useSlotFormatter } from "@/hooks/bookings/useSlotFormatter";
import { useDeleteSlotAlert, useSlotAlerts } from "@/hooks/slotAlerts/useSlotAlerts";

export function SlotAlertsScreen(): ReactNode {
  const { t } = useTranslation("slotAlerts");
  const query = useSlotAlerts();

  return (
    <Screen>
      <StackHeader title={t("title")} />
      <QueryState query={query}>
        {(alerts) =>
          alerts.length === 0 ? (
            <EmptyState
              icon="notifications"
              title={t("empty.title")}
              message={t("empty.message")}
            />
          ) : (
            <ScrollArea onRefresh={query.refetch}>
              <View className="gap-3">
                <Text variant="label" color="muted">
                  {t("usage", { alertCount: alerts.length, limit: MAX_SLOT_ALERTS_PER_USER })}
                </Text>
                {alerts.map((alert) => (
                  <SlotAlertCard key={alert.id} alert={alert} />
                ))}
              </View>
            </ScrollArea>
          )
        }
      </QueryState>
    </Screen>
  );
}

function SlotAlertCard({ alert }: { alert: SlotAlert }): ReactNode {
  const { t } = useTranslation("slotAlerts");
  const { formatSlots } = useSlotFormatter();
  const isOnline = useIsOnline();
  const { mutate: deleteAlert, isPending, error } = useDeleteSlotAlert();
  const { id, officeId, officeTitle, date, period } = alert;
  const slotText = formatSlots([alert]);

  return (
    <Card className="p-0">
      <View className="flex-row items-center pr-1.5">
        <Touchable
          onPress={() => openOffice(officeId, { date, period })}
          className="flex-1 py-3 pl-4"
        >
          <Text className="font-semibold">{slotText}</Text>
          <Text variant="label" color="muted" numberOfLines={2}>
            {officeTitle}
          </Text>
        </Touchable>
        <IconButton
          icon="delete"
          color="muted"
          label={t("remove", { slot: slotText, office: officeTitle })}
          isDisabled={isPending || !isOnline}
          onPress={() => deleteAlert(id)}
        />
      </View>
      <ErrorNotice error={error} onRetry={() => deleteAlert(id)} className="mx-3 mb-3" />
    </Card>
  );
}
