import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import {
  goOffline,
  pressControl,
  renderApp,
  restartApp,
  returnToForeground,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { createDentist } from "../../support/factories/users";

const server = setUpAppTests();

async function openProfile(overrides = {}) {
  const dentist = await createDentist(server, { language: "en", ...overrides });
  const device = await renderApp(server, { signedInAs: dentist, route: "/dentist/profile" });
  await waitUntilIdle();
  return { dentist, device };
}

it("adds the advertiser role when a dentist switches to it", async () => {
  const { dentist } = await openProfile();

  await pressControl("Switch to Advertiser");

  expect(await screen.findByRole("tab", { name: "My offices" })).toBeSelected();
  expect((await dentist.get("/me")).body.roles).toEqual(["dentist", "advertiser"]);
});

it("keeps the active role after a restart", async () => {
  const { device } = await openProfile({ roles: ["dentist", "advertiser"] });
  await pressControl("Switch to Advertiser");

  await restartApp(device);

  expect(await screen.findByRole("tab", { name: "My offices" })).toBeSelected();
});

it("applies a language choice to the screen and to the account", async () => {
  const { dentist } = await openProfile();

  await pressControl("Language");
  await pressControl("Português", "radio");

  await screen.findByRole("heading", { name: "Perfil" });
  await waitUntilIdle();
  expect((await dentist.get("/me")).body.language).toBe("pt-BR");
});

it("keeps the dark theme after a restart", async () => {
  const { device } = await openProfile();
  await pressControl("Theme");
  await pressControl("Dark", "radio");

  await restartApp(device, { route: "/dentist/profile" });

  expect(await screen.findByRole("button", { name: "Theme" })).toHaveAccessibilityValue({
    text: "Dark",
  });
});

it("shows a name changed elsewhere on return to the foreground", async () => {
  const { dentist } = await openProfile();
  await dentist.patch("/me", { fullName: "Ana Souza Lima" });

  await returnToForeground();

  expect(await screen.findByText("Ana Souza Lima")).toBeOnTheScreen();
});

it("leaves nothing of the account on the phone after signing out offline", async () => {
  const { device } = await openProfile();
  await goOffline();

  await pressControl("Sign out");
  await pressControl("Yes, sign out");

  await screen.findByRole("button", { name: "Sign in" });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await device.services.tokenStorage.getRefreshToken()).toBeNull();
});
