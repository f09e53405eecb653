import { MAX_OFFICE_TEXT_LENGTHS, officeFields } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormTextField } from "@/components/ui";
import type { FormOf } from "@/hooks/ui/useValidatedForm";

import { NicknameField } from "../NicknameField";

export const basicsSchema = z
  .object(officeFields)
  .pick({ title: true, description: true, nickname: true });

export function BasicsFields({ form }: { form: FormOf<typeof basicsSchema> }): ReactNode {
  const { t } = useTranslation("editor");
  return (
    <>
      <FormTextField
        control={form.control}
        name="title"
        label={t("basics.title")}
        placeholder={t("basics.titlePlaceholder")}
        characterLimit={MAX_OFFICE_TEXT_LENGTHS.title}
        onNext={() => form.setFocus("description")}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t("basics.description")}
        placeholder={t("basics.descriptionPlaceholder")}
        hint={t("basics.descriptionHint")}
        characterLimit={MAX_OFFICE_TEXT_LENGTHS.description}
        multiline
      />
      <NicknameField control={form.control} name="nickname" />
    </>
  );
}
