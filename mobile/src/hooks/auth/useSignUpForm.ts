import { endpoints, normalizeCro, signUpProfileFields } from "@meumocho/contracts";
import { z } from "zod";

import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";
import { useApi, useSessionManager } from "@/providers/ApiContext";
import { useLanguage } from "@/providers/useLanguage";

import { useLostSessionRecovery } from "./useLostSessionRecovery";
import { usePasskeyCeremonies } from "./usePasskeyCeremonies";

export type SignUpMethod = "password" | "passkey";

/** The hidden password field keeps its text, which is neither checked nor sent. */
const passkeyFormSchema = z
  .object({ ...signUpProfileFields, password: z.string() })
  .transform(normalizeCro);

export function useSignUpForm(method: SignUpMethod): FormOf<typeof endpoints.signUp.body> {
  const api = useApi();
  const language = useLanguage();
  const { startSession } = useSessionManager();
  const { signUpWithPasskey } = usePasskeyCeremonies();
  const runWithRecovery = useLostSessionRecovery();

  return useValidatedForm({
    schema: method === "passkey" ? passkeyFormSchema : endpoints.signUp.body,
    defaultValues: { fullName: "", email: "", phone: "", password: "", cro: "", croUf: "" },
    async onSubmit({ password, ...personalData }) {
      const profile = { ...personalData, language };
      if (method === "passkey") return signUpWithPasskey(profile);

      const session = await runWithRecovery(
        () => api.signUp({ body: { ...profile, password } }),
        () => api.logIn({ body: { email: profile.email, password } }),
      );
      await startSession(session);
    },
  });
}
