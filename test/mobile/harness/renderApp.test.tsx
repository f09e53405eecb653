import { screen, userEvent } from "@testing-library/react-native";
import { create } from "zustand";

import {
  goOffline,
  goOnline,
  renderApp,
  restartApp,
  returnToForeground,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { createDentist, PASSWORD } from "../../support/factories/users";

const server = setUpAppTests();

async function signIn(email: string) {
  await userEvent.paste(await screen.findByLabelText("E-mail"), email);
  await userEvent.paste(screen.getByLabelText("Password"), PASSWORD);
  await userEvent.press(screen.getByRole("button", { name: "Sign in" }));
}

describe("renderApp", () => {
  it("launches signed in with the given role", async () => {
    const user = await createDentist(server, { roles: ["dentist", "advertiser"] });

    await renderApp(server, { signedInAs: user, role: "advertiser" });

    expect(await screen.findByRole("tab", { name: "My offices" })).toBeSelected();
  });

  it("launches signed out after an earlier app was signed in", async () => {
    await renderApp(server, { signedInAs: await createDentist(server) });

    await renderApp(server);

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });

  it("opens the given route", async () => {
    await renderApp(server, { signedInAs: await createDentist(server), route: "/dentist/profile" });

    expect(await screen.findByRole("tab", { name: "Profile" })).toBeSelected();
  });

  it("sets the phone's language", async () => {
    await renderApp(server, { languageTag: "pt-BR" });

    expect(await screen.findByRole("button", { name: "Entrar" })).toBeOnTheScreen();
  });
});

describe("restartApp", () => {
  it("keeps the stored session", async () => {
    const { user } = await createDentist(server);
    const device = await renderApp(server);
    await signIn(user.email);
    await screen.findByRole("tab", { name: "Search" });

    await restartApp(device, { isOffline: true });

    expect(await screen.findByRole("tab", { name: "Search" })).toBeOnTheScreen();
  });

  it("resets a store that is not persisted", async () => {
    const store = create(() => ({ count: 0 }));
    const device = await renderApp(server);
    store.setState({ count: 1 });

    await restartApp(device);

    expect(store.getState()).toEqual({ count: 0 });
  });
});

describe("device events", () => {
  it("reports a lost connection to the app", async () => {
    await renderApp(server);

    await goOffline();

    expect(await screen.findByText("You are offline")).toBeOnTheScreen();
  });

  it("reports a restored connection to the app", async () => {
    await renderApp(server, { isOffline: true });
    await screen.findByText("You are offline");

    await goOnline();

    expect(screen.queryByText("You are offline")).toBeNull();
  });

  it("reports a return to the foreground to the app", async () => {
    const dentist = await createDentist(server);
    await renderApp(server, { signedInAs: dentist, route: "/dentist/profile" });
    await waitUntilIdle();
    await dentist.patch("/me", { fullName: "Beatriz Rocha" });

    await returnToForeground();

    expect(await screen.findByText("Beatriz Rocha")).toBeOnTheScreen();
  });
});
