import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  EmptyState,
  ErrorNotice,
  Notice,
  QueryState,
  Screen,
  ScrollArea,
  StackHeader,
} from "@/components/ui";
import { useCalendarFeed } from "@/hooks/calendarFeed/useCalendarFeed";

import { FeedActions } from "./FeedActions";
import { FeedLinkCard } from "./FeedLinkCard";

export function CalendarFeedScreen(): ReactNode {
  const { t } = useTranslation("calendarFeed");
  const feed = useCalendarFeed();
  const { query, url, createLink } = feed;

  return (
    <Screen>
      <StackHeader title={t("title")} />
      <QueryState query={query}>
        {({ createdAt }) => (
          <ScrollArea onRefresh={query.refetch}>
            {createdAt === null ? (
              <>
                <EmptyState
                  icon="calendar"
                  title={t("emptyTitle")}
                  message={t("emptyMessage")}
                  action={{
                    label: t("create"),
                    isLoading: createLink.isPending,
                    requiresNetwork: true,
                    onPress: createLink.mutate,
                  }}
                />
                <ErrorNotice error={createLink.error} />
              </>
            ) : (
              <>
                <FeedLinkCard url={url} createdAt={createdAt} />
                <FeedActions feed={feed} />
              </>
            )}
            <Notice tone="neutral" icon="lock" message={t("privacy")} />
          </ScrollArea>
        )}
      </QueryState>
    </Screen>
  );
}
