import type { Media } from "@meumocho/contracts";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { useDismissOnBlur } from "@/hooks/ui/useDismissOnBlur";
import { ColorSchemeContext } from "@/providers/ColorSchemeContext";
import { ThemeScope } from "@/providers/ThemeScope";
import { COLORS } from "@/tokens/colors";

import { ZoomablePager } from "./ZoomablePager";

interface MediaViewerProps {
  media: Media[];
  initialIndex: number;
  onClose(): void;
}

/** The full-screen gallery, which is dark in both themes. */
export function MediaViewer({ media, initialIndex, onClose }: MediaViewerProps): ReactNode {
  useDismissOnBlur(true, onClose);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <ColorSchemeContext value="dark">
        <ThemeScope>
          {/* A Modal is a native root of its own, with its own insets and gestures. */}
          <SafeAreaProvider>
            <SafeAreaView style={{ flex: 1, backgroundColor: COLORS.dark.page }}>
              <GestureHandlerRootView>
                <ZoomablePager media={media} initialIndex={initialIndex} onClose={onClose} />
              </GestureHandlerRootView>
            </SafeAreaView>
          </SafeAreaProvider>
        </ThemeScope>
      </ColorSchemeContext>
    </Modal>
  );
}
