import { router } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  CompactTextScope,
  EmptyState,
  ErrorNotice,
  IconButton,
  PagedList,
  Screen,
  StackHeader,
  TabHeader,
  Text,
} from "@/components/ui";
import { useBadges } from "@/hooks/notifications/useBadges";
import { useInbox } from "@/hooks/notifications/useInbox";

import { NotificationCard } from "./NotificationCard";

interface NotificationsScreenProps {
  Header?: ComponentType<{ title: string; children: ReactNode }>;
}

export function NotificationsScreen({ Header = StackHeader }: NotificationsScreenProps): ReactNode {
  const { t } = useTranslation(["notifications", "common"]);
  const { query, markAllRead, openNotification } = useInbox();
  const { unreadNotificationCount } = useBadges();

  return (
    <Screen>
      <Header title={t("common:tabs.notifications")}>
        <IconButton
          icon="settings"
          label={t("settings.title")}
          onPress={() => router.navigate("/account/notifications")}
        />
      </Header>
      {unreadNotificationCount > 0 && (
        <CompactTextScope>
          <View className="flex-row items-center justify-between pl-4 pr-1">
            <Text variant="label" color="muted">
              {t("unreadCount", { count: unreadNotificationCount })}
            </Text>
            <Button
              label={t("markAllRead")}
              variant="ghost"
              size="compact"
              requiresNetwork
              isLoading={markAllRead.isPending}
              onPress={markAllRead.mutate}
              className="shrink"
            />
          </View>
          <ErrorNotice error={markAllRead.error} onRetry={markAllRead.mutate} className="mx-4" />
        </CompactTextScope>
      )}
      <PagedList
        query={query}
        items={query.data}
        label={t("list")}
        renderItem={(notification) => (
          <NotificationCard notification={notification} onOpen={openNotification} />
        )}
        emptyState={
          <EmptyState icon="notifications" title={t("empty.title")} message={t("empty.message")} />
        }
      />
    </Screen>
  );
}

export function NotificationsTabScreen(): ReactNode {
  return <NotificationsScreen Header={TabHeader} />;
}
