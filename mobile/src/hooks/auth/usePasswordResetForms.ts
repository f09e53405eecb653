import { endpoints, type Session } from "@meumocho/contracts";

import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";
import { useApi } from "@/providers/ApiContext";

const emailSchema = endpoints.requestPasswordResetCode.body;
const newPasswordSchema = endpoints.resetPassword.body.omit({ email: true });

export function useResetEmailForm(
  initialEmail: string,
  onCodeSent: (email: string) => void,
): FormOf<typeof emailSchema> {
  const api = useApi();

  return useValidatedForm({
    schema: emailSchema,
    defaultValues: { email: initialEmail },
    async onSubmit(body) {
      await api.requestPasswordResetCode({ body });
      onCodeSent(body.email);
    },
  });
}

export function useResetCodeForm(
  email: string,
  onReset: (session: Session) => Promise<void>,
): FormOf<typeof newPasswordSchema> {
  const api = useApi();

  return useValidatedForm({
    schema: newPasswordSchema,
    defaultValues: { code: "", password: "" },
    async onSubmit(values) {
      await onReset(await api.resetPassword({ body: { ...values, email } }));
      playSuccessHaptic();
    },
  });
}
