import { endpoints } from "@meumocho/contracts";

import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";
import { useApi } from "@/providers/ApiContext";

import { useSetCurrentUser } from "./useSetCurrentUser";

export function usePasswordForm(onSaved: () => void): FormOf<typeof endpoints.setPassword.body> {
  const api = useApi();
  const setCurrentUser = useSetCurrentUser();

  return useValidatedForm({
    schema: endpoints.setPassword.body,
    defaultValues: { password: "" },
    async onSubmit(body) {
      setCurrentUser(await api.setPassword({ body }));
      playSuccessHaptic();
      onSaved();
    },
  });
}
