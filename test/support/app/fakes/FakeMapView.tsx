import { useImperativeHandle, useState } from "react";
import { Pressable, Text, View } from "react-native";

import type { MapViewProps } from "@/services/types";

/**
 * Markers are buttons. The element with test ID `map` has the props `region` and `pin`, and takes
 * the events `mapPress`, `pinDragEnd` and `userMove` from `fireEvent`.
 */
export function FakeMapView({
  ref,
  initialRegion,
  markers,
  onMarkerPress,
  ...props
}: MapViewProps) {
  const [region, setRegion] = useState(initialRegion);
  useImperativeHandle(ref, () => ({ moveToRegion: setRegion }));
  const inspectableProps = { ...props, region };

  return (
    <View testID="map" {...inspectableProps}>
      {markers?.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          aria-selected={marker.isSelected}
          onPress={() => onMarkerPress?.(marker.id)}
        >
          <Text>{marker.label}</Text>
        </Pressable>
      ))}
    </View>
  );
}
