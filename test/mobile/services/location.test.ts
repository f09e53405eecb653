import { location } from "@/services/location";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
}));
const Location = jest.requireMock("expo-location");

const POSITION = { coords: { latitude: -3.1, longitude: -60.02 } };

afterEach(() => jest.useRealTimers());

it.each([
  {
    event: "an expired one-time grant",
    granted: true,
    canAskAgain: true,
    expected: "undetermined",
  },
  { event: "a grant revoked permanently", granted: true, canAskAgain: false, expected: "denied" },
  { event: "a denied prompt", granted: false, canAskAgain: true, expected: "denied" },
])(
  "reads Android's denied status as $expected after $event",
  async ({ granted, canAskAgain, expected }) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted });
    await location.requestPermission();
    Location.getForegroundPermissionsAsync.mockResolvedValueOnce({
      status: "denied",
      canAskAgain,
    });

    expect(await location.getPermissionStatus()).toBe(expected);
  },
);

it("requests no fix when there is a recent position", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce(POSITION);

  await location.getCurrentPosition();

  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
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
