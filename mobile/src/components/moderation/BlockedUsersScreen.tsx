import type { UserBlock } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  Card,
  EmptyState,
  ErrorNotice,
  PagedList,
  Screen,
  StackHeader,
  Text,
} from "@/components/ui";
import { useDeleteUserBlock, useUserBlocks } from "@/hooks/moderation/useUserBlocks";
import { useFormatter } from "@/hooks/ui/useFormatter";

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation("moderation");
  const query = useUserBlocks();

  return (
    <Screen>
      <StackHeader title={t("blocked.title")} />
      <PagedList
        label={t("blocked.title")}
        query={query}
        items={query.data}
        renderItem={(block) => <BlockedUserCard block={block} />}
        emptyState={
          <EmptyState
            icon="block"
            title={t("blocked.emptyTitle")}
            message={t("blocked.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

function BlockedUserCard({ block }: { block: UserBlock }): ReactNode {
  const { t } = useTranslation("moderation");
  const { formatInstant } = useFormatter();
  const { mutate: deleteBlock, isPending, error } = useDeleteUserBlock();
  const name =
    block.officeTitle === null
      ? (block.authorName ?? t("deletedAccount"))
      : t("blocked.owner", { title: block.officeTitle });

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="min-w-40 flex-1">
          <Text className="font-medium">{name}</Text>
          <Text variant="label" color="muted">
            {t("blocked.since", { time: formatInstant(block.createdAt) })}
          </Text>
        </View>
        <Button
          label={t("blocked.unblock")}
          accessibilityLabel={t("blocked.unblockName", { name })}
          variant="tinted"
          size="compact"
          isLoading={isPending}
          requiresNetwork
          onPress={() => deleteBlock(block.id)}
        />
      </View>
      <ErrorNotice error={error} />
    </Card>
  );
}
