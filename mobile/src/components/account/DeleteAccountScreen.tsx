import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { hasErrorCode } from "@/api/ApiError";
import {
  ActionBar,
  Button,
  ConfirmDialog,
  ErrorNotice,
  IconCircle,
  Screen,
  ScrollArea,
  StackHeader,
  Text,
} from "@/components/ui";
import type { IconName } from "@/constants/icons";
import { useBlockingBookings } from "@/hooks/account/useBlockingBookings";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useDeleteAccount } from "@/hooks/account/useDeleteAccount";

import { BlockingBookings } from "./BlockingBookings";

function Consequence({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <IconCircle icon={icon} tone="neutral" size="small" />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}

function DeletionConsequences(): ReactNode {
  const { t } = useTranslation("account");
  const isOwner = useCurrentUser().roles.includes("advertiser");

  return (
    <View className="gap-4">
      <View className="gap-1 pb-2">
        <Text role="heading" variant="title">
          {t("deletion.heading")}
        </Text>
        <Text color="muted">{t("deletion.message")}</Text>
      </View>
      <Consequence icon="person" text={t("deletion.personalData")} />
      {isOwner && <Consequence icon="office" text={t("deletion.offices")} />}
      <Consequence icon="refund" text={t("deletion.requests")} />
      <Consequence icon="receipt" text={t("deletion.records")} />
    </View>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation("account");
  const { mutate: deleteAccount, isPending, error } = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const blockingBookings = useBlockingBookings(error);
  const isRefused = hasErrorCode(error, "has_confirmed_bookings");

  function handleConfirm(): void {
    setIsConfirming(false);
    deleteAccount();
  }

  return (
    <Screen>
      <StackHeader title={t("deletion.title")} />
      <ScrollArea>
        {blockingBookings.length > 0 ? (
          <BlockingBookings bookings={blockingBookings} />
        ) : (
          <DeletionConsequences />
        )}
      </ScrollArea>
      <ActionBar>
        {!isRefused && <ErrorNotice error={error} onRetry={deleteAccount} />}
        <Button
          label={t("deletion.submit")}
          tone="danger"
          isLoading={isPending}
          requiresNetwork
          onPress={() => setIsConfirming(true)}
        />
      </ActionBar>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("deletion.confirmTitle")}
        message={t("deletion.confirmMessage")}
        confirmLabel={t("deletion.confirm")}
        tone="danger"
        requiresNetwork
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
