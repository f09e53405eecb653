import { useIsFocused } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeInDown, FadeOut, ReduceMotion } from "react-native-reanimated";

import { dismissSnackbar } from "@/stores/snackbarStore";
import { SPACING } from "@/tokens/metrics";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const DISPLAY_DURATION_MS = 6_000;
const ENTER_ANIMATION = FadeInDown.duration(250).reduceMotion(ReduceMotion.System);
const EXIT_ANIMATION = FadeOut.duration(150).reduceMotion(ReduceMotion.System);

interface SnackbarProps {
  message: string;
  /** The height of the footer or safe area inset under it. */
  bottomOffset: number;
}

/** Rendered by Screen. Call `showSnackbar` to show it. */
export function Snackbar({ message, bottomOffset }: SnackbarProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();

  useEffect(() => {
    const timer = setTimeout(dismissSnackbar, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isFocused) return null;
  return (
    <Animated.View
      entering={ENTER_ANIMATION}
      exiting={EXIT_ANIMATION}
      style={{
        position: "absolute",
        left: SPACING.item,
        right: SPACING.item,
        bottom: SPACING.item + bottomOffset,
      }}
    >
      <View className="flex-row items-center gap-2.5 rounded-control border border-outline bg-card py-1 pl-4 pr-1">
        <Icon name="success" color="success-text" />
        <Text role="status" variant="label" maxFontSizeMultiplier={1.3} className="flex-1 py-2">
          {message}
        </Text>
        <IconButton
          icon="close"
          label={t("actions.dismiss")}
          color="muted"
          onPress={dismissSnackbar}
        />
      </View>
    </Animated.View>
  );
}
