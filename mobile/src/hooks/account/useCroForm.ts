import { normalizeCro, personalDataFields } from "@meumocho/contracts";
import { z } from "zod";

import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";
import { useApi } from "@/providers/ApiContext";
import { setActiveRole } from "@/stores/sessionStore";

import { useUpdateUser, useUserMutation } from "./useUpdateUser";

const requiredCroSchema = z
  .object({ cro: z.string().trim().min(1), croUf: personalDataFields.croUf })
  .transform(normalizeCro);

/** Saves the CRO, adds the dentist role that requires it, and shows that role's tabs. */
export function useCroForm(): FormOf<typeof requiredCroSchema> {
  const { mutateAsync: updateUser } = useUpdateUser();
  const { mutateAsync: addRole } = useUserMutation(useApi().addRole);

  return useValidatedForm({
    schema: requiredCroSchema,
    defaultValues: { cro: "", croUf: "" },
    async onSubmit(cro) {
      await updateUser(cro);
      await addRole({ params: { role: "dentist" } });
      setActiveRole("dentist");
    },
  });
}
