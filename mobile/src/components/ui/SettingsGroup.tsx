import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./Card";
import { SeparatedRows } from "./SeparatedRows";
import { Text } from "./Text";

interface SettingsGroupProps {
  title?: string;
  /** ActionRow, SelectRow and SwitchRow elements. */
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactNode {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" variant="label" color="muted" className="px-1 font-medium">
          {title}
        </Text>
      )}
      <Card className="p-0">
        <SeparatedRows separator={<View className="ml-4 h-px bg-divider" />}>
          {children}
        </SeparatedRows>
      </Card>
    </View>
  );
}
