import Constants from "expo-constants";
import { type ComponentRef, Fragment, type ReactNode, useImperativeHandle, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import NativeMapView, {
  type Details,
  type LatLng,
  type MapPressEvent,
  Marker,
  PROVIDER_GOOGLE,
  type Region,
} from "react-native-maps";

import { COLORS } from "@/tokens/colors";

import type { Coordinates, MapMarker, MapRegion, MapViewProps } from "../types";
import { getRegionBounds } from "./getRegionBounds";
import { MarkerLabel } from "./MarkerLabel";

const MOVE_DURATION_MS = 300;

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

interface LabelledMarkerProps {
  marker: MapMarker;
  isDark: boolean;
  /** The copy of the selected marker that is drawn over it. */
  isHighlight?: boolean;
  onPress: MapViewProps["onMarkerPress"];
}

/** Google Maps draws a marker from a snapshot, taken here once the label has its layout. */
function LabelledMarker({
  marker,
  isDark,
  isHighlight = false,
  onPress,
}: LabelledMarkerProps): ReactNode {
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  return (
    <Marker
      ref={markerRef}
      accessibilityRole="button"
      accessibilityLabel={marker.accessibilityLabel}
      accessibilityState={{ selected: marker.isSelected }}
      accessibilityElementsHidden={isHighlight}
      coordinate={toLatLng(marker)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={isHighlight ? 1 : 0}
      tracksViewChanges={false}
      onPress={() => onPress?.(marker.id)}
    >
      <MarkerLabel
        marker={{ ...marker, isSelected: isHighlight }}
        isDark={isDark}
        onLayout={() => markerRef.current?.redraw()}
      />
    </Marker>
  );
}

/**
 * On Android, react-native-maps 1.27 overwrites the marker at the index of an inserted one
 * (`features.set` in MapView.java), so a marker may only be appended. A changed list therefore
 * remounts every marker, and a changed selection remounts only the last child.
 */
function MarkerList({
  markers = [],
  isDark,
  onMarkerPress,
}: Pick<MapViewProps, "markers" | "isDark" | "onMarkerPress">): ReactNode {
  const selectedMarker = markers.find((marker) => marker.isSelected);
  return (
    <Fragment key={markers.map(({ id, label }) => `${id}:${label}`).join()}>
      {markers.map((marker) => (
        <LabelledMarker key={marker.id} marker={marker} isDark={isDark} onPress={onMarkerPress} />
      ))}
      {selectedMarker && (
        <LabelledMarker
          key={selectedMarker.id}
          marker={selectedMarker}
          isDark={isDark}
          isHighlight
          onPress={onMarkerPress}
        />
      )}
    </Fragment>
  );
}

export function MapView({
  ref,
  style = styles.fill,
  accessibilityLabel,
  initialRegion,
  isDark,
  markers,
  pin,
  onMarkerPress,
  onMapPress,
  onPinDragEnd,
  onUserMove,
}: MapViewProps): ReactNode {
  const mapRef = useRef<NativeMapView>(null);
  const wasTouchedRef = useRef(false);
  const colorScheme = isDark ? "dark" : "light";
  // An iOS build contains the Google SDK only if it has a key. Otherwise it shows Apple Maps.
  const isGoogleMap = Platform.OS === "android" || Constants.expoConfig?.extra?.hasIosMapsKey;

  useImperativeHandle(ref, () => ({
    moveToRegion(region): void {
      wasTouchedRef.current = false;
      mapRef.current?.animateToRegion(toNativeRegion(region), MOVE_DURATION_MS);
    },
  }));

  function handleTouchStart(): void {
    wasTouchedRef.current = true;
  }

  function handleRegionChangeComplete(region: Region, details: Details): void {
    // Apple Maps does not report `isGesture`.
    const isUserMove = isGoogleMap ? details.isGesture : wasTouchedRef.current;
    if (!isUserMove) return;
    const span = { latDelta: region.latitudeDelta, lngDelta: region.longitudeDelta };
    onUserMove?.(getRegionBounds({ ...toCoordinates(region), ...span }));
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // On iOS a marker's press event bubbles up to the map.
    if (nativeEvent.action !== "marker-press") onMapPress?.(toCoordinates(nativeEvent.coordinate));
  }

  return (
    <View style={style} onTouchStart={handleTouchStart}>
      <NativeMapView
        // Android reads `userInterfaceStyle` only when it creates the map.
        key={colorScheme}
        ref={mapRef}
        style={styles.fill}
        accessibilityLabel={accessibilityLabel}
        provider={isGoogleMap ? PROVIDER_GOOGLE : undefined}
        initialRegion={toNativeRegion(initialRegion)}
        userInterfaceStyle={colorScheme}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={handlePress}
        onPoiClick={({ nativeEvent }) => onMapPress?.(toCoordinates(nativeEvent.coordinate))}
        onRegionChangeComplete={handleRegionChangeComplete}
      >
        <MarkerList markers={markers} isDark={isDark} onMarkerPress={onMarkerPress} />
        {pin && (
          <Marker
            draggable
            coordinate={toLatLng(pin)}
            pinColor={COLORS[colorScheme].brand}
            onDragEnd={({ nativeEvent }) => onPinDragEnd?.(toCoordinates(nativeEvent.coordinate))}
          />
        )}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
