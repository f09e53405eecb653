import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";

export function ReportNotice({ report }: Pick<Booking, "report">): ReactNode {
  const { t } = useTranslation("remedies");
  if (report === null) return null;

  const reason = t(`report.reasons.${report.reason}`);
  return (
    <Notice
      tone={report.status === "open" ? "warning" : "neutral"}
      icon="report"
      title={t(`report.${report.status}.title`)}
      message={t(`report.${report.status}.message`, { reason })}
    />
  );
}
