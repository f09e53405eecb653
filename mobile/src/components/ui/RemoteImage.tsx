import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { mergeClassNames } from "@/helpers/ui/mergeClassNames";

import { Icon } from "./Icon";

interface RemoteImageProps {
  /** Null shows a photo icon. */
  url: string | null;
  /** Base64. Shown while the image loads, and if it cannot be loaded. */
  thumbhash?: string | null;
  /** The accessibility label. Omit it if adjacent text describes the image. */
  label?: string;
  /** Decodes at full resolution. Otherwise the image is decoded at the size of its view. */
  isZoomable?: boolean;
  /** Must set the size and the corner radius. */
  className: string;
}

export function RemoteImage({
  url,
  thumbhash,
  label,
  isZoomable = false,
  className,
}: RemoteImageProps): ReactNode {
  return (
    <View
      className={mergeClassNames(
        "items-center justify-center overflow-hidden bg-neutral-tint",
        className,
      )}
    >
      {url === null ? (
        <Icon name="photo" size={28} color="outline" />
      ) : (
        <Image
          source={{ uri: url }}
          recyclingKey={url}
          placeholder={thumbhash ? { thumbhash } : undefined}
          placeholderContentFit="cover"
          allowDownscaling={!isZoomable}
          transition={150}
          accessible={label !== undefined}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
