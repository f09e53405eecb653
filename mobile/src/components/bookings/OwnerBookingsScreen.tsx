import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EarningsButton } from "@/components/earnings/EarningsButton";
import { NotificationsButton } from "@/components/notifications/NotificationsButton";
import { EmptyState, PagedList, Screen, SegmentedControl, TabHeader } from "@/components/ui";
import type { BookingAction } from "@/helpers/bookings/actions";
import { listSlots, type BookingGroup } from "@/helpers/bookings/groups";
import { useBookingActions } from "@/hooks/bookings/useBookingActions";
import { useBookingList } from "@/hooks/bookings/useBookingList";
import { useSlotFormatter } from "@/hooks/bookings/useSlotFormatter";
import { showSnackbar } from "@/stores/snackbarStore";

import { ActionFeedback } from "./ActionFeedback";
import { BookingGroupCard } from "./list/BookingGroupCard";
import { RequestCard } from "./list/RequestCard";
import { RescheduleCard } from "./list/RescheduleCard";

const SEGMENTS = ["requests", "confirmed", "past"] as const;

type Segment = (typeof SEGMENTS)[number];

export function OwnerBookingsScreen(): ReactNode {
  const { t } = useTranslation(["bookings", "common"]);
  const params = useLocalSearchParams();
  const segment = SEGMENTS.find((value) => value === params.segment) ?? "requests";
  const { query, groups } = useBookingList("advertiser", segment);
  const { formatSlots } = useSlotFormatter();

  // The message names the request, because its card leaves the list.
  function handleAnswered({ type, group }: BookingAction): void {
    const name = group.bookings[0].dentist.fullName ?? t("common:deletedAccount");
    const slots = formatSlots(listSlots(group));
    showSnackbar(t(type === "accept" ? "accept.done" : "decline.done", { name, slots }));
  }

  const actions = useBookingActions(query.data ?? [], handleAnswered);

  function handleSegmentChange(value: Segment): void {
    actions.resetActions();
    router.setParams({ segment: value });
  }

  function renderGroup(group: BookingGroup): ReactElement {
    if (segment !== "requests") return <BookingGroupCard group={group} />;
    const [booking] = group.bookings;
    if (booking.rescheduleRequest) return <RescheduleCard booking={booking} actions={actions} />;
    return <RequestCard group={group} actions={actions} />;
  }

  return (
    <Screen>
      <TabHeader title={t("common:tabs.bookings")}>
        <EarningsButton />
        <NotificationsButton />
      </TabHeader>
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={handleSegmentChange}
        className="mx-4 my-1"
      />
      <ActionFeedback actions={actions} />
      <PagedList
        key={segment}
        query={query}
        items={groups}
        label={t(`segments.${segment}`)}
        renderItem={renderGroup}
        emptyState={
          <EmptyState
            icon={segment === "past" ? "history" : "bookings"}
            title={t(`empty.${segment}.title`)}
            message={t(`empty.${segment}.message`)}
          />
        }
      />
    </Screen>
  );
}
