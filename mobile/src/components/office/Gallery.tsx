import type { Media, OfficeCard } from "@meumocho/contracts";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions, View } from "react-native";

import { Icon, RemoteImage, Text, Touchable } from "@/components/ui";
import { findCover } from "@/helpers/office/cover";

import { MediaViewer } from "./MediaViewer";

export const GALLERY_ASPECT_RATIO = 4 / 3;

type Page = Pick<Media, "kind" | "thumbnailUrl" | "thumbhash" | "durationSec">;
type CardCover = Pick<OfficeCard, "coverUrl" | "coverThumbhash">;

interface GalleryProps {
  media: Media[];
  /** Supplies the only page while `media` is empty, so that the cover stays mounted as it loads. */
  card?: CardCover;
}

function toCoverPage(card: CardCover | undefined): Page {
  const { coverUrl = null, coverThumbhash = null } = card ?? {};
  return { kind: "photo", thumbnailUrl: coverUrl, thumbhash: coverThumbhash, durationSec: null };
}

/** Shows thumbnails, of which a list has cached the cover. Full files load only in `MediaViewer`. */
export function Gallery({ media, card }: GalleryProps): ReactNode {
  const { t } = useTranslation("office");
  const { width } = useWindowDimensions();
  const [visibleIndex, setVisibleIndex] = useState(0);
  const [hasScrolled, setHasScrolled] = useState(false);
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);
  const total = media.length;

  function handleScroll(offset: number): void {
    setHasScrolled(true);
    setVisibleIndex(Math.round(offset / width));
  }

  function renderPage(page: Page, index: number): ReactElement {
    // A video can lack a still image.
    const image = page.thumbnailUrl === null ? findCover(media) : page;
    return (
      <Touchable
        aria-label={t(`gallery.${page.kind}`, { position: index + 1, total })}
        aria-hidden={total === 0}
        onPress={() => setOpenedIndex(total > 0 ? index : null)}
        className="active:opacity-90"
        style={{ width, height: width / GALLERY_ASPECT_RATIO }}
      >
        {(index === 0 || hasScrolled) && (
          <RemoteImage
            url={image?.thumbnailUrl ?? null}
            thumbhash={image?.thumbhash}
            className="flex-1"
          />
        )}
        {page.kind === "video" && (
          <View className="absolute inset-0 items-center justify-center gap-2 bg-scrim">
            <View className="size-16 items-center justify-center rounded-full bg-card">
              <Icon name="play" size={32} />
            </View>
            <Text variant="label" color="on-fill" className="font-semibold">
              {t("gallery.duration", { seconds: page.durationSec })}
            </Text>
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View style={{ aspectRatio: GALLERY_ASPECT_RATIO }}>
      <FlatList
        accessibilityLabel={t("gallery.label")}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        data={total > 0 ? media : [toCoverPage(card)]}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item, index }) => renderPage(item, index)}
        // After the first swipe, only the pages next to the visible one are downloaded.
        initialNumToRender={2}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.x)}
      />
      {total > 0 && (
        <View aria-hidden className="absolute bottom-3 right-3 rounded-full bg-scrim px-2.5 py-1">
          <Text variant="caption" color="on-fill" className="font-semibold">
            {t("gallery.position", { position: visibleIndex + 1, total })}
          </Text>
        </View>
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
