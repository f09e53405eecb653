import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui";

interface FormSectionHeadingProps {
  title: string;
  message?: string;
}

export function FormSectionHeading({ title, message }: FormSectionHeadingProps): ReactNode {
  return (
    <View className="gap-1 pt-2">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="label" color="muted">
          {message}
        </Text>
      )}
    </View>
  );
}
