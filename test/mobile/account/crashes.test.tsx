import { act, screen, waitFor } from "@testing-library/react-native";

import * as legalTextsHook from "@/hooks/legal/useLegalTexts";
import * as themeHook from "@/hooks/ui/useTheme";
import { setPreferences } from "@/stores/preferencesStore";

import {
  goOffline,
  goOnline,
  pressControl,
  renderApp,
  restartApp,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { openAsDentist } from "../../support/app/accountFlows";
import { advanceClock } from "../../support/factories/clock";

const server = setUpAppTests();
const originalHandler = ErrorUtils.getGlobalHandler();
const defaultHandler = jest.fn();
let spies: jest.SpyInstance[] = [];

beforeEach(() => ErrorUtils.setGlobalHandler(defaultHandler));
afterEach(() => spies.forEach((spy) => spy.mockRestore()));
afterAll(() => ErrorUtils.setGlobalHandler(originalHandler));

function mockHookFailure(module, hookName) {
  spies = [
    // React logs every error that a boundary catches.
    jest.spyOn(console, "error").mockImplementation(() => {}),
    jest.spyOn(module, hookName).mockImplementation(() => {
      throw new Error("render failed");
    }),
  ];
}

async function readCrashLogEntries() {
  await waitUntilIdle();
  const logLines = await server.getLogLines();
  return logLines.map((line) => JSON.parse(line)).filter((entry) => entry.crash);
}

it("reports a render error with the user id and app version after the access token expires", async () => {
  const { dentist } = await openAsDentist(server);
  await advanceClock(server, { minutes: 16 });
  mockHookFailure(legalTextsHook, "useLegalTexts");

  await pressControl("Data credits");

  expect(await readCrashLogEntries()).toMatchObject([
    {
      userId: dentist.id,
      crash: {
        message: "Error: render failed",
        appVersion: expect.stringMatching(/^\d+\.\d+\.\d+$/),
      },
    },
  ]);
});

it("leads back to Search when the screen that a deep link launches fails to render", async () => {
  mockHookFailure(legalTextsHook, "useLegalTexts");
  await openAsDentist(server, "/account/credits");

  await pressControl("Back to start");

  expect(await screen.findByRole("tab", { name: "Search" })).toBeSelected();
});

it("leads back to Search when a pushed screen fails to render", async () => {
  await openAsDentist(server);
  mockHookFailure(legalTextsHook, "useLegalTexts");
  await pressControl("Data credits");

  await pressControl("Back to start");

  expect(await screen.findByRole("tab", { name: "Search" })).toBeSelected();
});

it("reports a render error above the router before the process ends", async () => {
  await openAsDentist(server);
  mockHookFailure(themeHook, "useTheme");

  await act(async () => setPreferences({ theme: "dark" }));

  await waitFor(() => expect(defaultHandler).toHaveBeenCalledWith(expect.any(Error), true));
  expect(await readCrashLogEntries()).toMatchObject([
    { crash: { message: "Error: render failed" } },
  ]);
});

it("reports a fatal error that occurred offline on the next launch, once", async () => {
  const { dentist, device } = await openAsDentist(server);
  await goOffline();
  ErrorUtils.getGlobalHandler()(new Error("fatal failure"), true);
  await waitFor(() => expect(defaultHandler).toHaveBeenCalledWith(expect.any(Error), true));

  await restartApp(device, { isOffline: false });
  await restartApp(device);

  expect(await readCrashLogEntries()).toMatchObject([
    { userId: dentist.id, crash: { message: "Error: fatal failure" } },
  ]);
});

it("reports a rejection that Hermes finds unhandled", async () => {
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });
  await renderApp(server);
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, new Error("rejected"));

  expect(await readCrashLogEntries()).toMatchObject([{ crash: { message: "Error: rejected" } }]);
});

it("reports an uncaught error without a user id after reconnecting while signed out", async () => {
  await renderApp(server, { isOffline: true });
  ErrorUtils.getGlobalHandler()("thrown text", false);
  await waitUntilIdle();

  await goOnline();

  expect(await readCrashLogEntries()).toMatchObject([
    { userId: null, crash: { message: "thrown text" } },
  ]);
});
