import { location } from "@/services/location";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: "undetermined" })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: "denied" })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
}));
const Location = jest.requireMock("expo-location");

const POSITION = { coords: { latitude: -3.1, longitude: -60.02 } };

afterEach(() => jest.useRealTimers());

it("reads the permission status without prompting", async () => {
  expect(await location.getPermissionStatus()).toBe("undetermined");
});

it("reports a denied prompt as a status", async () => {
  expect(await location.requestPermission()).toBe("denied");
});

it.each([
  { event: "an expired one-time grant", granted: true, expected: "undetermined" },
  { event: "a refusal", granted: false, expected: "denied" },
])("reads Android's denied status as $expected after $event", async ({ granted, expected }) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted });
  await location.requestPermission();
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({
    status: "denied",
    canAskAgain: true,
  });

  expect(await location.getPermissionStatus()).toBe(expected);
});

it("returns a recent position without waiting for a fix", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce(POSITION);

  expect(await location.getCurrentPosition()).toEqual({ lat: -3.1, lng: -60.02 });
});

it("requests a fix when there is no recent position", async () => {
  Location.getCurrentPositionAsync.mockResolvedValueOnce(POSITION);

  expect(await location.getCurrentPosition()).toEqual({ lat: -3.1, lng: -60.02 });
});

it("rejects when no fix arrives within 15 seconds", async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));

  const errorMessage = location.getCurrentPosition().catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await errorMessage).toBe("No position within 15000 ms");
});
