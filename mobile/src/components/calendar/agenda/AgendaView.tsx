import { addDays } from "@meumocho/contracts";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Share, View } from "react-native";

import { EmptyState, ErrorNotice, QueryState, SearchField } from "@/components/ui";
import { getAgendaRange, type AgendaMode } from "@/helpers/agenda/ranges";
import type { NamedOffice } from "@/helpers/calendar/slotActions";
import { filterOffices } from "@/helpers/calendar/officeChoice";
import { useAgenda } from "@/hooks/agenda/useAgenda";
import { useAgendaText } from "@/hooks/agenda/useAgendaText";
import { useSlotActions } from "@/hooks/agenda/useSlotActions";
import { useToday } from "@/hooks/api/useToday";
import { useChangeBlocks } from "@/hooks/calendar/useChangeBlocks";
import { setAgendaDate, useAgendaDate } from "@/stores/calendarStore";

import { DaySheet } from "../DaySheet";
import { AgendaList } from "./AgendaList";
import { AgendaToolbar } from "./AgendaToolbar";
import { SwipePager } from "./SwipePager";

const DAYS_PER_PAGE = { day: 1, week: 7 };

interface AgendaViewProps {
  mode: AgendaMode;
  isSearchable: boolean;
}

/** A day or a week of all the owner's offices. */
export function AgendaView({ mode, isSearchable }: AgendaViewProps): ReactNode {
  const { t } = useTranslation("calendar");
  const today = useToday();
  const date = useAgendaDate() ?? today;
  const range = getAgendaRange(mode, date);
  const query = useAgenda(range);
  const [searchText, setSearchText] = useState("");
  const offices = filterOffices(query.data ?? [], searchText);

  const formatAgenda = useAgendaText();
  const sharing = useMutation({
    mutationFn: () => Share.share({ message: formatAgenda(offices, range) }),
  });

  const sheetBlockMutation = useChangeBlocks();
  const [sheet, setSheet] = useState<{ office: NamedOffice; date: string; isOpen: boolean }>();
  const sheetDay = query.data
    ?.find((office) => office.officeId === sheet?.office.id)
    ?.days.find((day) => day.date === sheet?.date);
  const { pressSlot, changeBlocks, blockError } = useSlotActions((office, sheetDate) => {
    sheetBlockMutation.reset();
    setSheet({ office, date: sheetDate, isOpen: true });
  });
  const visibleError = blockError ?? (sheet?.isOpen ? null : sheetBlockMutation.error);

  function handleStep(step: 1 | -1): void {
    setAgendaDate(addDays(date, step * DAYS_PER_PAGE[mode]));
  }

  return (
    <>
      <AgendaToolbar
        mode={mode}
        range={range}
        canShare={offices.length > 0 && !query.isPlaceholderData}
        onStep={handleStep}
        onTodayPress={() => setAgendaDate(undefined)}
        onShare={sharing.mutate}
      />
      <View className="gap-2 px-4 pb-1">
        {isSearchable && (
          <SearchField label={t("agenda.search")} value={searchText} onChangeText={setSearchText} />
        )}
        <ErrorNotice error={sharing.error} onRetry={sharing.mutate} />
        {visibleError && (
          <ErrorNotice
            error={visibleError.cause}
            onRetry={() => {
              sheetBlockMutation.reset();
              return changeBlocks(visibleError.request);
            }}
          />
        )}
      </View>
      <SwipePager onSwipe={handleStep}>
        <QueryState query={query}>
          {({ length }) =>
            length > 0 ? (
              <AgendaList
                // Another mode or a search changes every offset, so the list starts at the top.
                key={`${mode} ${searchText === ""}`}
                offices={offices}
                onRefresh={query.refetch}
                onSlotPress={pressSlot}
              />
            ) : (
              <EmptyState
                icon="calendar"
                title={t("agenda.empty.title")}
                message={t("agenda.empty.message")}
              />
            )
          }
        </QueryState>
      </SwipePager>
      {sheet && sheetDay && (
        <DaySheet
          office={sheet.office}
          day={sheetDay}
          today={today}
          blockMutation={sheetBlockMutation}
          isOpen={sheet.isOpen}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}
