import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TermsAcceptanceLink } from "@/components/legal/TermsAcceptanceLink";
import {
  FormScreen,
  Notice,
  SegmentedControl,
  StackHeader,
  SubmitButton,
  UnsavedChangesGuard,
} from "@/components/ui";
import { usePasskeyCeremonies } from "@/hooks/auth/usePasskeyCeremonies";
import { useSignUpForm, type SignUpMethod } from "@/hooks/auth/useSignUpForm";

import { ContactFields } from "./ContactFields";
import { CroFields } from "./CroFields";
import { FormSectionHeading } from "./FormSectionHeading";
import { NewPasswordField } from "./NewPasswordField";

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation("auth");
  const { isPasskeySupported } = usePasskeyCeremonies();
  const [method, setMethod] = useState<SignUpMethod>("password");
  const form = useSignUpForm(method);
  const { errors } = useFormState({ control: form.control, name: "email" });
  const isEmailTaken = errors.email?.type === "email_taken";

  function openSignIn(): void {
    router.dismissTo({ pathname: "/sign-in", params: { email: form.getValues("email") } });
  }

  return (
    <FormScreen
      header={<StackHeader title={t("signUp.title")} />}
      footer={
        <>
          {isEmailTaken ? (
            <Notice
              message={t("signUp.emailTaken")}
              action={{ label: t("signUp.signIn"), onPress: openSignIn }}
            />
          ) : (
            <TermsAcceptanceLink />
          )}
          <SubmitButton label={t("signUp.submit")} form={form} />
        </>
      }
    >
      <ContactFields form={form} nextFieldName={method === "password" ? "password" : "cro"} />
      {isPasskeySupported && (
        <>
          <FormSectionHeading title={t("signUp.methodTitle")} />
          <SegmentedControl<SignUpMethod>
            options={[
              { value: "password", label: t("fields.password") },
              { value: "passkey", label: t("signUp.passkey") },
            ]}
            value={method}
            onChange={setMethod}
          />
        </>
      )}
      {method === "password" ? (
        <NewPasswordField control={form.control} name="password" label={t("fields.password")} />
      ) : (
        <Notice icon="passkey" message={t("signUp.passkeyMessage")} />
      )}
      <FormSectionHeading title={t("signUp.croTitle")} message={t("signUp.croMessage")} />
      <CroFields control={form.control} />
      <UnsavedChangesGuard isEnabled={form.hasUnsavedChanges && !isEmailTaken} />
    </FormScreen>
  );
}
