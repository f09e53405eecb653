import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, ErrorNotice, FormPasswordField, FormScreen, Text } from "@/components/ui";
import { useSignInForm } from "@/hooks/auth/useSignInForm";

import { EmailField } from "./EmailField";
import { Logo } from "./Logo";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation("auth");
  const { control, setFocus, submit, isSubmitting, submitError } = useSignInForm();

  return (
    <FormScreen>
      <View className="grow justify-center gap-4 px-2">
        <View className="items-center gap-1 pb-4">
          <Logo size={80} />
          <Text role="heading" variant="display" className="pt-3 text-center">
            {t("signIn.title")}
          </Text>
          <Text color="muted" className="max-w-64 text-center">
            {t("signIn.subtitle")}
          </Text>
        </View>
        <EmailField control={control} name="email" onNext={() => setFocus("password")} />
        <FormPasswordField
          control={control}
          name="password"
          label={t("fields.password")}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <ErrorNotice error={submitError} onRetry={submit} />
        <Button
          label={t("signIn.submit")}
          isLoading={isSubmitting}
          requiresNetwork
          onPress={submit}
          className="mt-2"
        />
        <View className="flex-row items-center gap-3 pt-2">
          <View className="h-px grow bg-divider" />
          <Text variant="label" color="muted" className="shrink text-center">
            {t("signIn.newUser")}
          </Text>
          <View className="h-px grow bg-divider" />
        </View>
        <Button
          label={t("signIn.signUp")}
          variant="outline"
          onPress={() => router.navigate("/sign-up")}
        />
      </View>
    </FormScreen>
  );
}
