import { endpoints, type Session } from "@meumocho/contracts";

import { hasErrorCode } from "@/api/ApiError";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";
import { useApi } from "@/providers/ApiContext";

import { useLostSessionRecovery } from "./useLostSessionRecovery";

const emailSchema = endpoints.requestPasswordResetCode.body;
const newPasswordSchema = endpoints.resetPassword.body.omit({ email: true });

export interface ResetCodeRequest {
  email: string;
  /** True if the server sent no code, because of its hourly limit. The last one may be valid. */
  isAtLimit: boolean;
}

export function useResetEmailForm(
  initialEmail: string,
  onRequested: (request: ResetCodeRequest) => void,
): FormOf<typeof emailSchema> {
  const api = useApi();

  return useValidatedForm({
    schema: emailSchema,
    defaultValues: { email: initialEmail },
    async onSubmit(body) {
      try {
        await api.requestPasswordResetCode({ body });
        onRequested({ email: body.email, isAtLimit: false });
      } catch (error) {
        if (!hasErrorCode(error, "too_many_codes")) throw error;
        onRequested({ email: body.email, isAtLimit: true });
      }
    },
  });
}

export function useResetCodeForm(
  email: string,
  onReset: (session: Session) => Promise<void>,
): FormOf<typeof newPasswordSchema> {
  const api = useApi();
  const runWithRecovery = useLostSessionRecovery();

  return useValidatedForm({
    schema: newPasswordSchema,
    defaultValues: { code: "", password: "" },
    async onSubmit({ code, password }) {
      const session = await runWithRecovery(
        () => api.resetPassword({ body: { email, code, password } }),
        () => api.logIn({ body: { email, password } }),
      );
      await onReset(session);
      playSuccessHaptic();
    },
  });
}
