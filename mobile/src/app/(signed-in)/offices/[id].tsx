import { dateField, periodSchema } from "@meumocho/contracts";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";

import { OfficeScreen } from "@/components/office/OfficeScreen";

// A deep link can carry any text.
const slotFilterSchema = z
  .object({ date: dateField, endDate: dateField, period: periodSchema })
  .partial()
  .catch({});

export default function OfficeRoute(): ReactNode {
  const params = useLocalSearchParams<"/offices/[id]">();
  return <OfficeScreen officeId={params.id} slotFilter={slotFilterSchema.parse(params)} />;
}
