import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, PagedList, Screen, SegmentedControl, TabHeader } from "@/components/ui";
import { useBookingList } from "@/hooks/bookings/useBookingList";
import { ListedBookingsContext } from "@/providers/ListedBookingsContext";

import { BookingGroupCard } from "./list/BookingGroupCard";

const SEGMENTS = ["upcoming", "past"] as const;

export function DentistBookingsScreen(): ReactNode {
  const { t } = useTranslation(["bookings", "common"]);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>("upcoming");
  const { query, groups } = useBookingList("dentist", segment);
  const searchAction = {
    label: t("empty.search"),
    onPress: () => router.navigate("/dentist/search"),
  };

  return (
    <Screen>
      <TabHeader title={t("common:tabs.bookings")} />
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={setSegment}
        className="mx-4 my-1"
      />
      <ListedBookingsContext value={query.data ?? []}>
        <PagedList
          key={segment}
          query={query}
          items={groups}
          label={t(`segments.${segment}`)}
          renderItem={(group) => <BookingGroupCard group={group} />}
          emptyState={
            <EmptyState
              icon={segment === "past" ? "history" : "bookings"}
              title={t(`empty.${segment}.title`)}
              message={t(`empty.${segment}.message`)}
              action={segment === "upcoming" ? searchAction : undefined}
            />
          }
        />
      </ListedBookingsContext>
    </Screen>
  );
}
