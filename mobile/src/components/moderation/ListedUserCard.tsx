import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Card, ErrorNotice, Text } from "@/components/ui";
import { useFormatter } from "@/hooks/ui/useFormatter";

interface ListedUserCardProps {
  name: string;
  /** When the user was added to the list. */
  createdAt: string;
  removeLabel: string;
  removeAccessibilityLabel: string;
  removal: { isPending: boolean; error: unknown };
  onRemove(): void;
}

/** A blocked or trusted user, with the button that removes them from the list. */
export function ListedUserCard({
  name,
  createdAt,
  removeLabel,
  removeAccessibilityLabel,
  removal,
  onRemove,
}: ListedUserCardProps): ReactNode {
  const { t } = useTranslation("moderation");
  const { formatInstant } = useFormatter();

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="min-w-40 flex-1">
          <Text className="font-medium">{name}</Text>
          <Text variant="label" color="muted">
            {t("blocked.since", { time: formatInstant(createdAt) })}
          </Text>
        </View>
        <Button
          label={removeLabel}
          accessibilityLabel={removeAccessibilityLabel}
          variant="tinted"
          size="compact"
          isLoading={removal.isPending}
          requiresNetwork
          onPress={onRemove}
        />
      </View>
      <ErrorNotice error={removal.error} />
    </Card>
  );
}
