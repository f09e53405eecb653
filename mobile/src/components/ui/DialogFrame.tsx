import type { ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { useSinglePress } from "@/hooks/ui/useSinglePress";

import { Text } from "./Text";

interface DialogFrameProps {
  title: string;
  message: string;
  onDismiss(): void;
  children: ReactNode;
}

/** The scrim and the centred card of a dialog. It covers its parent. */
export function DialogFrame({ title, message, onDismiss, children }: DialogFrameProps): ReactNode {
  const handleScrimPress = useSinglePress(onDismiss);
  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      className="absolute inset-0 bg-scrim"
    >
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow items-center justify-center px-6 py-16"
        >
          <Pressable aria-hidden onPress={handleScrimPress} className="absolute inset-0" />
          <View className="w-full max-w-sm gap-4 rounded-sheet border border-divider bg-card p-5">
            <View className="gap-2">
              <Text role="heading" variant="heading">
                {title}
              </Text>
              <Text color="muted">{message}</Text>
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
