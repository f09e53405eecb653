import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, ConfirmDialog, SettingsGroup } from "@/components/ui";
import type { CalendarFeed } from "@/hooks/calendarFeed/useCalendarFeed";

export function FeedActions({ feed }: { feed: CalendarFeed }): ReactNode {
  return (
    <SettingsGroup>
      <FeedActionRow action="replace" mutation={feed.createLink} />
      <FeedActionRow action="revoke" mutation={feed.revokeLink} />
    </SettingsGroup>
  );
}

interface FeedActionRowProps {
  action: "replace" | "revoke";
  mutation: CalendarFeed["createLink" | "revokeLink"];
}

/** Both actions disable the current link, so both need a confirmation. */
function FeedActionRow({ action, mutation }: FeedActionRowProps): ReactNode {
  const { t } = useTranslation("calendarFeed");
  const [isOpen, setIsOpen] = useState(false);

  function handleCancel(): void {
    setIsOpen(false);
    // A reset after a success would discard the link on the screen.
    if (mutation.isError) mutation.reset();
  }

  return (
    <>
      <ActionRow
        icon={action === "replace" ? "retry" : "delete"}
        label={t(`${action}.action`)}
        isDestructive={action === "revoke"}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        isOpen={isOpen}
        title={t(`${action}.title`)}
        message={t("consequence")}
        confirmLabel={t(`${action}.confirm`)}
        tone="danger"
        isLoading={mutation.isPending}
        error={mutation.error}
        requiresNetwork
        onConfirm={() => mutation.mutate(undefined, { onSuccess: () => setIsOpen(false) })}
        onCancel={handleCancel}
      />
    </>
  );
}
