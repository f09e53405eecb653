import type { Media } from "@meumocho/contracts";
import { useVideoPlayer, VideoView } from "expo-video";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { fitContainer, Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import { IconButton, RemoteImage, Text } from "@/components/ui";

import { VideoControls } from "./VideoControls";
import { VideoStatus } from "./VideoStatus";

const MAX_SCALE = 3;
const TIME_UPDATE_INTERVAL_SEC = 0.25;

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
  const video = visibleItem?.kind === "video" ? visibleItem : undefined;
  // A new source releases the player, so a video stops when it is swiped away.
  const player = useVideoPlayer(video?.url ?? null, (newPlayer) => {
    if (!video) return;
    newPlayer.loop = true;
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    newPlayer.play();
  });

  function renderPage(item: Media, index: number): ReactElement {
    const label = t(`gallery.${item.kind}`, { position: index + 1, total });
    const isVisible = index === visibleIndex;

    return (
      <View aria-hidden={!isVisible} style={fitContainer(item.width / item.height, pageSize)}>
        {item.kind === "photo" ? (
          <RemoteImage
            url={item.url}
            thumbhash={item.thumbhash}
            label={label}
            isZoomable
            className="flex-1"
          />
        ) : (
          <RemoteImage url={item.thumbnailUrl} thumbhash={item.thumbhash} className="flex-1" />
        )}
        {item.kind === "video" && isVisible && (
          <VideoView
            accessibilityLabel={label}
            player={player}
            // Gallery's gesture layer would cover them.
            nativeControls={false}
            // Android's default surface ignores transforms.
            surfaceType="textureView"
            style={{ position: "absolute", width: "100%", height: "100%" }}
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
        {video && <VideoStatus key={video.id} player={player} url={video.url} />}
      </View>
      {video && (
        <VideoControls key={video.id} player={player} durationSec={video.durationSec ?? 0} />
      )}
      <View className="min-h-14 flex-row items-center justify-between px-2">
        <IconButton
          icon="chevronLeft"
          label={t("gallery.previous")}
          isDisabled={visibleIndex === 0}
          isRepeatable
          onPress={() => galleryRef.current?.setIndex(visibleIndex - 1)}
        />
        <IconButton
          icon="chevronRight"
          label={t("gallery.next")}
          isDisabled={visibleIndex === total - 1}
          isRepeatable
          onPress={() => galleryRef.current?.setIndex(visibleIndex + 1)}
        />
      </View>
    </>
  );
}
