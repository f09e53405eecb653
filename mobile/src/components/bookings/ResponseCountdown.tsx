import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StatusBadge } from "@/components/ui";
import { useServerTime } from "@/hooks/api/useServerTime";
import { useFormatter } from "@/hooks/ui/useFormatter";

const URGENCY_THRESHOLD_MS = 3 * 60 * 60_000;

export function ResponseCountdown({ deadlineAt }: { deadlineAt: string }): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatDuration } = useFormatter();
  const remainingMs = Date.parse(deadlineAt) - useServerTime(10_000);

  return (
    <StatusBadge
      icon="clock"
      tone={remainingMs < URGENCY_THRESHOLD_MS ? "danger" : "warning"}
      label={t("request.timeLeft", { duration: formatDuration(remainingMs) })}
    />
  );
}
