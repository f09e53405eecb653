import { MAX_OFFICE_TEXT_LENGTHS, officeFields, type Office } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button, ErrorNotice, FormTextField, Text } from "@/components/ui";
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
  const { control, setFocus, submit, isSubmitting, submitError } = useValidatedForm({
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
      <NicknameField control={control} name="nickname" onNext={() => setFocus("title")} />
      <FormTextField
        control={control}
        name="title"
        label={t("duplicate.titleField")}
        characterLimit={MAX_OFFICE_TEXT_LENGTHS.title}
        onNext={() => setFocus("complement")}
      />
      <FormTextField
        control={control}
        name="complement"
        label={t("duplicate.complementField")}
        placeholder={t("address.complementPlaceholder")}
      />
      <ErrorNotice error={submitError} onRetry={submit} />
      <Button
        label={t("duplicate.submit")}
        isLoading={isSubmitting}
        requiresNetwork
        onPress={submit}
      />
    </>
  );
}
