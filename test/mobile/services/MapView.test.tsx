import { fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { MapView } from "@/services/map/MapView";
import type { MapViewProps } from "@/services/types";

jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "NativeMapView",
  Marker: "Marker",
  PROVIDER_GOOGLE: "google",
}));

const COORDINATE = { latitude: -23, longitude: -46 };
const NATIVE_REGION = { ...COORDINATE, latitudeDelta: 2, longitudeDelta: 1 };
const INITIAL_REGION = { lat: -20, lng: -40, latDelta: 1, lngDelta: 1 };
const MARKER = { id: "office-1", lat: -23, lng: -46, label: "R$200", isSelected: false };

function renderMap(
  props: Partial<MapViewProps>,
  os: "ios" | "android" = "android",
  hasIosMapsKey = false,
) {
  jest.replaceProperty(Platform, "OS", os);
  Constants.expoConfig!.extra = { hasIosMapsKey };
  render(
    <MapView accessibilityLabel="Map" initialRegion={INITIAL_REGION} isDark={false} {...props} />,
  );
  return screen.getByLabelText("Map");
}

it.each([
  ["android", false, "google"],
  ["ios", true, "google"],
  ["ios", false, undefined],
] as const)("on %s with hasIosMapsKey %s uses the provider %s", (os, hasKey, expected) => {
  expect(renderMap({}, os, hasKey).props.provider).toBe(expected);
});

it("reports the bounds after a gesture", () => {
  const onUserMove = jest.fn();

  fireEvent(renderMap({ onUserMove }), "regionChangeComplete", NATIVE_REGION, { isGesture: true });

  expect(onUserMove).toHaveBeenCalledWith({ north: -22, south: -24, east: -45.5, west: -46.5 });
});

it.each(["ios", "android"] as const)("ignores a move that the user did not make on %s", (os) => {
  const onUserMove = jest.fn();
  const map = renderMap({ onUserMove }, os);

  fireEvent(map, "regionChangeComplete", NATIVE_REGION, { isGesture: false });

  expect(onUserMove).not.toHaveBeenCalled();
});

it("treats a move after a touch as a gesture on Apple Maps", () => {
  const onUserMove = jest.fn();
  const map = renderMap({ onUserMove }, "ios");

  fireEvent(map, "touchStart");
  fireEvent(map, "regionChangeComplete", NATIVE_REGION, { isGesture: false });

  expect(onUserMove).toHaveBeenCalledTimes(1);
});

it("reports the id of a pressed marker", () => {
  const onMarkerPress = jest.fn();
  renderMap({ markers: [{ ...MARKER, accessibilityLabel: "Sala 1" }], onMarkerPress });

  fireEvent.press(screen.getByLabelText("Sala 1"));

  expect(onMarkerPress).toHaveBeenCalledWith("office-1");
});

describe("native markers, which Android can only append", () => {
  function createMap(ids: string, selectedId?: string) {
    const markers = [...ids].map((id) => ({
      ...MARKER,
      id,
      accessibilityLabel: id,
      isSelected: id === selectedId,
    }));
    return (
      <MapView accessibilityLabel="Map" initialRegion={INITIAL_REGION} isDark markers={markers} />
    );
  }

  /** For each native marker after the update, whether it was mounted before. */
  function listMarkerRetention(firstMap, secondMap) {
    const listMarkers = () => screen.getAllByLabelText(/^[a-z]$/, { includeHiddenElements: true });
    render(firstMap);
    const firstMarkers = listMarkers();
    screen.rerender(secondMap);
    return listMarkers().map((marker) => firstMarkers.includes(marker));
  }

  it("are replaced only at the last index when the selection changes", () => {
    expect(listMarkerRetention(createMap("abc", "a"), createMap("abc", "b"))).toEqual([
      true,
      true,
      true,
      false,
    ]);
  });

  it("are all replaced when one is inserted in the middle", () => {
    expect(listMarkerRetention(createMap("ac"), createMap("abc"))).toEqual([false, false, false]);
  });
});

it("reports the coordinates of a map press", () => {
  const onMapPress = jest.fn();

  fireEvent.press(renderMap({ onMapPress }), { nativeEvent: { coordinate: COORDINATE } });

  expect(onMapPress).toHaveBeenCalledWith({ lat: -23, lng: -46 });
});

it("does not report a bubbled marker press as a map press", () => {
  const onMapPress = jest.fn();
  const nativeEvent = { action: "marker-press", coordinate: COORDINATE };

  fireEvent.press(renderMap({ onMapPress }), { nativeEvent });

  expect(onMapPress).not.toHaveBeenCalled();
});

it("reports the coordinates at which the pin is dropped", () => {
  const onPinDragEnd = jest.fn();
  const map = renderMap({ pin: { lat: -20, lng: -40 }, onPinDragEnd });

  fireEvent(map.findByProps({ draggable: true }), "dragEnd", {
    nativeEvent: { coordinate: COORDINATE },
  });

  expect(onPinDragEnd).toHaveBeenCalledWith({ lat: -23, lng: -46 });
});
