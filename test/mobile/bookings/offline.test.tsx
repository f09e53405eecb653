import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import {
  goOnline,
  pressControl,
  renderApp,
  renderIdleApp,
  restartApp,
  returnToForeground,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import {
  createConfirmedBooking,
  createConfirmedSeries,
  createRequestedBooking,
  createRequestedSeries,
} from "../../support/factories/bookings";

const STREET_LINE = "Avenida Paulista, 1578, Sala 42";

const server = setUpAppTests();

describe("the cache", () => {
  it("renders Bookings before its request returns", async () => {
    const { dentist } = await createConfirmedBooking(server);
    const device = await renderIdleApp(server, { signedInAs: dentist, route: "/dentist/profile" });
    device.network.pauseRequests("GET /bookings");

    await restartApp(device, { route: "/dentist/bookings" });

    expect(await screen.findByText("Consultório na Paulista")).toBeOnTheScreen();
  });

  it("has the last of 105 upcoming bookings offline, although Bookings was never opened", async () => {
    const { dentist, series } = await createConfirmedSeries(server, { weekCount: 25 });
    for (let count = 0; count < 4; count += 1) {
      await createRequestedSeries(server, { dentist, weekCount: 20 });
    }
    const device = await renderApp(server, { signedInAs: dentist, route: "/dentist/profile" });

    await restartApp(device, { isOffline: true, route: `/bookings/${series.bookings[24].id}` });

    expect(await screen.findByText(STREET_LINE)).toBeOnTheScreen();
    expect(screen.getByText("A senha da porta é 4821.")).toBeOnTheScreen();
  });

  it("adds the address to an opened booking when the list reports its acceptance", async () => {
    const { dentist, owner, booking } = await createRequestedBooking(server);
    const route = `/bookings/${booking.id}`;
    const device = await renderIdleApp(server, { signedInAs: dentist, route });
    await owner.post(`/bookings/${booking.id}/accept`);

    await restartApp(device, { route: "/dentist/profile" });
    await restartApp(device, { isOffline: true, route });

    expect(await screen.findByText(STREET_LINE)).toBeOnTheScreen();
  });

  it("erases the address from a booking and its office once it has left the upcoming list", async () => {
    const { dentist, owner, booking } = await createConfirmedBooking(server);
    const device = await renderApp(server, {
      signedInAs: dentist,
      route: `/bookings/${booking.id}`,
    });
    await pressControl(/Consultório na Paulista/);
    await restartApp(device, { route: "/dentist/profile" });
    await waitUntilIdle();
    await owner.post(`/bookings/${booking.id}/cancel`, {});

    await returnToForeground();
    await waitUntilIdle();

    expect(await AsyncStorage.getItem("queryCache")).not.toContain("Avenida Paulista");
  });

  it("enables Cancel when the connection returns", async () => {
    const { dentist, booking } = await createConfirmedBooking(server);
    const device = await renderApp(server, { signedInAs: dentist, route: "/dentist/profile" });
    await restartApp(device, { isOffline: true, route: `/bookings/${booking.id}` });
    await screen.findByRole("button", { name: "Cancel booking", disabled: true });

    await goOnline();

    expect(screen.getByRole("button", { name: "Cancel booking" })).toBeEnabled();
  });
});
