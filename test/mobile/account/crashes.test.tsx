import { screen, waitFor } from "@testing-library/react-native";

import * as legalTextsHook from "@/hooks/legal/useLegalTexts";

import {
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

function breakLegalScreens() {
  spies = [
    // React logs every error that a boundary catches.
    jest.spyOn(console, "error").mockImplementation(() => {}),
    jest.spyOn(legalTextsHook, "useLegalTexts").mockImplementation(() => {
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
  breakLegalScreens();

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
  breakLegalScreens();
  await openAsDentist(server, "/account/credits");

  await pressControl("Back to start");

  expect(await screen.findByRole("tab", { name: "Search" })).toBeSelected();
});

it("leads back to Search when a pushed screen fails to render", async () => {
  await openAsDentist(server);
  breakLegalScreens();
  await pressControl("Data credits");

  await pressControl("Back to start");

  expect(await screen.findByRole("tab", { name: "Search" })).toBeSelected();
});

it("reports a fatal error on the next launch, once", async () => {
  const { dentist, device } = await openAsDentist(server);
  ErrorUtils.getGlobalHandler()(new Error("fatal failure"), true);
  await waitFor(() => expect(defaultHandler).toHaveBeenCalledWith(expect.any(Error), true));

  await restartApp(device);
  await restartApp(device);

  expect(await readCrashLogEntries()).toMatchObject([
    { userId: dentist.id, crash: { message: "Error: fatal failure" } },
  ]);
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
