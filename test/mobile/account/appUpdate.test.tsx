import { screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Platform } from "react-native";

import {
  pressControl,
  renderApp,
  renderIdleApp,
  restartApp,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { openAsDentist } from "../../support/app/accountFlows";
import { createConfirmedBooking } from "../../support/factories/bookings";
import { createDraftOffice } from "../../support/factories/offices";

const server = setUpAppTests({ MIN_APP_VERSION: "2.0.0", APPLE_APP_ID: "1234567890" });
const STORE = Platform.select({
  ios: { name: "App Store", url: "https://apps.apple.com/app/id1234567890" },
  default: {
    name: "Play Store",
    url: "https://play.google.com/store/apps/details?id=br.com.meumocho.app",
  },
});

// A running server's settings are fixed, so a test lowers the app's version instead.
let mockAppVersion: string;
jest.mock("@/constants/appVersion", () => ({
  get APP_VERSION() {
    return mockAppVersion;
  },
}));

beforeEach(() => {
  mockAppVersion = "2.0.0";
});

describe("a launch below MIN_APP_VERSION", () => {
  beforeEach(async () => {
    const { dentist } = await createConfirmedBooking(server);
    const device = await renderIdleApp(server, { signedInAs: dentist });
    mockAppVersion = "1.9.0";
    await restartApp(device);
  });

  it("leads to the platform's store", async () => {
    await pressControl(`Update in the ${STORE.name}`);

    await waitUntilIdle();
    expect(openURL).toHaveBeenCalledWith(STORE.url);
  });

  it("keeps the address of a cached booking readable", async () => {
    await pressControl("View saved bookings");
    await pressControl(/Consultório na Paulista/);

    await waitUntilIdle();
    expect(screen.getByText(/Avenida Paulista/)).toBeOnTheScreen();
  });

  it("returns from the cached bookings to the update screen", async () => {
    await pressControl("View saved bookings");

    await pressControl("Update the app");

    expect(await screen.findByText("Update Meu Mocho")).toBeOnTheScreen();
  });
});

it("shows the update screen when an upload is the first refused request", async () => {
  const { owner, office } = await createDraftOffice(server);
  const device = await renderIdleApp(server, {
    signedInAs: owner,
    route: `/editor/${office.id}/media`,
  });
  mockAppVersion = "1.9.0";

  device.queuePickedMedia([{}]);
  await pressControl("Library");

  expect(await screen.findByText("Update Meu Mocho")).toBeOnTheScreen();
});

it("shows the update screen when a download is the first refused request", async () => {
  await openAsDentist(server);
  mockAppVersion = "1.9.0";

  await pressControl("Export my data");

  expect(await screen.findByText("Update Meu Mocho")).toBeOnTheScreen();
});

it("hides the dialog of a refused request, which would cover the update screen", async () => {
  const { dentist, booking } = await createConfirmedBooking(server);
  await renderApp(server, { signedInAs: dentist, route: `/bookings/${booking.id}` });
  await pressControl("Cancel booking");
  await waitUntilIdle();
  mockAppVersion = "1.9.0";

  await pressControl("Yes, cancel");

  await screen.findByText("Update Meu Mocho");
  expect(screen.queryByText("Cancel this booking?", { includeHiddenElements: true })).toBeNull();
});
