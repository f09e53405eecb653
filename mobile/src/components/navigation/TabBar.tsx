import type { BottomTabBarProps, BottomTabNavigationOptions } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CountBadge, Icon, Text, Touchable } from "@/components/ui";
import type { IconName } from "@/constants/icons";
import { mergeClassNames } from "@/helpers/ui/mergeClassNames";

export function createTabOptions(
  title: string,
  icon: IconName,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: badgeCount,
    tabBarIcon: ({ focused, size }) => (
      <Icon name={icon} size={size} color={focused ? "brand-text" : "muted"} />
    ),
  };
}

/** Unlike the default tab bar, sizes each tab by its label, so that "Meus consultórios" fits. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-card px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const { title, tabBarIcon, tabBarBadge = 0 } = descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;

        function handlePress(): void {
          // `useScrollToTop` handles this event for the selected tab.
          navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            aria-valuetext={tabBarBadge ? String(tabBarBadge) : undefined}
            onPress={handlePress}
            className="min-w-16 shrink grow items-center gap-0.5 pb-1.5 pt-2"
          >
            <View
              className={mergeClassNames(
                "h-8 w-14 items-center justify-center rounded-sheet",
                isSelected ? "bg-brand-tint" : "bg-transparent",
              )}
              collapsable={false}
            >
              {tabBarIcon?.({ focused: isSelected, size: 22, color: "" })}
              <View className="absolute -top-0.5 left-8">
                <CountBadge count={Number(tabBarBadge)} />
              </View>
            </View>
            <Text
              variant="caption"
              color={isSelected ? "brand-text" : "muted"}
              maxFontSizeMultiplier={1.2}
              className="text-center font-medium"
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
