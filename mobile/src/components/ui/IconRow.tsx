import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "@/constants/icons";
import type { Tone } from "@/tokens/tones";

import { IconCircle } from "./IconCircle";
import { Text } from "./Text";

interface IconRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function IconRow({ icon, tone, title, message }: IconRowProps): ReactNode {
  return (
    <View accessible className="flex-row gap-3">
      <IconCircle icon={icon} tone={tone} size="small" />
      <View className="flex-1">
        <Text className="font-medium">{title}</Text>
        <Text variant="label" color="muted">
          {message}
        </Text>
      </View>
    </View>
  );
}
