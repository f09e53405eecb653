import { endpoints } from "@meumocho/contracts";

import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";
import { useApi } from "@/providers/ApiContext";

import { useUserMutation } from "./useUpdateUser";

export function useEmailConfirmationForm(): FormOf<typeof endpoints.confirmEmail.body> {
  const api = useApi();
  const { mutateAsync: confirmEmail } = useUserMutation(api.confirmEmail);

  return useValidatedForm({
    schema: endpoints.confirmEmail.body,
    defaultValues: { code: "" },
    async onSubmit(body) {
      await confirmEmail({ body });
      playSuccessHaptic();
    },
  });
}
