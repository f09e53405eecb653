import type { Media } from "@meumocho/contracts";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { findCover } from "@/helpers/office/cover";
import { useCreateVideoThumbnail } from "@/hooks/editor/useCreateVideoThumbnail";
import { useMediaLabel } from "@/hooks/editor/useMediaLabel";

import { MediaThumbnail } from "./MediaThumbnail";

const BADGE_CLASSES = "absolute bottom-2 left-2 rounded-full px-2.5 py-1";

interface MediaTileProps {
  media: Media[];
  item: Media;
  onPress(): void;
}

export function MediaTile({ media, item, onPress }: MediaTileProps): ReactNode {
  const { t } = useTranslation("editor");
  const label = useMediaLabel(media, item);
  const createVideoThumbnail = useCreateVideoThumbnail(item.officeId);
  useEffect(() => {
    if (item.kind === "video") createVideoThumbnail(item.id);
  }, [createVideoThumbnail, item.id, item.kind]);

  return (
    <Touchable aria-label={label} accessibilityHint={t("media.tileHint")} onPress={onPress}>
      <MediaThumbnail imageUrl={item.thumbnailUrl} thumbhash={item.thumbhash} />
      {item === findCover(media) && (
        <View className={`${BADGE_CLASSES} bg-brand-fill`}>
          <Text variant="caption" color="on-fill" className="font-semibold">
            {t("media.cover")}
          </Text>
        </View>
      )}
      {item.durationSec !== null && (
        <View className={`${BADGE_CLASSES} flex-row items-center gap-1 bg-scrim`}>
          <Icon name="play" size={14} color="on-fill" />
          <Text variant="caption" color="on-fill" className="font-semibold">
            {item.durationSec} s
          </Text>
        </View>
      )}
      <View className="absolute right-2 top-2 size-7 items-center justify-center rounded-full bg-scrim">
        <Icon name="more" size={18} color="on-fill" />
      </View>
    </Touchable>
  );
}
