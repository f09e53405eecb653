import { endpoints } from "@meumocho/contracts";

import { useLanguage } from "@/hooks/ui/useLanguage";
import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";
import { useApi, useSessionManager } from "@/providers/ApiContext";

export function useSignUpForm(): FormOf<typeof endpoints.signUp.body> {
  const api = useApi();
  const language = useLanguage();
  const { startSession } = useSessionManager();

  return useValidatedForm({
    schema: endpoints.signUp.body,
    defaultValues: { fullName: "", email: "", phone: "", password: "", cro: "", croUf: "" },
    onSubmit: async (values) => startSession(await api.signUp({ body: { ...values, language } })),
  });
}
