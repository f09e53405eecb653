import type { Media } from "@meumocho/contracts";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions, View } from "react-native";

import { Icon, RemoteImage, Text, Touchable } from "@/components/ui";
import { findCover } from "@/helpers/office/cover";

import { MediaViewer } from "./MediaViewer";

export const GALLERY_ASPECT_RATIO = 4 / 3;

export function Gallery({ media }: { media: Media[] }): ReactNode {
  const { t } = useTranslation("office");
  const { width } = useWindowDimensions();
  const [visibleIndex, setVisibleIndex] = useState(0);
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);
  const total = media.length;
  const cover = findCover(media);

  function renderPage(item: Media, index: number): ReactElement {
    // A video has no thumbnail, and is downloaded only in the full-screen view.
    const photo = item.kind === "photo" ? item : cover;
    return (
      <Touchable
        aria-label={t(`gallery.${item.kind}`, { position: index + 1, total })}
        onPress={() => setOpenedIndex(index)}
        className="active:opacity-90"
        style={{ width, height: width / GALLERY_ASPECT_RATIO }}
      >
        <RemoteImage url={photo?.url ?? null} thumbhash={photo?.thumbhash} className="flex-1" />
        {item.kind === "video" && (
          <View className="absolute inset-0 items-center justify-center gap-2 bg-scrim">
            <View className="size-16 items-center justify-center rounded-full bg-card">
              <Icon name="play" size={32} />
            </View>
            <Text variant="label" color="on-fill" className="font-semibold">
              {t("gallery.duration", { seconds: item.durationSec })}
            </Text>
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View style={{ aspectRatio: GALLERY_ASPECT_RATIO }}>
      {total === 0 ? (
        <RemoteImage url={null} className="flex-1" />
      ) : (
        <>
          <FlatList
            accessibilityLabel={t("gallery.label")}
            horizontal
            pagingEnabled
            bounces={false}
            showsHorizontalScrollIndicator={false}
            data={media}
            renderItem={({ item, index }) => renderPage(item, index)}
            // Only the neighbours of the visible page are downloaded.
            initialNumToRender={2}
            windowSize={3}
            getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
            onScroll={(event) =>
              setVisibleIndex(Math.round(event.nativeEvent.contentOffset.x / width))
            }
          />
          <View aria-hidden className="absolute bottom-3 right-3 rounded-full bg-scrim px-2.5 py-1">
            <Text variant="caption" color="on-fill" className="font-semibold">
              {t("gallery.position", { position: visibleIndex + 1, total })}
            </Text>
          </View>
        </>
      )}
      {openedIndex !== null && (
        <MediaViewer
          media={media}
          initialIndex={openedIndex}
          onClose={() => setOpenedIndex(null)}
        />
      )}
    </View>
  );
}
