import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StatusBadge } from "@/components/ui";
import { OFFICE_STATE_TONES, type OfficeState } from "@/helpers/editor/officeState";

export function OfficeStateBadge({ state }: { state: OfficeState }): ReactNode {
  const { t } = useTranslation(["editor", "common"]);
  const label =
    state === "hidden" || state === "suspended"
      ? t(`states.${state}`)
      : t(`common:officeStatuses.${state}`);
  return <StatusBadge label={label} tone={OFFICE_STATE_TONES[state]} />;
}
