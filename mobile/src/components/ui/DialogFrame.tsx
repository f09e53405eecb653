import type { ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSinglePress } from "@/hooks/ui/useSinglePress";

import { CompactTextScope } from "./CompactTextScope";
import { Text } from "./Text";

interface DialogFrameProps {
  title: string;
  message: string;
  onDismiss(): void;
  children: ReactNode;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
}

/** The scrim and the centred card of a dialog. It covers its parent. */
export function DialogFrame({
  title,
  message,
  onDismiss,
  children,
  footer,
}: DialogFrameProps): ReactNode {
  const handleScrimPress = useSinglePress(onDismiss);
  const insets = useSafeAreaInsets();
  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      className="absolute inset-0 bg-scrim"
    >
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View
          className="flex-1 items-center justify-center px-4"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <Pressable aria-hidden onPress={handleScrimPress} className="absolute inset-0" />
          <View className="my-3 w-full max-w-sm shrink overflow-hidden rounded-sheet border border-divider bg-card">
            <ScrollView
              bounces={false}
              persistentScrollbar
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 p-5"
            >
              <View className="gap-2">
                <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
                  {title}
                </Text>
                {/* The control that opens a dialog can be inside a CompactTextScope. */}
                <Text color="muted" maxFontSizeMultiplier={2}>
                  {message}
                </Text>
              </View>
              {children}
            </ScrollView>
            {footer && (
              <View className="gap-2 border-t border-divider px-5 py-3">
                <CompactTextScope>{footer}</CompactTextScope>
              </View>
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
