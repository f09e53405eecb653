import type { ReactNode } from "react";
import { View } from "react-native";

import { IconCircle, RemoteImage } from "@/components/ui";

const THUMBNAIL_CLASSES = "aspect-[4/3] w-full rounded-card";

interface MediaThumbnailProps {
  /** Null for a video without a thumbnail. */
  imageUrl: string | null;
  thumbhash?: string | null;
}

export function MediaThumbnail({ imageUrl, thumbhash }: MediaThumbnailProps): ReactNode {
  if (imageUrl !== null) {
    return <RemoteImage url={imageUrl} thumbhash={thumbhash} className={THUMBNAIL_CLASSES} />;
  }
  return (
    <View className={`items-center justify-center bg-neutral-tint ${THUMBNAIL_CLASSES}`}>
      <IconCircle icon="video" tone="neutral" />
    </View>
  );
}
