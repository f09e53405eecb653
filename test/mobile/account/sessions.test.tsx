import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import {
  fillFields,
  goOffline,
  goOnline,
  pressControl,
  receiveLink,
  renderApp,
  restartApp,
  returnToForeground,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { openAsDentist, signOut, submitCredentials } from "../../support/app/accountFlows";
import { createApiClient } from "../../support/factories/apiClient";
import { createConfirmedBooking } from "../../support/factories/bookings";
import { createUnverifiedOwner, createDentist, createUser } from "../../support/factories/users";

const server = setUpAppTests();

describe("a deep link opened while signed out", () => {
  async function signInFromLink(user: { user: { email: string } }) {
    await renderApp(server, { route: "/account/credits" });
    await submitCredentials(user.user.email);
  }

  it("resumes after sign-in", async () => {
    await signInFromLink(await createDentist(server));

    expect(await screen.findByRole("button", { name: "IBGE" })).toBeOnTheScreen();
  });

  it("resumes when a meumocho:// URL reaches the running app", async () => {
    const { dentist, booking } = await createConfirmedBooking(server);
    await renderApp(server);
    await receiveLink(`meumocho://bookings/${booking.id}`);

    await submitCredentials(dentist.user.email);

    expect(await screen.findByRole("button", { name: "Directions" })).toBeOnTheScreen();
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

describe("a deep link opened with a revoked session", () => {
  async function openLinkAfterRevocation() {
    const { dentist, device } = await openAsDentist(server);
    await dentist.put("/me/password", { password: "another password" });
    await restartApp(device, { route: "/account/credits" });
    await screen.findByText("Your session has ended. Sign in again.");
    return dentist;
  }

  it("resumes when the same user signs in", async () => {
    const dentist = await openLinkAfterRevocation();

    await submitCredentials(dentist.user.email, "another password");

    expect(await screen.findByRole("button", { name: "IBGE" })).toBeOnTheScreen();
  });

  it("is dropped when another user signs in", async () => {
    const otherDentist = await createDentist(server);
    await openLinkAfterRevocation();

    await submitCredentials(otherDentist.user.email);

    await waitUntilIdle();
    expect(screen.getByRole("tab", { name: "Search" })).toBeSelected();
  });
});

describe("sign-out", () => {
  it.each([
    ["reconnecting", goOnline],
    ["a restart online", (device) => restartApp(device, { isOffline: false })],
  ])("made offline ends the server session after %s", async (_event, restoreNetwork) => {
    const { device } = await openAsDentist(server);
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
    const { device } = await openAsDentist(server);
    await goOffline();

    await signOut();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await device.services.tokenStorage.getRefreshToken()).toBeNull();
  });

  it("by a password change on another phone is explained on Sign in", async () => {
    const { dentist } = await openAsDentist(server);
    await dentist.put("/me/password", { password: "another password" });

    await returnToForeground();

    expect(await screen.findByText("Your session has ended. Sign in again.")).toBeOnTheScreen();
  });
});

describe("the next account on the phone", () => {
  async function switchAccount(nextAccount: { user: { email: string } }) {
    await signOut();
    await submitCredentials(nextAccount.user.email);
    await screen.findByRole("tab", { name: "Profile" });
  }

  it("sees no cached booking of the previous one while its own list fails to load", async () => {
    const { dentist } = await createConfirmedBooking(server);
    const device = await renderApp(server, { signedInAs: dentist, route: "/dentist/bookings" });
    await screen.findByText("Consultório na Paulista");
    device.network.failRequests("GET /bookings");

    await switchAccount(await createDentist(server));
    await pressControl("Bookings", "tab");

    await screen.findByText("Could not load");
    expect(screen.queryByText("Consultório na Paulista")).toBeNull();
  });

  it("starts without the previous one's search filter", async () => {
    await openAsDentist(server, "/dentist/search");
    await pressControl("Evening");
    await screen.findByRole("button", { name: "Remove filter: Evening" });

    await switchAccount(await createDentist(server));

    expect(screen.getByRole("button", { name: "Evening" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Remove filter: Evening" })).toBeNull();
  });

  it("starts without the previous one's unsaved editor title", async () => {
    await renderApp(server, { signedInAs: await createUnverifiedOwner(server) });
    await pressControl("List your first office");
    await fillFields({ Title: "Sala do Carlos" });
    await pressControl("Back");

    await switchAccount(await createUnverifiedOwner(server));
    await pressControl("List your first office");

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("");
  });
});
