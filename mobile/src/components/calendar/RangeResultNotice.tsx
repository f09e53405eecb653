import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import type { BlockChange } from "@/helpers/calendar/blockPlan";
import { useRangeDescription } from "@/hooks/calendar/useRangeDescription";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

export function RangeResultNotice({ change }: { change: BlockChange }): ReactNode {
  const { t } = useTranslation("calendar");
  const describeRange = useRangeDescription();
  const title = t(`range.result.${change.action}`);
  useAnnouncement(title);
  return <Notice tone="success" title={title} message={describeRange(change)} />;
}
