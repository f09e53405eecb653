import type { Slot } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useSlotFormatter } from "@/hooks/bookings/useSlotFormatter";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

interface TakenSlotsNoticeProps {
  slots: Slot[];
  hasOtherSlots: boolean;
}

export function TakenSlotsNotice({ slots, hasOtherSlots }: TakenSlotsNoticeProps): ReactNode {
  const { t } = useTranslation(["checkout", "errors"]);
  const { formatSlots } = useSlotFormatter();
  const title = slots.length > 0 ? t("errors:request.slot_unavailable") : undefined;
  useAnnouncement(title);
  if (!title) return null;

  const lines = slots.map((slot) => formatSlots([slot]));
  if (hasOtherSlots) lines.push(t("taken.othersKept"));
  return <Notice tone="warning" title={title} message={lines.join("\n")} />;
}
