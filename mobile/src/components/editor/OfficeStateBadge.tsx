import type { ReactNode } from "react";

import { StatusBadge } from "@/components/ui";
import { OFFICE_STATE_TONES, type OfficeState } from "@/helpers/editor/officeState";
import { useOfficeStateLabel } from "@/hooks/editor/useOfficeStateLabel";

export function OfficeStateBadge({ state }: { state: OfficeState }): ReactNode {
  const getStateLabel = useOfficeStateLabel();
  return <StatusBadge label={getStateLabel(state)} tone={OFFICE_STATE_TONES[state]} />;
}
