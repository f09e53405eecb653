import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import {
  goOnline,
  pressControl,
  renderApp,
  restartApp,
  returnToForeground,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import {
  createConfirmedBooking,
  createConfirmedSeries,
  createPendingSeries,
  createRequestedBooking,
  createRequestedSeries,
  fetchLedger,
  fetchSeries,
} from "../../support/factories/bookings";
import { runDueJobs } from "../../support/factories/clock";

const STREET_LINE = "Avenida Paulista, 1578, Sala 42";

const server = setUpAppTests();

async function fetchStatuses(client, series) {
  return (await fetchSeries(client, series)).bookings.map((booking) => booking.status);
}

/** Matches the row of a booking by its date, such as `Mar 2 ·`. */
function getDatePattern(booking) {
  const options = { month: "short", day: "numeric", timeZone: "UTC" } as const;
  return new RegExp(`${new Date(booking.slots[0].date).toLocaleDateString("en-US", options)} ·`);
}

describe("the dentist's Bookings", () => {
  it("resumes the one payment of R$660.00 for an unpaid series", async () => {
    const { dentist } = await createPendingSeries(server, { weekCount: 3 });
    await renderApp(server, { signedInAs: dentist, route: "/dentist/bookings" });

    await pressControl("Resume payment");

    expect(await screen.findByLabelText("Pix QR code")).toBeOnTheScreen();
    expect(screen.getByText("R$660.00")).toBeOnTheScreen();
  });

  it("refunds R$200 for the fifth of twelve afternoons and leaves eleven confirmed", async () => {
    const { dentist, series } = await createConfirmedSeries(server, { weekCount: 12 });
    await renderApp(server, { signedInAs: dentist, route: "/dentist/bookings" });

    await pressControl("See all 12 dates");
    await pressControl(getDatePattern(series.bookings[4]));
    await pressControl("Cancel this date");
    await pressControl("Yes, cancel");
    await screen.findByText("You cancelled this booking");
    await runDueJobs(server);
    await pressControl("Back");

    expect(await screen.findByText("R$200.00 refunded")).toBeOnTheScreen();
    expect(screen.getAllByText("Confirmed")).toHaveLength(11);
    expect(await fetchLedger(server, series.bookings[4])).toMatchObject({ refundedCents: 20_000 });
  });

  it("counts all 22 dates of a series that a page of 20 cuts", async () => {
    const { dentist, owner, series } = await createRequestedSeries(server, { weekCount: 22 });
    await owner.post(`/booking-series/${series.id}/decline`);
    await renderApp(server, { signedInAs: dentist, route: "/dentist/bookings" });

    await pressControl("Past", "tab");
    await pressControl("See all 22 dates");
    await waitUntilIdle();

    expect(screen.getAllByText("Declined")).toHaveLength(22);
  });
});

describe("the advertiser's Bookings", () => {
  function openRequests(owner) {
    return renderApp(server, { signedInAs: owner, route: "/advertiser/bookings" });
  }

  it("shows a series as one request with the dentist, the time left and the payout", async () => {
    const { owner } = await createRequestedSeries(server, { weekCount: 22 });

    await openRequests(owner);

    expect(await screen.findByText("Ana Souza")).toBeOnTheScreen();
    expect(screen.getByText("CRO-SP 123456")).toBeOnTheScreen();
    expect(screen.getByText(/^(24 h|23 h 59 min) left$/)).toBeOnTheScreen();
    expect(screen.getByText("R$4,400.00")).toBeOnTheScreen();
  });

  it("moves an accepted request to Confirmed, with its payout status", async () => {
    const { owner } = await createRequestedBooking(server);
    await openRequests(owner);

    await pressControl("Accept");
    await screen.findByText("No requests to answer");
    await pressControl("Confirmed", "tab");

    expect(await screen.findByText("Payout paid")).toBeOnTheScreen();
  });

  it("names the dentist whose request was accepted", async () => {
    const { owner } = await createRequestedBooking(server);
    await openRequests(owner);

    await pressControl("Accept");

    expect(await screen.findByText(/^You accepted the request from Ana Souza/)).toBeOnTheScreen();
  });

  it("declines a whole series after showing its refund of R$660.00", async () => {
    const { owner, series } = await createRequestedSeries(server, { weekCount: 3 });
    await openRequests(owner);

    await pressControl("Decline all");
    expect(screen.getByLabelText("Refund: R$660.00")).toBeOnTheScreen();
    await pressControl("Yes, decline");
    await screen.findByText("No requests to answer");

    expect(await fetchStatuses(owner, series)).toEqual(["declined", "declined", "declined"]);
  });

  it("shows that declining a R$220.00 request takes R$200.00 from the owner", async () => {
    const { owner } = await createRequestedBooking(server);
    await openRequests(owner);

    await pressControl("Decline");

    expect(screen.getByLabelText("You return: R$200.00")).toBeOnTheScreen();
  });

  it("groups a confirmed series of three dates in one card", async () => {
    const { owner } = await createConfirmedSeries(server, { weekCount: 3 });
    await openRequests(owner);

    await pressControl("Confirmed", "tab");

    expect(await screen.findByText("See all 3 dates")).toBeOnTheScreen();
  });

  it("declines one date of a series and accepts the others at once", async () => {
    const { owner, series } = await createRequestedSeries(server, { weekCount: 3 });
    await openRequests(owner);

    await pressControl("Answer date by date");
    await pressControl(getDatePattern(series.bookings[1]));
    await pressControl("Decline date");
    await pressControl("Yes, decline");
    await screen.findByText("You declined this request");
    await pressControl("Back");
    await pressControl("Accept all");
    await screen.findAllByText("Confirmed");

    expect(await fetchStatuses(owner, series)).toEqual(["confirmed", "declined", "confirmed"]);
  });

  it("says that a request has changed when the dentist cancelled before Accept", async () => {
    const { dentist, owner, booking } = await createRequestedBooking(server);
    await openRequests(owner);
    await waitUntilIdle();
    await dentist.post(`/bookings/${booking.id}/cancel`, {});

    await pressControl("Accept");

    expect(await screen.findByText("No requests to answer")).toBeOnTheScreen();
    expect(screen.getByText(/^This booking has changed/)).toBeOnTheScreen();
  });
});

describe("the cache", () => {
  it("paints Bookings before its request returns", async () => {
    const { dentist } = await createConfirmedBooking(server);
    const device = await renderApp(server, { signedInAs: dentist, route: "/dentist/profile" });
    await waitUntilIdle();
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
    const device = await renderApp(server, { signedInAs: dentist, route });
    await waitUntilIdle();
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

  it("disables Cancel offline and enables it when the connection returns", async () => {
    const { dentist, booking } = await createConfirmedBooking(server);
    const device = await renderApp(server, { signedInAs: dentist, route: "/dentist/profile" });
    await restartApp(device, { isOffline: true, route: `/bookings/${booking.id}` });
    expect(await screen.findByRole("button", { name: "Cancel booking" })).toBeDisabled();

    await goOnline();

    expect(screen.getByRole("button", { name: "Cancel booking" })).toBeEnabled();
  });
});
