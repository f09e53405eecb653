import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui";

/** Replaces the Accept button of a request at a suspended office. */
export function AcceptanceUnavailable(): ReactNode {
  const { t } = useTranslation("bookings");

  return (
    <Text variant="label" color="danger-text" className="flex-1 self-center">
      {t("accept.officeSuspended")}
    </Text>
  );
}
