import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useGoBack } from "@/hooks/navigation/useGoBack";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface StackHeaderProps {
  title: string;
  /** Replaces leaving the screen, such as to return to a form's previous step. */
  onBack?: () => void;
  /** IconButtons, shown at the right. */
  children?: ReactNode;
}

export function StackHeader({ title, onBack, children }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <View className="min-h-14 flex-row items-center px-1.5">
      <IconButton icon="back" label={t("actions.back")} onPress={onBack ?? goBack} />
      <Text
        role="heading"
        variant="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        className="flex-1 px-1"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
