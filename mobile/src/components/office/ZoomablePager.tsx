import type { Media } from "@meumocho/contracts";
import { useEvent } from "expo";
import { useVideoPlayer, VideoView, type VideoPlayer } from "expo-video";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { fitContainer, Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import { IconButton, RemoteImage, Text } from "@/components/ui";

const MAX_SCALE = 3;

interface ZoomablePagerProps {
  media: Media[];
  initialIndex: number;
  onClose(): void;
}

/** Swipe, pinch and double tap. The buttons page too, for a screen reader. */
export function ZoomablePager({ media, initialIndex, onClose }: ZoomablePagerProps): ReactNode {
  const { t } = useTranslation(["office", "common"]);
  const galleryRef = useRef<GalleryRefType>(null);
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);
  const total = media.length;
  const visibleItem = media[visibleIndex];
  const videoUrl = visibleItem?.kind === "video" ? visibleItem.url : null;
  // A new source releases the player, so a video stops when it is swiped away.
  const player = useVideoPlayer(videoUrl, (newPlayer) => {
    newPlayer.loop = true;
    if (videoUrl !== null) newPlayer.play();
  });

  function renderPage(item: Media, index: number): ReactElement {
    const label = t(`gallery.${item.kind}`, { position: index + 1, total });
    const isVisible = index === visibleIndex;

    return (
      <View aria-hidden={!isVisible} style={fitContainer(item.width / item.height, pageSize)}>
        {item.kind === "photo" && (
          <RemoteImage
            url={item.url}
            thumbhash={item.thumbhash}
            label={label}
            isZoomable
            className="flex-1"
          />
        )}
        {item.kind === "video" && isVisible && (
          <VideoView
            accessibilityLabel={label}
            player={player}
            // Gallery's gesture layer would cover them.
            nativeControls={false}
            // Android's default surface ignores transforms.
            surfaceType="textureView"
            style={{ width: "100%", height: "100%" }}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <View className="min-h-14 flex-row items-center justify-between pl-2 pr-4">
        <IconButton icon="close" label={t("common:actions.close")} onPress={onClose} />
        <Text className="font-medium">
          {t("gallery.position", { position: visibleIndex + 1, total })}
        </Text>
      </View>
      <View className="flex-1" onLayout={(event) => setPageSize(event.nativeEvent.layout)}>
        <Gallery
          ref={galleryRef}
          data={media}
          renderItem={renderPage}
          initialIndex={initialIndex}
          maxScale={MAX_SCALE}
          windowSize={3}
          onIndexChange={setVisibleIndex}
        />
      </View>
      <View className="min-h-14 flex-row items-center justify-between px-2">
        <IconButton
          icon="chevronLeft"
          label={t("gallery.previous")}
          isDisabled={visibleIndex === 0}
          onPress={() => galleryRef.current?.setIndex(visibleIndex - 1)}
        />
        {videoUrl !== null && <PlaybackButton key={videoUrl} player={player} />}
        <IconButton
          icon="chevronRight"
          label={t("gallery.next")}
          isDisabled={visibleIndex === total - 1}
          onPress={() => galleryRef.current?.setIndex(visibleIndex + 1)}
        />
      </View>
    </>
  );
}

function PlaybackButton({ player }: { player: VideoPlayer }): ReactNode {
  const { t } = useTranslation("office");
  const { isPlaying } = useEvent(player, "playingChange", { isPlaying: player.playing });
  const action = isPlaying ? "pause" : "play";

  return (
    <IconButton icon={action} label={t(`gallery.${action}`)} onPress={() => player[action]()} />
  );
}
