import { formatCro } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar, Card, StatusBadge, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useActiveRole } from "@/stores/sessionStore";

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { fullName, email, cro, croUf } = useCurrentUser();
  const role = useActiveRole();

  return (
    <Card className="flex-row gap-3">
      <Avatar fullName={fullName} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading">{fullName}</Text>
        <Text variant="label" color="muted">
          {email}
        </Text>
        <View className="flex-row flex-wrap gap-2 pt-2">
          {role && <StatusBadge tone="brand" label={t(`roles.${role}`)} />}
          {cro !== null && croUf !== null && (
            <StatusBadge tone="neutral" label={formatCro({ cro, croUf })} />
          )}
        </View>
      </View>
    </Card>
  );
}
