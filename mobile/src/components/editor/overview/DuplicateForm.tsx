import { MAX_OFFICE_TEXT_LENGTHS, officeFields, type Office } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormTextField, SubmitButton, Text } from "@/components/ui";
import { useDuplicateOffice } from "@/hooks/editor/useOfficeMutations";
import { useValidatedForm } from "@/hooks/ui/useValidatedForm";

import { NicknameField } from "../NicknameField";

const duplicateSchema = z
  .object(officeFields)
  .pick({ nickname: true, title: true, complement: true });

interface DuplicateFormProps {
  office: Office;
  onDuplicated(draftId: string): void;
}

export function DuplicateForm({ office, onDuplicated }: DuplicateFormProps): ReactNode {
  const { t } = useTranslation("editor");
  const duplicateOffice = useDuplicateOffice(office.id);
  const form = useValidatedForm({
    schema: duplicateSchema,
    defaultValues: { nickname: "", title: office.title, complement: office.complement ?? "" },
    async onSubmit(body) {
      const draft = await duplicateOffice.mutateAsync(body);
      onDuplicated(draft.id);
    },
  });

  return (
    <>
      <Text color="muted">{t("duplicate.message")}</Text>
      <NicknameField control={form.control} name="nickname" onNext={() => form.setFocus("title")} />
      <FormTextField
        control={form.control}
        name="title"
        label={t("duplicate.titleField")}
        characterLimit={MAX_OFFICE_TEXT_LENGTHS.title}
        onNext={() => form.setFocus("complement")}
      />
      <FormTextField
        control={form.control}
        name="complement"
        label={t("duplicate.complementField")}
        placeholder={t("address.complementPlaceholder")}
      />
      <SubmitButton label={t("duplicate.submit")} form={form} />
    </>
  );
}
