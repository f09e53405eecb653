import { endpoints } from "@meumocho/contracts";

import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";
import { useApi } from "@/providers/ApiContext";
import { finishReauthentication } from "@/stores/reauthenticationStore";

export function useReauthenticationForm(): FormOf<typeof endpoints.reauthenticate.body> {
  const api = useApi();

  return useValidatedForm({
    schema: endpoints.reauthenticate.body,
    defaultValues: { password: "" },
    async onSubmit(body) {
      await api.reauthenticate({ body });
      finishReauthentication(true);
    },
  });
}
