import type { Quote } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useSlotFormatter } from "@/hooks/bookings/useSlotFormatter";

/** One line per office. It does not prevent the checkout or the reschedule. */
export function OverlapNotice({ slots }: { slots: Quote["overlappingSlots"] }): ReactNode {
  const { t } = useTranslation("checkout");
  const { formatSlots } = useSlotFormatter();
  if (slots.length === 0) return null;

  const lines = [...new Set(slots.map((slot) => slot.officeTitle))].map((officeTitle) =>
    t("overlap.line", {
      slots: formatSlots(slots.filter((slot) => slot.officeTitle === officeTitle)),
      officeTitle,
    }),
  );
  return <Notice tone="warning" title={t("overlap.title")} message={lines.join("\n")} />;
}
