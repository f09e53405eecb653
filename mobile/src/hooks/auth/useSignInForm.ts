import { endpoints } from "@meumocho/contracts";

import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";
import { useApi, useSessionManager } from "@/providers/ApiContext";

export function useSignInForm(): FormOf<typeof endpoints.logIn.body> {
  const api = useApi();
  const { startSession } = useSessionManager();

  return useValidatedForm({
    schema: endpoints.logIn.body,
    defaultValues: { email: "", password: "" },
    onSubmit: async (body) => startSession(await api.logIn({ body })),
  });
}
