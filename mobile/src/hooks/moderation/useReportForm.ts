import { reportInputSchema } from "@meumocho/contracts";

import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";
import { useApi } from "@/providers/ApiContext";

import type { ContentReference } from "./useUserBlocks";

export function useReportForm(
  { kind, id }: ContentReference,
  onSent: () => void,
): FormOf<typeof reportInputSchema> {
  const api = useApi();
  return useValidatedForm({
    schema: reportInputSchema,
    defaultValues: { text: "" },
    async onSubmit(body) {
      const sendReport = kind === "office" ? api.reportOffice : api.reportReview;
      await sendReport({ params: { id }, body });
      playSuccessHaptic();
      onSent();
    },
  });
}
