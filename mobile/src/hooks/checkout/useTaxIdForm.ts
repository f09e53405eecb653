import { taxIdField } from "@meumocho/contracts";
import { z } from "zod";

import { useUpdateUser } from "@/hooks/account/useUpdateUser";
import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";

const taxIdSchema = z.object({ taxId: taxIdField });

/** Saves `taxId` to the user's profile, then awaits `onSaved`. */
export function useTaxIdForm(onSaved: () => Promise<void>): FormOf<typeof taxIdSchema> {
  const updateUser = useUpdateUser();

  return useValidatedForm({
    schema: taxIdSchema,
    defaultValues: { taxId: "" },
    async onSubmit(changes) {
      await updateUser.mutateAsync(changes);
      await onSaved();
    },
  });
}
