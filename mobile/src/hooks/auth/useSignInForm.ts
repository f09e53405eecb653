import { endpoints } from "@meumocho/contracts";

import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";
import { useApi, useSessionManager } from "@/providers/ApiContext";

export function useSignInForm(initialEmail: string): FormOf<typeof endpoints.logIn.body> {
  const api = useApi();
  const { startSession } = useSessionManager();

  return useValidatedForm({
    schema: endpoints.logIn.body,
    defaultValues: { email: initialEmail, password: "" },
    onSubmit: async (body) => startSession(await api.logIn({ body })),
  });
}
