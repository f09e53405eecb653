import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import * as legalTextsHook from "@/hooks/legal/useLegalTexts";

import {
  goOffline,
  goOnline,
  pressControl,
  renderApp,
  restartApp,
  returnToForeground,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { signOut, submitCredentials } from "../../support/app/accountFlows";
import { createApiClient } from "../../support/factories/apiClient";
import { advanceClock } from "../../support/factories/clock";
import { createDentist, createUser } from "../../support/factories/users";

const server = setUpAppTests();

async function openAsDentist(route = "/dentist/profile") {
  const dentist = await createDentist(server, { language: "en" });
  const device = await renderApp(server, { signedInAs: dentist, route });
  await waitUntilIdle();
  return { dentist, device };
}

describe("a deep link opened while signed out", () => {
  async function signInFromLink(user: { user: { email: string } }) {
    await renderApp(server, { route: "/account/credits" });
    await submitCredentials(user.user.email);
  }

  it("resumes after sign-in", async () => {
    await signInFromLink(await createDentist(server));

    expect(await screen.findByRole("button", { name: "IBGE" })).toBeOnTheScreen();
  });

  it("resumes after role choice", async () => {
    await signInFromLink(await createUser(server));

    await pressControl("Advertiser");

    expect(await screen.findByRole("button", { name: "IBGE" })).toBeOnTheScreen();
  });

  it("leads to the first tab when it belongs to the other role", async () => {
    const dentist = await createDentist(server);
    await renderApp(server, { route: "/advertiser/calendar" });

    await submitCredentials(dentist.user.email);

    await waitUntilIdle();
    expect(screen.getByRole("tab", { name: "Search" })).toBeSelected();
  });
});

describe("sign-out", () => {
  it.each([
    ["reconnecting", goOnline],
    ["a restart online", (device) => restartApp(device, { isOffline: false })],
  ])("made offline ends the server session after %s", async (_event, restoreNetwork) => {
    const { device } = await openAsDentist();
    const refreshToken = await device.services.tokenStorage.getRefreshToken();
    await goOffline();
    await signOut();

    await restoreNetwork(device);

    await waitUntilIdle();
    const response = await createApiClient(server).post("/auth/refresh", { refreshToken });
    expect(response.body.code).toBe("invalid_refresh_token");
    expect(await device.services.tokenStorage.getRevocationQueue()).toEqual([]);
  });

  it("made offline leaves no storage key and no active token", async () => {
    const { device } = await openAsDentist();
    await goOffline();

    await signOut();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await device.services.tokenStorage.getRefreshToken()).toBeNull();
  });

  it("by a password change on another phone is explained on Sign in", async () => {
    const { dentist } = await openAsDentist();
    await dentist.put("/me/password", { password: "another password" });

    await returnToForeground();

    expect(await screen.findByText("Your session has ended. Sign in again.")).toBeOnTheScreen();
  });
});

describe("crash reports", () => {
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

  it("carry the user id and app version of a render error after the access token expires", async () => {
    const { dentist } = await openAsDentist();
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

  it("leave a way back when the screen that a deep link launches fails to render", async () => {
    breakLegalScreens();
    await openAsDentist("/account/credits");

    await pressControl("Back to start");

    expect(await screen.findByRole("tab", { name: "Search" })).toBeSelected();
  });

  it("leave a way back when a pushed screen fails to render", async () => {
    await openAsDentist();
    breakLegalScreens();
    await pressControl("Data credits");

    await pressControl("Back to start");

    expect(await screen.findByRole("tab", { name: "Search" })).toBeSelected();
  });

  it("are sent on the next launch, once, for a fatal error", async () => {
    const { dentist, device } = await openAsDentist();
    ErrorUtils.getGlobalHandler()(new Error("fatal failure"), true);
    await waitFor(() => expect(defaultHandler).toHaveBeenCalledWith(expect.any(Error), true));

    await restartApp(device);
    await restartApp(device);

    expect(await readCrashLogEntries()).toMatchObject([
      { userId: dentist.id, crash: { message: "Error: fatal failure" } },
    ]);
  });

  it("are sent after reconnecting for an uncaught error while signed out and offline", async () => {
    await renderApp(server, { isOffline: true });
    ErrorUtils.getGlobalHandler()("thrown text", false);
    await waitUntilIdle();

    await goOnline();

    expect(await readCrashLogEntries()).toMatchObject([
      { userId: null, crash: { message: "thrown text" } },
    ]);
  });
});
