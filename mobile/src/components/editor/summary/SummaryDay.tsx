import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CompactTextScope, Icon, Skeleton, Text, Touchable } from "@/components/ui";
import { listEntries, type AgendaEntry } from "@/helpers/agenda/entries";
import type { useAgenda } from "@/hooks/agenda/useAgenda";
import { useToday } from "@/hooks/api/useToday";
import { useFormatter } from "@/hooks/ui/useFormatter";
import { openAgendaDay } from "@/hooks/calendar/openAgendaDay";

const MAX_ENTRY_COUNT = 4;

interface SummaryDayProps {
  name: string;
  date: string;
  query: ReturnType<typeof useAgenda>;
}

/** The dentists with a confirmed booking on `date`. A press opens that day in Calendar. */
export function SummaryDay({ name, date, query }: SummaryDayProps): ReactNode {
  const { t } = useTranslation("calendar");
  const { formatDate } = useFormatter();
  const isToday = date === useToday();
  const entries = listEntries(query.data ?? [], date).filter((entry) => !entry.isRequested);
  const omittedCount = entries.length - MAX_ENTRY_COUNT;

  function renderFooter(): ReactNode {
    if (!query.data && query.isFetching) return <Skeleton className="h-5 w-2/3" />;
    if (!query.data) return <FooterText text={t("summary.notLoaded")} />;
    if (entries.length === 0) return <FooterText text={t("summary.noConfirmedBookings")} />;
    return omittedCount > 0 && <FooterText text={t("summary.more", { omittedCount })} />;
  }

  return (
    <Touchable
      accessibilityHint={t("summary.openDay")}
      onPress={() => openAgendaDay(isToday ? undefined : date)}
      className="gap-1 p-3"
    >
      <View className="flex-row items-center gap-2">
        <Text className="font-semibold">{name}</Text>
        <Text variant="label" color="muted" className="flex-1">
          {formatDate(date)}
        </Text>
        <Icon name="chevronRight" size={16} color="muted" />
      </View>
      <CompactTextScope>
        {entries.slice(0, MAX_ENTRY_COUNT).map((entry) => (
          <EntryRow key={entry.bookingId} entry={entry} />
        ))}
      </CompactTextScope>
      {renderFooter()}
    </Touchable>
  );
}

function FooterText({ text }: { text: string }): ReactNode {
  return (
    <Text variant="label" color="muted">
      {text}
    </Text>
  );
}

function EntryRow({ entry }: { entry: AgendaEntry }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      <Text variant="label" color="brand-text" className="min-w-12 font-medium">
        {entry.periods.map((period) => t(`periods.${period}`)).join(", ")}
      </Text>
      <Text variant="label" numberOfLines={1} className="flex-1">
        {entry.dentistName || t("deletedAccount")}
      </Text>
      <Text variant="label" color="muted" numberOfLines={1} className="max-w-[35%]">
        {entry.officeName}
      </Text>
    </View>
  );
}
