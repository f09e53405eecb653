import type { UserBlock } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, PagedList } from "@/components/ui";
import { useDeleteUserBlock, useUserBlocks } from "@/hooks/moderation/useUserBlocks";

import { ListedUserCard } from "./ListedUserCard";

export function BlockedUserList({ emptyMessage }: { emptyMessage: string }): ReactNode {
  const { t } = useTranslation("moderation");
  const query = useUserBlocks();

  return (
    <PagedList
      label={t("blocked.title")}
      query={query}
      items={query.data}
      renderItem={(block) => <BlockedUserCard block={block} />}
      emptyState={
        <EmptyState icon="block" title={t("blocked.emptyTitle")} message={emptyMessage} />
      }
    />
  );
}

function BlockedUserCard({ block }: { block: UserBlock }): ReactNode {
  const { t } = useTranslation(["moderation", "common"]);
  const deleteBlock = useDeleteUserBlock();
  const name =
    block.officeTitle === null
      ? (block.dentistName ?? block.authorName ?? t("common:deletedAccount"))
      : t("blocked.owner", { title: block.officeTitle });

  return (
    <ListedUserCard
      name={name}
      createdAt={block.createdAt}
      removeLabel={t("blocked.unblock")}
      removeAccessibilityLabel={t("blocked.unblockName", { name })}
      removal={deleteBlock}
      onRemove={() => deleteBlock.mutate(block.id)}
    />
  );
}
