import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { createContext, use, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSnackbarStore } from "@/stores/snackbarStore";

import { Snackbar } from "./Snackbar";

/** ActionBar reports its height here, so that the snackbar does not cover its buttons. */
export const SetFooterHeightContext = createContext<(height: number) => void>(() => undefined);

/** The root of a screen: a header, then ScrollArea or PagedList, then an optional ActionBar. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const { id, message } = useSnackbarStore();
  const [footerHeight, setFooterHeight] = useState(0);
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomOffset = Math.max(footerHeight, isAboveTabBar ? 0 : insets.bottom);

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <SetFooterHeightContext value={setFooterHeight}>{children}</SetFooterHeightContext>
      {message !== null && <Snackbar key={id} message={message} bottomOffset={bottomOffset} />}
    </View>
  );
}
