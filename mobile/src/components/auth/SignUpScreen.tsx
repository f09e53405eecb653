import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  ErrorNotice,
  FormPasswordField,
  FormScreen,
  FormTextField,
  StackHeader,
  Text,
  UnsavedChangesGuard,
} from "@/components/ui";
import { useSignUpForm } from "@/hooks/auth/useSignUpForm";

import { CroFields } from "./CroFields";
import { EmailField } from "./EmailField";

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation("auth");
  const { control, setFocus, submit, isSubmitting, hasUnsavedChanges, submitError } =
    useSignUpForm();

  return (
    <FormScreen
      header={<StackHeader title={t("signUp.title")} />}
      footer={
        <>
          <ErrorNotice error={submitError} onRetry={submit} />
          <Button
            label={t("signUp.submit")}
            isLoading={isSubmitting}
            requiresNetwork
            onPress={submit}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="fullName"
        label={t("fields.fullName")}
        icon="person"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        onNext={() => setFocus("email")}
      />
      <EmailField control={control} name="email" onNext={() => setFocus("phone")} />
      <FormTextField
        control={control}
        name="phone"
        label={t("fields.phone")}
        placeholder="(11) 98765-4321"
        icon="phone"
        keyboardType="phone-pad"
        autoComplete="tel"
        onNext={() => setFocus("password")}
      />
      <FormPasswordField
        control={control}
        name="password"
        label={t("fields.password")}
        hint={t("fields.passwordHint")}
        autoComplete="new-password"
      />
      <View className="gap-1 pt-2">
        <Text role="heading" variant="heading">
          {t("signUp.croTitle")}
        </Text>
        <Text variant="label" color="muted">
          {t("signUp.croMessage")}
        </Text>
      </View>
      <CroFields control={control} />
      <UnsavedChangesGuard isEnabled={hasUnsavedChanges} />
    </FormScreen>
  );
}
