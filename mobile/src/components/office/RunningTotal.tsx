import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { Button, Text } from "@/components/ui";

interface RunningTotalProps {
  amountText: string | undefined;
  caption: string;
  /** The button beside the amount. */
  action: ComponentProps<typeof Button>;
}

export function RunningTotal({ amountText, caption, action }: RunningTotalProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View accessible role="summary" aria-live="polite" className="flex-1">
        {amountText !== undefined && <Text variant="heading">{amountText}</Text>}
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </View>
      <Button requiresNetwork className="min-w-[36%] max-w-[60%]" {...action} />
    </View>
  );
}
