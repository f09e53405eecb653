import {
  allowBlank,
  formatPhone,
  formatTaxId,
  normalizeCro,
  personalDataFields,
  taxIdField,
} from "@meumocho/contracts";
import { useState } from "react";
import { z } from "zod";

import { pickChangedFields } from "@/helpers/forms/pickChangedFields";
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
  // A snapshot from mount, so that a refetch of the user does not count as an edit.
  const [user] = useState(useCurrentUser());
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
      const changes = pickChangedFields(personalData, user);
      // The server validates `cro` and `croUf` as a pair.
      const { cro, croUf } = personalData;
      const isCroChanged = "cro" in changes || "croUf" in changes;
      await updateUser.mutateAsync(isCroChanged ? { ...changes, cro, croUf } : changes);
      playSuccessHaptic();
      onSaved("email" in changes);
    },
  });
}
