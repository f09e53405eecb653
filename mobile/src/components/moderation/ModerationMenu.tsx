import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, ConfirmDialog, IconButton, SettingsGroup, Sheet } from "@/components/ui";
import { useBlockAuthor, type ContentReference } from "@/hooks/moderation/useUserBlocks";

import { ReportSheet } from "./ReportSheet";

interface ModerationMenuProps {
  content: ContentReference;
  /** Names the button for screen readers. */
  label: string;
  onBlocked?: () => void;
}

/** A "more" button that reports an office or a review, or blocks its author. */
export function ModerationMenu({ content, label, onBlocked }: ModerationMenuProps): ReactNode {
  const { t } = useTranslation("moderation");
  const [openView, setOpenView] = useState<"menu" | "report" | "block" | null>(null);
  const { mutate: blockAuthor, isPending, error, reset } = useBlockAuthor();
  const { kind } = content;

  function handleClose(): void {
    setOpenView(null);
    reset();
  }

  function handleBlocked(): void {
    setOpenView(null);
    onBlocked?.();
  }

  return (
    <>
      <IconButton
        icon="more"
        label={label}

        onPress={() => setOpenView("menu")}
      />
      <Sheet title={t("menuTitle")} isOpen={openView === "menu"} onClose={handleClose}>
        <SettingsGroup>
          <ActionRow
            icon="report"
            label={t(`${kind}.report`)}
            onPress={() => setOpenView("report")}
          />
          <ActionRow
            icon="block"
            label={t(`${kind}.block`)}
            isDestructive
            onPress={() => setOpenView("block")}
          />
        </SettingsGroup>
      </Sheet>
      <ReportSheet content={content} isOpen={openView === "report"} onClose={handleClose} />
      <ConfirmDialog
        isOpen={openView === "block"}
        title={t(`${kind}.blockTitle`)}
        message={t("block.message")}
        confirmLabel={t("block.confirm")}
        tone="danger"
        isLoading={isPending}
        error={error}
        requiresNetwork
        onConfirm={() => blockAuthor(content, { onSuccess: handleBlocked })}
        onCancel={handleClose}
      />
    </>
  );
}
