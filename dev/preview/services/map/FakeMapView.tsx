import { type CSSProperties, type ReactNode, useImperativeHandle, useState } from "react";
import { Pressable, View } from "react-native";

import { getRegionBounds } from "@/services/map/getRegionBounds";
import { MarkerLabel } from "@/services/map/MarkerLabel";
import type { Coordinates, MapViewProps } from "@/services/types";
import { COLORS } from "@/tokens/colors";

import { Draggable, type Point } from "./Draggable";
import { StreetPattern } from "./StreetPattern";

const ZERO_OFFSET: Point = { x: 0, y: 0 };
const PIN_PATH =
  "M16 42C6 28 1 23 1 16a15 15 0 0 1 30 0c0 7-5 12-15 26zm0-31a5 5 0 1 0 0 10 5 5 0 0 0 0-10z";

function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

/** Pans but does not zoom, and treats degrees of latitude and longitude as equally long. */
export function FakeMapView({ ref, pin, isDark, ...props }: MapViewProps): ReactNode {
  const [region, setRegion] = useState(props.initialRegion);
  const [size, setSize] = useState({ width: 1, height: 1 });
  const [patternOffset, setPatternOffset] = useState(ZERO_OFFSET);
  const [panOffset, setPanOffset] = useState(ZERO_OFFSET);
  const [pinOffset, setPinOffset] = useState(ZERO_OFFSET);
  useImperativeHandle(ref, () => ({ moveToRegion: setRegion }));

  const pixelsPerDegree = Math.min(size.width / region.lngDelta, size.height / region.latDelta);

  function shiftCoordinates({ lat, lng }: Coordinates, offset: Point): Coordinates {
    return { lat: lat - offset.y / pixelsPerDegree, lng: lng + offset.x / pixelsPerDegree };
  }

  function getPositionStyle({ lat, lng }: Coordinates): CSSProperties {
    return {
      position: "absolute",
      left: size.width / 2 + (lng - region.lng) * pixelsPerDegree + panOffset.x,
      top: size.height / 2 - (lat - region.lat) * pixelsPerDegree + panOffset.y,
    };
  }

  function handlePanEnd(offset: Point): void {
    const visibleRegion = {
      ...shiftCoordinates(region, { x: -offset.x, y: -offset.y }),
      latDelta: size.height / pixelsPerDegree,
      lngDelta: size.width / pixelsPerDegree,
    };
    setRegion(visibleRegion);
    setPatternOffset(addPoints(patternOffset, offset));
    props.onUserMove?.(getRegionBounds(visibleRegion));
  }

  return (
    <View
      role="group"
      aria-label={props.accessibilityLabel}
      style={[props.style ?? { flex: 1 }, { overflow: "hidden" }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Draggable
        style={{ inset: 0 }}
        onDrag={setPanOffset}
        onDrop={handlePanEnd}
        onTap={(offset) => props.onMapPress?.(shiftCoordinates(region, offset))}
      >
        <StreetPattern isDark={isDark} offset={addPoints(patternOffset, panOffset)} />
      </Draggable>
      {props.markers?.map((marker) => (
        <div
          key={marker.id}
          style={{
            ...getPositionStyle(marker),
            translate: "-50% -50%",
            zIndex: marker.isSelected ? 1 : 0,
          }}
        >
          <Pressable
            role="button"
            aria-label={marker.accessibilityLabel}
            aria-selected={marker.isSelected}
            onPress={() => props.onMarkerPress?.(marker.id)}
          >
            <MarkerLabel marker={marker} isDark={isDark} />
          </Pressable>
        </div>
      ))}
      {pin && (
        <Draggable
          style={{
            ...getPositionStyle(pin),
            translate: `calc(${pinOffset.x}px - 50%) calc(${pinOffset.y}px - 100%)`,
          }}
          onDrag={setPinOffset}
          onDrop={(offset) => props.onPinDragEnd?.(shiftCoordinates(pin, offset))}
        >
          <svg data-testid="map-pin" width={32} height={43} display="block">
            <path d={PIN_PATH} fill={COLORS.light.brand} stroke={COLORS.light["on-fill"]} />
          </svg>
        </Draggable>
      )}
    </View>
  );
}
