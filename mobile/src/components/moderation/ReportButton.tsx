import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui";
import type { ReportTarget } from "@/hooks/moderation/useReportForm";

import { ReportSheet } from "./ReportSheet";

export function ReportButton({ content }: { content: ReportTarget }): ReactNode {
  const { t } = useTranslation("moderation");
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="report"
        color="muted"
        label={t(`${content.kind}.report`)}
        onPress={() => setIsOpen(true)}
      />
      <ReportSheet content={content} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
