import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "@/constants/icons";
import type { Tone } from "@/tokens/tones";

import { Button } from "./Button";
import { CompactTextScope } from "./CompactTextScope";
import { IconCircle } from "./IconCircle";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ComponentProps<typeof Button>;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-4 px-4 py-8">
      <IconCircle icon={icon} tone={tone} size="large" />
      <CompactTextScope>
        <View className="max-w-xs gap-1">
          <Text variant="heading" className="text-center">
            {title}
          </Text>
          <Text color="muted" className="text-center">
            {message}
          </Text>
        </View>
        {action && <Button className="mt-1 min-w-40 max-w-full" {...action} />}
      </CompactTextScope>
    </View>
  );
}
