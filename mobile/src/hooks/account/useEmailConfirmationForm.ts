import { endpoints } from "@meumocho/contracts";

import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";
import { useApi } from "@/providers/ApiContext";

import { useSetCurrentUser } from "./useSetCurrentUser";

export function useEmailConfirmationForm(): FormOf<typeof endpoints.confirmEmail.body> {
  const api = useApi();
  const setCurrentUser = useSetCurrentUser();

  return useValidatedForm({
    schema: endpoints.confirmEmail.body,
    defaultValues: { code: "" },
    async onSubmit(body) {
      setCurrentUser(await api.confirmEmail({ body }));
      playSuccessHaptic();
    },
  });
}
