// Runs before each Jest file. Replaces the native modules that screens use directly.
import "@testing-library/react-native/dont-cleanup-after-each";
import "react-native-gesture-handler/jestSetup";

import { cleanupAsync, configure } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";

// The preset's mock records each call, and React's scheduler makes one for every component.
performance.now = Date.now;

// These getters call require(), which is slow in Jest, for every element that is created or queried.
Object.defineProperties(require("react-native"), {
  Platform: { value: Platform },
  StyleSheet: { value: StyleSheet },
});

// A wait ends as soon as its condition holds, so only a failing test takes this long.
configure({ asyncUtilTimeout: 20_000 });

// React's development build captures a stack for every element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

// A real server's response can render at any time, so act() cannot wrap every update. The library
// still sets this flag around each render and event. Its own clean-up hook would leave it set.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
afterEach(cleanupAsync);

jest.mock("@gorhom/bottom-sheet", () => require("./mocks/bottomSheet").bottomSheetMock);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("./mocks/netInfo"));
jest.mock("expo-crypto", () => {
  const { randomBytes, randomUUID } = require("node:crypto");
  return { randomUUID, getRandomBytes: (count: number) => Uint8Array.from(randomBytes(count)) };
});
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-linking", () => require("./mocks/linking").linkingMock);
jest.mock("expo-localization", () => require("./mocks/localization"));
jest.mock("expo-symbols", () => ({ SymbolView: "SymbolView" }));
jest.mock("expo-web-browser", () => ({
  ...jest.requireActual("expo-web-browser"),
  openAuthSessionAsync: jest.fn(async () => ({ type: "dismiss" })),
  openBrowserAsync: jest.fn(async () => ({ type: "dismiss" })),
}));
jest.mock("expo-video", () => require("./mocks/video"));
// The real chart starts an 800 ms timer that it does not clear on unmount.
jest.mock("react-native-gifted-charts", () => ({ BarChart: "BarChart" }));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

// With the default throttle, one app's last write could land in the storage of the next test.
jest.mock("@tanstack/query-async-storage-persister", () => {
  const actual = jest.requireActual("@tanstack/query-async-storage-persister");
  return {
    createAsyncStoragePersister: (options: object) =>
      actual.createAsyncStoragePersister({ ...options, throttleTime: 0 }),
  };
});
