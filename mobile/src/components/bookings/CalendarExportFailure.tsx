import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice, Notice } from "@/components/ui";
import type { CalendarResult } from "@/services/types";

interface CalendarExportFailureProps {
  result: CalendarResult | undefined;
  error: unknown;
  className?: string;
}

export function CalendarExportFailure({
  result,
  error,
  className,
}: CalendarExportFailureProps): ReactNode {
  const { t } = useTranslation(["bookings", "common"]);

  if (result === "permission_denied") {
    return (
      <Notice
        tone="warning"
        message={t("calendar.permissionDenied")}
        action={{ label: t("common:actions.openSettings"), onPress: openSettings }}
        className={className}
      />
    );
  }
  if (result === "no_calendar") {
    return <Notice tone="warning" message={t("calendar.noCalendar")} className={className} />;
  }
  return <ErrorNotice error={error} className={className} />;
}
