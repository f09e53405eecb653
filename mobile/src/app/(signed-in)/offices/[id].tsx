import { dateField, periodSchema } from "@meumocho/contracts";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";

import { OfficeScreen } from "@/components/office/OfficeScreen";
import { getSelectionKey } from "@/helpers/office/availability";

// A deep link can carry any text.
const slotFilterSchema = z
  .object({ date: dateField, endDate: dateField, period: periodSchema, previousDate: dateField })
  .partial()
  .catch({});

export default function OfficeRoute(): ReactNode {
  const params = useLocalSearchParams<"/offices/[id]">();
  const slotFilter = slotFilterSchema.parse(params);
  // A link to the open route changes only its parameters, so `key` remounts the screen.
  const key = getSelectionKey(params.id, slotFilter);
  return <OfficeScreen key={key} officeId={params.id} slotFilter={slotFilter} />;
}
