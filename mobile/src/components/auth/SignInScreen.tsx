import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, FormPasswordField, FormScreen, Notice, SubmitButton, Text } from "@/components/ui";
import { usePasskeyCeremonies } from "@/hooks/auth/usePasskeyCeremonies";
import { useSignInForm } from "@/hooks/auth/useSignInForm";
import { useSignOutReason } from "@/stores/signOutReasonStore";

import { EmailField } from "./EmailField";
import { Logo } from "./Logo";
import { PasskeyButton } from "./PasskeyButton";

export function SignInScreen({ initialEmail }: { initialEmail: string }): ReactNode {
  const { t } = useTranslation("auth");
  const form = useSignInForm(initialEmail);
  const { isPasskeySupported, signInWithPasskey } = usePasskeyCeremonies();
  const signOutReason = useSignOutReason();

  function openPasswordReset(): void {
    router.navigate({ pathname: "/reset-password", params: { email: form.getValues("email") } });
  }

  return (
    <FormScreen>
      <View className="grow justify-center gap-4 px-2">
        <View className="items-center gap-1 pb-2">
          <Logo size={72} />
          <Text role="heading" variant="display" className="pt-3 text-center">
            {t("signIn.title")}
          </Text>
          <Text color="muted" className="max-w-64 text-center">
            {t("signIn.subtitle")}
          </Text>
        </View>
        {signOutReason && <Notice message={t(`signIn.${signOutReason}`)} />}
        <EmailField control={form.control} name="email" onNext={() => form.setFocus("password")} />
        <FormPasswordField
          control={form.control}
          name="password"
          label={t("fields.password")}
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
        <Button
          label={t("reset.open")}
          variant="ghost"
          size="compact"
          onPress={openPasswordReset}
          className="-mb-3 -mt-4 self-end px-0"
        />
        <SubmitButton label={t("signIn.submit")} form={form} />
        {isPasskeySupported && (
          <>
            <View className="flex-row items-center gap-3">
              <View className="h-px grow bg-divider" />
              <Text variant="label" color="muted">
                {t("signIn.or")}
              </Text>
              <View className="h-px grow bg-divider" />
            </View>
            <PasskeyButton
              label={t("usePasskey")}
              variant="outline"
              runCeremony={signInWithPasskey}
            />
          </>
        )}
      </View>
      <View className="-mb-3 flex-row flex-wrap items-center justify-center">
        <Text variant="label" color="muted">
          {t("signIn.newUser")}
        </Text>
        <Button
          label={t("signIn.signUp")}
          variant="ghost"
          size="compact"
          onPress={() => router.navigate("/sign-up")}
          className="px-1.5"
        />
      </View>
    </FormScreen>
  );
}
