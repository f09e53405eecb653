import type { Media } from "@meumocho/contracts";
import { StatusBar } from "expo-status-bar";
import { useVideoPlayer, VideoView } from "expo-video";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { IconButton, RemoteImage, Text, ThemeScope } from "@/components/ui";
import { useDismissOnBlur } from "@/hooks/ui/useDismissOnBlur";
import { ColorSchemeContext } from "@/hooks/ui/useTheme";
import { COLORS } from "@/tokens/colors";

import { MediaPager } from "./MediaPager";

interface MediaViewerProps {
  media: Media[];
  initialIndex: number;
  onClose(): void;
}

/** The full-screen gallery, which is dark in both themes. */
export function MediaViewer({ media, initialIndex, onClose }: MediaViewerProps): ReactNode {
  const { t } = useTranslation(["office", "common"]);
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);
  const total = media.length;
  useDismissOnBlur(true, onClose);

  function renderPage(item: Media, index: number): ReactElement {
    const label = t(`gallery.${item.kind}`, { position: index + 1, total });
    if (item.kind === "photo") {
      return (
        <RemoteImage
          url={item.url}
          thumbhash={item.thumbhash}
          label={label}
          contentFit="contain"
          className="flex-1 bg-page"
        />
      );
    }
    // Unmounting releases the player, so a video stops when it is swiped away.
    return index === visibleIndex ? <VideoPage url={item.url} label={label} /> : <View />;
  }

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
          {/* A Modal is a native root of its own, with its own insets. */}
          <SafeAreaProvider>
            <SafeAreaView style={styles.page}>
              <View className="min-h-14 flex-row items-center justify-between pl-2 pr-4">
                <IconButton icon="close" label={t("common:actions.close")} onPress={onClose} />
                <Text className="font-medium">
                  {t("gallery.position", { position: visibleIndex + 1, total })}
                </Text>
              </View>
              <MediaPager
                label={t("gallery.fullScreenLabel")}
                media={media}
                initialIndex={initialIndex}
                onIndexChange={setVisibleIndex}
                renderPage={renderPage}
              />
            </SafeAreaView>
          </SafeAreaProvider>
        </ThemeScope>
      </ColorSchemeContext>
    </Modal>
  );
}

function VideoPage({ url, label }: { url: string; label: string }): ReactNode {
  const player = useVideoPlayer(url, (newPlayer) => newPlayer.play());
  return (
    <VideoView
      accessibilityLabel={label}
      player={player}
      nativeControls
      fullscreenOptions={{ enable: false }}
      // Android's default surface does not move with a scrolling list.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.dark.page },
  video: { width: "100%", height: "100%" },
});
