import type { AgendaOffice } from "@meumocho/contracts";
import { useScrollToTop } from "expo-router";
import { useRef, type ComponentProps, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { LIST_SPACING, Text } from "@/components/ui";
import { useRefreshControl } from "@/hooks/ui/useRefreshControl";
import { useScrollContentStyle } from "@/hooks/ui/useScrollContentStyle";

import { HolidayList } from "../HolidayList";
import { AgendaOfficeCard } from "./AgendaOfficeCard";

/** A week's card has 21 chips, so the list mounts fewer cards than FlatList's defaults would. */
const VIRTUALIZATION = { initialNumToRender: 6, maxToRenderPerBatch: 4, windowSize: 5 };

interface AgendaListProps extends Pick<ComponentProps<typeof AgendaOfficeCard>, "onSlotPress"> {
  offices: AgendaOffice[];
  onRefresh(): Promise<unknown>;
}

export function AgendaList({ offices, onRefresh, onSlotPress }: AgendaListProps): ReactNode {
  const { t } = useTranslation("calendar");
  const holidays = offices[0]?.days.filter((day) => day.holidayName !== null) ?? [];
  const contentStyle = useScrollContentStyle(0);
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlatList<AgendaOffice>>(null);
  useScrollToTop(listRef);

  return (
    <FlatList
      ref={listRef}
      {...VIRTUALIZATION}
      {...LIST_SPACING}
      data={offices}
      keyExtractor={(office) => office.officeId}
      renderItem={({ item }) => <AgendaOfficeCard office={item} onSlotPress={onSlotPress} />}
      ListHeaderComponent={holidays.length > 0 ? <HolidayList holidays={holidays} /> : null}
      ListFooterComponent={
        <Text variant="caption" color="muted" className="text-center">
          {t(offices.length > 0 ? "agenda.hint" : "picker.noMatch")}
        </Text>
      }
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      keyboardDismissMode="on-drag"
    />
  );
}
