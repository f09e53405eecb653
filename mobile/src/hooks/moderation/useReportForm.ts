import { reportInputSchema } from "@meumocho/contracts";

import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";
import { useApi } from "@/providers/ApiContext";

const REPORT_ENDPOINTS = {
  office: "reportOffice",
  review: "reportReview",
  reply: "reportReviewReply",
} as const;

export interface ReportTarget {
  kind: keyof typeof REPORT_ENDPOINTS;
  /** A reply has the id of its review. */
  id: string;
}

export function useReportForm(
  { kind, id }: ReportTarget,
  onSent: () => void,
): FormOf<typeof reportInputSchema> {
  const api = useApi();
  return useValidatedForm({
    schema: reportInputSchema,
    defaultValues: { text: "" },
    async onSubmit(body) {
      await api[REPORT_ENDPOINTS[kind]]({ params: { id }, body });
      playSuccessHaptic();
      onSent();
    },
  });
}
