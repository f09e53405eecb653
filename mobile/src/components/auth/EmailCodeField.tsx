import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from "@meumocho/contracts";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  ErrorNotice,
  FormTextField,
  Notice,
  type FormTextFieldProps,
} from "@/components/ui";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

type EmailCodeFieldProps<Input extends FieldValues, Output> = Omit<
  FormTextFieldProps<Input, Output>,
  "label"
> & { requestNewCode(): Promise<void> };

/** The field for an e-mailed code, with the button that asks for another one. */
export function EmailCodeField<Input extends FieldValues, Output>({
  requestNewCode,
  ...fieldProps
}: EmailCodeFieldProps<Input, Output>): ReactNode {
  const { t } = useTranslation("auth");
  const { mutate, isPending, isSuccess, error } = useMutation({ mutationFn: requestNewCode });
  useAnnouncement(isSuccess ? t("code.resent") : undefined);

  return (
    <View>
      <FormTextField
        label={t("code.label", { length: EMAIL_CODE_LENGTH })}
        hint={t("code.hint", { minutes: EMAIL_CODE_LIFETIME_MINUTES })}
        icon="key"
        keyboardType="number-pad"
        autoComplete="one-time-code"
        {...fieldProps}
      />
      <Button
        label={t("code.resend")}
        variant="ghost"
        size="compact"
        isLoading={isPending}
        requiresNetwork
        onPress={mutate}
        className="self-start px-0"
      />
      {isSuccess && <Notice tone="success" message={t("code.resent")} />}
      <ErrorNotice error={error} />
    </View>
  );
}
