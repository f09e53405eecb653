import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StatusBadge } from "@/components/ui";
import { LISTING_STATE_TONES, type ListingState } from "@/helpers/editor/listing";

export function ListingBadge({ state }: { state: ListingState }): ReactNode {
  const { t } = useTranslation(["editor", "common"]);
  const label =
    state === "hidden" || state === "suspended"
      ? t(`states.${state}`)
      : t(`common:officeStatuses.${state}`);
  return <StatusBadge label={label} tone={LISTING_STATE_TONES[state]} />;
}
