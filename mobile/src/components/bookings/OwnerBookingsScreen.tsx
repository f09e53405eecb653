import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EarningsButton } from "@/components/earnings/EarningsButton";
import { NotificationsButton } from "@/components/notifications/NotificationsButton";
import {
  EmptyState,
  Notice,
  PagedList,
  Screen,
  SegmentedControl,
  TabHeader,
} from "@/components/ui";
import { useBookingActions, type BookingAction } from "@/hooks/bookings/useBookingActions";
import { useBookingList } from "@/hooks/bookings/useBookingList";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { ActionFeedback } from "./ActionFeedback";
import { BookingGroupCard } from "./list/BookingGroupCard";
import { RequestCard } from "./list/RequestCard";

const SEGMENTS = ["requests", "confirmed", "past"] as const;

type Segment = (typeof SEGMENTS)[number];

export function OwnerBookingsScreen(): ReactNode {
  const { t } = useTranslation(["bookings", "common"]);
  const [segment, setSegment] = useState<Segment>("requests");
  const { query, groups } = useBookingList("advertiser", segment);
  const actions = useBookingActions();

  function handleSegmentChange(value: Segment): void {
    actions.resetActions();
    setSegment(value);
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
      {actions.succeededAction && <AnswerNotice answer={actions.succeededAction} />}
      <PagedList
        key={segment}
        query={query}
        items={groups}
        label={t(`segments.${segment}`)}
        renderItem={(group) =>
          segment === "requests" ? (
            <RequestCard group={group} actions={actions} />
          ) : (
            <BookingGroupCard group={group} />
          )
        }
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

/** Names the dentist, because the answered card is gone and another request is under this notice. */
function AnswerNotice({ answer }: { answer: BookingAction }): ReactNode {
  const { t } = useTranslation("bookings");
  const name = answer.group.bookings[0].dentist.fullName ?? t("party.deleted");
  const message = t(answer.type === "accept" ? "accept.done" : "decline.done", { name });
  useAnnouncement(message);

  return <Notice tone="success" message={message} className="mx-4 my-2" />;
}
