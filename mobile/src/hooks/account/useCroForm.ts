import { normalizeCro, personalDataFields } from "@meumocho/contracts";
import { z } from "zod";

import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";
import { setActiveRole } from "@/stores/sessionStore";

import { useCurrentUser } from "./useCurrentUser";
import { useUpdateUser } from "./useUpdateUser";

const requiredCroSchema = z
  .object({ cro: z.string().trim().min(1), croUf: personalDataFields.croUf })
  .transform(normalizeCro);

/** Saves the CRO together with the dentist role that requires it, then shows that role's tabs. */
export function useCroForm(): FormOf<typeof requiredCroSchema> {
  const user = useCurrentUser();
  const updateUser = useUpdateUser();

  return useValidatedForm({
    schema: requiredCroSchema,
    defaultValues: { cro: "", croUf: "" },
    async onSubmit(cro) {
      await updateUser.mutateAsync({ ...cro, roles: [...user.roles, "dentist"] });
      setActiveRole("dentist");
    },
  });
}
