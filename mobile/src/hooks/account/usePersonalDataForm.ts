import {
  allowBlank,
  formatPhone,
  formatTaxId,
  normalizeCro,
  personalDataFields,
  taxIdField,
} from "@meumocho/contracts";
import { z } from "zod";

import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";

import { useCurrentUser } from "./useCurrentUser";
import { useUpdateUser } from "./useUpdateUser";

const personalDataSchema = z
  .object({ ...personalDataFields, taxId: allowBlank(taxIdField) })
  .transform(normalizeCro);

export function usePersonalDataForm(
  onSaved: (hasNewEmail: boolean) => void,
): FormOf<typeof personalDataSchema> {
  const user = useCurrentUser();
  const updateUser = useUpdateUser();

  return useValidatedForm({
    schema: personalDataSchema,
    defaultValues: {
      fullName: user.fullName,
      email: user.email,
      phone: formatPhone(user.phone),
      cro: user.cro ?? "",
      croUf: user.croUf ?? "",
      taxId: user.taxId === null ? "" : formatTaxId(user.taxId),
    },
    async onSubmit(personalData) {
      await updateUser.mutateAsync(personalData);
      playSuccessHaptic();
      onSaved(personalData.email !== user.email);
    },
  });
}
