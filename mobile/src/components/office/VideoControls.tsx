import Slider from "@react-native-community/slider";
import { useEvent } from "expo";
import type { VideoPlayer } from "expo-video";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Text } from "@/components/ui";
import { useTheme } from "@/hooks/ui/useTheme";

interface VideoControlsProps {
  player: VideoPlayer;
  durationSec: number;
}

/** Play or pause, a scrubber and the elapsed time. `player` must emit `timeUpdate` events. */
export function VideoControls({ player, durationSec }: VideoControlsProps): ReactNode {
  const { t } = useTranslation("office");
  const { colors } = useTheme();
  const { isPlaying } = useEvent(player, "playingChange", { isPlaying: player.playing });
  const positionSec = useEvent(player, "timeUpdate")?.currentTime ?? 0;
  const action = isPlaying ? "pause" : "play";

  return (
    <View className="flex-row items-center gap-2 pl-2 pr-4">
      <IconButton icon={action} label={t(`gallery.${action}`)} onPress={() => player[action]()} />
      <Slider
        accessibilityLabel={t("gallery.scrubber")}
        value={positionSec}
        maximumValue={durationSec}
        tapToSeek
        minimumTrackTintColor={colors.brand}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.brand}
        onValueChange={(targetSec) => player.seekBy(targetSec - player.currentTime)}
        style={{ flex: 1, height: 44 }}
      />
      <Text variant="label" color="muted" style={{ fontVariant: ["tabular-nums"] }}>
        {t("gallery.elapsed", { seconds: Math.floor(positionSec), total: durationSec })}
      </Text>
    </View>
  );
}
