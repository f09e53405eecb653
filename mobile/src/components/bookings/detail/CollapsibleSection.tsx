import { useState, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { Icon, Text, Touchable } from "@/components/ui";

interface CollapsibleSectionProps {
  title: string;
  /** Shown in place of `children` while the section is collapsed. */
  summary: string;
  children: ReactNode;
}

export function CollapsibleSection({
  title,
  summary,
  children,
}: CollapsibleSectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <Touchable
        aria-label={title}
        aria-valuetext={summary}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-2"
      >
        <View className="flex-1">
          <Text variant="heading">{title}</Text>
          {!isExpanded && (
            <Text variant="label" color="muted">
              {summary}
            </Text>
          )}
        </View>
        <Icon name={isExpanded ? "chevronUp" : "chevronDown"} color="muted" />
      </Touchable>
      {isExpanded && <Animated.View entering={FadeIn}>{children}</Animated.View>}
    </View>
  );
}
