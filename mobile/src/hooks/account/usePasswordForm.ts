import { endpoints } from "@meumocho/contracts";

import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";
import { useApi } from "@/providers/ApiContext";

import { useUserMutation } from "./useUpdateUser";

export function usePasswordForm(onSaved: () => void): FormOf<typeof endpoints.setPassword.body> {
  const api = useApi();
  const { mutateAsync: setPassword } = useUserMutation(api.setPassword);

  return useValidatedForm({
    schema: endpoints.setPassword.body,
    defaultValues: { password: "" },
    async onSubmit(body) {
      await setPassword({ body });
      playSuccessHaptic();
      onSaved();
    },
  });
}
