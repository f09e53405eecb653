import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  Card,
  IconCircle,
  Notice,
  QueryState,
  Screen,
  ScrollArea,
  StackHeader,
  Text,
} from "@/components/ui";
import { APP_VERSION } from "@/constants/appVersion";
import { useSupportContact } from "@/hooks/legal/useSupportContact";

function SupportCard({ email }: { email: string }): ReactNode {
  const { t } = useTranslation("account");
  const subject = encodeURIComponent(t("support.subject", { version: APP_VERSION }));
  const compose = useMutation({ mutationFn: () => openURL(`mailto:${email}?subject=${subject}`) });
  const copy = useMutation({ mutationFn: () => setStringAsync(email) });

  return (
    <Card className="gap-2">
      <View className="items-center gap-1 pb-3 pt-2">
        <IconCircle icon="chat" size="large" />
        <Text variant="heading" className="pt-3 text-center">
          {t("support.heading")}
        </Text>
        <Text color="muted" className="text-center">
          {t("support.message")}
        </Text>
        <Text selectable className="pt-2 text-center font-semibold">
          {email}
        </Text>
      </View>
      {compose.isError && <Notice tone="danger" message={t("support.noMailApp")} />}
      <Button label={t("support.write")} icon="email" onPress={compose.mutate} />
      <Button
        label={t(copy.isSuccess ? "support.copied" : "support.copy")}
        icon={copy.isSuccess ? "check" : "copy"}
        variant="outline"
        onPress={copy.mutate}
      />
    </Card>
  );
}

export function SupportScreen(): ReactNode {
  const { t } = useTranslation("account");
  const query = useSupportContact();

  return (
    <Screen>
      <StackHeader title={t("support.title")} />
      <QueryState query={query}>
        {({ supportEmail, company }) => (
          <ScrollArea>
            <SupportCard email={supportEmail} />
            <Text selectable variant="label" color="muted" className="text-center">
              {t("support.company", company)}
            </Text>
          </ScrollArea>
        )}
      </QueryState>
    </Screen>
  );
}
