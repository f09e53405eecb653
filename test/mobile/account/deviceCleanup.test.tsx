// Runs the production device services. expo-file-system uses the in-memory mock that it ships.
import { screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";

import { clearCachedFiles } from "@/services/files";
import { dismissNotifications } from "@/services/pushGateway";
import { tokenStorage } from "@/services/tokenStorage";

import { renderIdleApp, returnToForeground, setUpAppTests, waitUntilIdle } from "../../support/app";
import { signOut } from "../../support/app/accountFlows";
import { createDentist } from "../../support/factories/users";

const mockSecureItems = new Map<string, string>();
const mockDeliveredNotifications = new Set<string>();

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));
jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key: string) => mockSecureItems.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockSecureItems.set(key, value),
  deleteItemAsync: async (key: string) => mockSecureItems.delete(key),
}));
jest.mock("expo-notifications", () => ({
  dismissAllNotificationsAsync: async () => mockDeliveredNotifications.clear(),
}));

const server = setUpAppTests();
const CACHED_PATHS = [
  "SharedDownloads/recibo.pdf",
  "ImagePicker/tour.mov",
  "ImageManipulator/room.jpg",
];

function readDeviceState() {
  return {
    // An empty revocation queue is stored as "[]".
    secureKeys: [...mockSecureItems].filter(([, value]) => value !== "[]").map(([key]) => key),
    cachedPaths: CACHED_PATHS.filter((path) => new File(Paths.cache, path).exists),
    notifications: [...mockDeliveredNotifications],
  };
}

let dentist;

beforeEach(async () => {
  mockSecureItems.clear();
  dentist = await createDentist(server);
  await renderIdleApp(server, {
    signedInAs: dentist,
    services: { tokenStorage, clearCachedFiles, dismissNotifications },
  });
  for (const path of CACHED_PATHS) {
    new File(Paths.cache, path).create({ intermediates: true, overwrite: true });
  }
  mockDeliveredNotifications.add("Booking confirmed");
});

async function revokeFromAnotherPhone() {
  await dentist.put("/me/password", { password: "another password" });
  await returnToForeground();
  await screen.findByText("Your session has ended. Sign in again.");
}

it("keeps the token, the files and the notification while signed in", async () => {
  await returnToForeground();

  await waitUntilIdle();
  expect(readDeviceState()).toEqual({
    secureKeys: ["refreshToken"],
    cachedPaths: CACHED_PATHS,
    notifications: ["Booking confirmed"],
  });
});

it.each([
  ["a sign-out", signOut],
  ["a revocation", revokeFromAnotherPhone],
])(
  "leaves no token, cached file or delivered notification after %s",
  async (_cause, endSession) => {
    await endSession();

    await waitUntilIdle();
    expect(readDeviceState()).toEqual({
      secureKeys: [],
      cachedPaths: [],
      notifications: [],
    });
  },
);
