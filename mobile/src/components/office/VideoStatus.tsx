import { useEvent } from "expo";
import type { VideoPlayer } from "expo-video";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { EmptyState } from "@/components/ui";
import { useTheme } from "@/hooks/ui/useTheme";

interface VideoStatusProps {
  player: VideoPlayer;
  url: string;
}

/** Covers its parent with a spinner while `player` buffers, and with Retry after it has failed. */
export function VideoStatus({ player, url }: VideoStatusProps): ReactNode {
  const { t } = useTranslation(["office", "common"]);
  const { colors } = useTheme();
  const { status } = useEvent(player, "statusChange", { status: player.status });

  async function handleRetry(): Promise<void> {
    await player.replaceAsync(url);
    player.play();
  }

  if (status === "error") {
    return (
      <View className="absolute inset-0 bg-page">
        <EmptyState
          icon="error"
          tone="danger"
          title={t("gallery.videoFailedTitle")}
          message={t("gallery.videoFailedMessage")}
          action={{ label: t("common:actions.retry"), onPress: handleRetry }}
        />
      </View>
    );
  }
  if (status !== "loading") return null;
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <View className="size-16 items-center justify-center rounded-full bg-scrim">
        <ActivityIndicator
          accessibilityLabel={t("gallery.videoLoading")}
          color={colors["on-fill"]}
        />
      </View>
    </View>
  );
}
