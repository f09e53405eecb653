import { reviewReplyInputSchema, type OfficeReview } from "@meumocho/contracts";
import { useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";
import { useApi } from "@/providers/ApiContext";

export function useReplyForm(
  { id, officeId, reply }: OfficeReview,
  onPublished: () => void,
): FormOf<typeof reviewReplyInputSchema> {
  const api = useApi();
  const queryClient = useQueryClient();
  const savedValues = { text: reply?.text ?? "" };

  return useValidatedForm({
    schema: reviewReplyInputSchema,
    defaultValues: savedValues,
    values: savedValues,
    async onSubmit(body) {
      await api.replyToReview({ params: { id }, body });
      await queryClient.invalidateQueries({ queryKey: queryKeys.offices.reviews(officeId) });
      playSuccessHaptic();
      onPublished();
    },
  });
}
