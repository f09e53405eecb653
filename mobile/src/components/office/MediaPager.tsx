import type { Media } from "@meumocho/contracts";
import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";

interface MediaPagerProps {
  label: string;
  media: Media[];
  /** The page to open on. Later changes do not scroll. */
  initialIndex?: number;
  onIndexChange(index: number): void;
  renderPage(item: Media, index: number): ReactElement;
}

/** Swipeable pages, each as wide as the window and as tall as the parent. */
export function MediaPager({
  label,
  media,
  initialIndex,
  onIndexChange,
  renderPage,
}: MediaPagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState<number>();

  return (
    <FlatList
      accessibilityLabel={label}
      horizontal
      pagingEnabled
      bounces={false}
      showsHorizontalScrollIndicator={false}
      data={media}
      renderItem={({ item, index }) => (
        <View style={{ width, height }}>{renderPage(item, index)}</View>
      )}
      getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
      initialScrollIndex={initialIndex}
      // Only the neighbours of the visible page are downloaded.
      initialNumToRender={2}
      windowSize={3}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      onScroll={(event) => onIndexChange(Math.round(event.nativeEvent.contentOffset.x / width))}
    />
  );
}
